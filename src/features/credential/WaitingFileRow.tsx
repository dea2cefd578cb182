import type { ComponentProps, ReactNode } from 'react';
import { baseNameOf, type PickedFiles } from '@core/credential/picked-files';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { CREDENTIAL_TEXTS } from '@/lang/credential';

interface Props extends Pick<ComponentProps<typeof Row>, 'onPress' | 'chevron'> {
  picked: PickedFiles;
}

/** A picked .pfx, or a key without its certificate: neither says yet whose it is. */
export function WaitingFileRow({ picked, ...row }: Props): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const { bundles, spareKeys } = picked;
  return (
    <Row
      {...row}
      icon="document-lock-outline"
      iconTone="primary"
      title={[...bundles, ...spareKeys].map(baseNameOf).join(', ')}
      subtitle={bundles.length > 0 ? t.bundle : t.key}
    />
  );
}
