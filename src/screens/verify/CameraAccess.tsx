import { useEffect, useState, type ReactNode } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { useTexts } from '@/contexts/language';
import { useCameraPermissions } from '@/device/qr-scanner';
import { COMMON_TEXTS } from '@/lang/common';
import { SCAN_TEXTS } from '@/lang/scan';
import { FileInsteadButton } from './FileInsteadButton';
import { Viewfinder } from './Viewfinder';

/** The camera, or what stands between the person and it. */
export function CameraAccess(): ReactNode {
  const t = useTexts(SCAN_TEXTS);
  const { retry } = useTexts(COMMON_TEXTS);
  const [permission, request, refresh] = useCameraPermissions();
  const [hasFailed, setHasFailed] = useState(false);
  const isDenied = permission?.status === 'denied';

  useEffect(() => {
    if (!isDenied) return undefined;
    const returnFromSettings = AppState.addEventListener('change', () => void refresh());
    return () => returnFromSettings.remove();
  }, [isDenied, refresh]);

  if (!permission) return <LoadingState />;
  if (hasFailed) {
    return (
      <EmptyState icon="alert-circle" tone="bad" title={t.failedTitle} message={t.failedHelp}>
        <Button label={retry} onPress={() => setHasFailed(false)} />
        <FileInsteadButton />
      </EmptyState>
    );
  }
  if (permission.granted) return <Viewfinder onFailure={() => setHasFailed(true)} />;
  if (!isDenied) {
    return (
      <EmptyState icon="camera" title={t.askTitle} message={t.askHelp}>
        <Button label={t.allow} onPress={() => void request()} />
        <FileInsteadButton />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="videocam-off" tone="waiting" title={t.deniedTitle} message={t.deniedHelp}>
      {permission.canAskAgain || Platform.OS === 'web' ? (
        <Button label={retry} onPress={() => void request()} />
      ) : (
        <Button label={t.openSettings} onPress={() => void Linking.openSettings()} />
      )}
      <FileInsteadButton />
    </EmptyState>
  );
}
