import { lazy, Suspense, type ReactNode } from 'react';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { VERIFY_TEXTS } from '@/lang/verify';

const CameraAccess = lazy(async () => ({ default: (await import('./CameraAccess')).CameraAccess }));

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
