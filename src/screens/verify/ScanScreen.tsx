import { lazy, Suspense, type ReactNode } from 'react';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { prepareQrDecoder } from '@/device/qr-scanner-decoder';
import { VERIFY_TEXTS } from '@/lang/verify';

const CameraAccess = lazy(async () => {
  const [camera] = await Promise.all([import('./CameraAccess'), prepareQrDecoder()]);
  return { default: camera.CameraAccess };
});

export function ScanScreen(): ReactNode {
  const t = useTexts(VERIFY_TEXTS);
  return (
    <Screen title={t.scan} leading="close" scroll={false}>
      <Suspense fallback={<LoadingState />}>
        <CameraAccess />
      </Suspense>
    </Screen>
  );
}
