import type { ReactNode } from 'react';
import type { CredentialStatus } from '@core/credential/local-credential';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Section } from '@/components/Section';
import { useFormat, useTexts } from '@/contexts/language';
import { ValidityNotice } from '@/features/credential/ValidityNotice';
import { CREDENTIAL_TEXTS } from '@/lang/credential';

export function CertificateDetails({ credential }: { credential: CredentialStatus }): ReactNode {
  const { facts } = credential;
  const t = useTexts(CREDENTIAL_TEXTS);
  const format = useFormat();
  return (
    <>
      <ValidityNotice credential={credential} />
      <Section title={t.details} icon="ribbon-outline">
        <Card padded>
          <Fact label={t.holder} value={facts.holderName} />
          <Fact label={t.taxId} value={facts.taxId} />
          {facts.representativeTaxId !== null && (
            <Fact label={t.representative} value={facts.representativeTaxId} />
          )}
          <Fact mono label={t.serial} value={facts.serial} />
          <Fact label={t.from} value={format.exactTime(facts.notBefore)} />
          <Fact label={t.until} value={format.exactTime(facts.notAfter)} />
        </Card>
      </Section>
    </>
  );
}
