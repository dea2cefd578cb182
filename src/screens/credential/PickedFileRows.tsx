import type { ReactNode } from 'react';
import { credentialId } from '@core/credential/local-credential';
import { fileNamesOf, type NamedFile } from '@core/credential/picked-files';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import type { Keyring } from '@/features/credential/use-keyring';
import { CREDENTIAL_TEXTS } from '@/lang/credential';

interface Props {
  keyring: Keyring;
  shownId: string | undefined;
}

/** An e.firma's files, ticked as they are picked. Every row opens the same picker. */
export function PickedFileRows({ keyring, shownId }: Props): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const { latest, spareKeys, bundles } = keyring.picked;
  const shown = latest.find(({ certificate }) => credentialId(certificate) === shownId);

  const row = (title: string, icon: IconName, files: NamedFile[]): ReactNode => (
    <Row
      chevron
      title={title}
      subtitle={fileNamesOf(files) || t.notChosen}
      icon={files.length > 0 ? 'checkmark-circle' : icon}
      iconTone={files.length > 0 ? 'good' : 'primary'}
      onPress={keyring.pickPart}
    />
  );

  if (bundles.length > 0) return <Card>{row(t.bundle, 'document-lock-outline', bundles)}</Card>;
  return (
    <Card>
      {row(t.certificate, 'ribbon-outline', shown ? [shown.certificate] : [])}
      {row(t.key, 'key-outline', shown?.keys ?? spareKeys)}
    </Card>
  );
}
