import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { codeQuery } from '@/api/fetch-code';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { prepareQrDecoder } from '@/device/qr-scanner-decoder';
import { VERIFY_TEXTS } from '@/lang/verify';

const CAMERA = codeQuery('camera', async () => {
  const [camera] = await Promise.all([import('./CameraAccess'), prepareQrDecoder()]);
  return camera;
});

export function ScanScreen(): ReactNode {
  const t = useTexts(VERIFY_TEXTS);
  return (
    <Screen title={t.scan} leading="close" scroll={false}>
      <QueryState query={useQuery(CAMERA)}>{camera => <camera.CameraAccess />}</QueryState>
    </Screen>
  );
}
