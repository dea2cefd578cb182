import type { ReactNode } from 'react';
import type { CertificateFacts } from '@core/credential/certificate';
import { Card } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { useValidity } from '@/features/credential/use-validity';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { CertificateDetails } from './CertificateDetails';
import { CustodyNote } from './CustodyNote';

interface Props {
  facts: CertificateFacts;
  onReplace: () => void;
  onRemove: () => void;
}

export function SavedCredential({ facts, onReplace, onRemove }: Props): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const { look, labelWithDate } = useValidity()(facts);
  return (
    <Screen>
      <Hero icon="key" tone={look.tone} title={t.yours}>
        <Pill raised {...look} label={labelWithDate} />
      </Hero>
      <CertificateDetails facts={facts} />
      <Card>
        <Row icon="swap-horizontal" tone="primary" title={t.addAnother} onPress={onReplace} />
        <Row icon="trash-outline" tone="bad" title={t.remove} onPress={onRemove} />
      </Card>
      <CustodyNote />
    </Screen>
  );
}
