import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/lang/use-texts';
import { VERIFY_TEXTS } from '@/lang/verify';
import { lazy, Suspense, type ReactNode } from 'react';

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
