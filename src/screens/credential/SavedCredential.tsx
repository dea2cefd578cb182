import type { ReactNode } from 'react';
import type { LocalCredential } from '@core/credential/local-credential';
import { Card } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { CustodyNote } from '@/features/credential/CustodyNote';
import { useValidity } from '@/features/credential/use-validity';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { CertificateDetails } from './CertificateDetails';

interface Props {
  credential: LocalCredential;
  onLeave?: () => void;
  onAdd: () => void;
  onRemove: () => void;
}

export function SavedCredential({ credential, onLeave, onAdd, onRemove }: Props): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const { look, labelWithDate } = useValidity()(credential);
  return (
    <Screen onLeave={onLeave}>
      <Hero icon="key" tone={look.tone} title={t.yours}>
        <Pill raised {...look} label={labelWithDate} />
      </Hero>
      <CertificateDetails credential={credential} />
      <Card>
        <Row icon="add-circle-outline" tone="primary" title={t.addAnother} onPress={onAdd} />
        <Row icon="trash-outline" tone="bad" title={t.remove} onPress={onRemove} />
      </Card>
      <CustodyNote />
    </Screen>
  );
}
