import type { ReactNode } from 'react';
import { signedWithCompanyCredential } from '@core/credential/signer-checks';
import { companyOf } from '@core/messages/company';
import { CHARACTER_NAMES, ROLE_NAMES, SOURCE_NAMES } from '@core/messages/terms';
import { actingOrder } from '@core/rules/turn';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import type { Signature } from '@core/schemas/signature';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Hash } from '@/components/Hash';
import { Text } from '@/components/Text';
import { useFormat, useLocale, useTexts } from '@/contexts/language';
import { PACKAGE_TEXTS } from '@/lang/package';
import { joinWithDots } from '@/lang/texts';

interface Props {
  envelope: Envelope;
  document: EnvelopeDocument;
}

export function DocumentEvidence({ envelope, document }: Props): ReactNode {
  const t = useTexts(PACKAGE_TEXTS);
  const signatures = envelope.signatures.filter(({ documentId }) => documentId === document.id);
  return (
    <>
      {actingOrder(envelope.participants).map(participant => {
        const signature = signatures.find(({ participantId }) => participantId === participant.id);
        return (
          signature && (
            <SignatureCard key={signature.id} participant={participant} signature={signature} />
          )
        );
      })}
      <Card padded>
        <Hash label={t.originalHash} value={document.sha256} />
      </Card>
    </>
  );
}

interface CardProps {
  participant: Participant;
  signature: Signature;
}

function SignatureCard({ participant, signature }: CardProps): ReactNode {
  const t = useTexts(PACKAGE_TEXTS);
  const source = useTexts(SOURCE_NAMES);
  const locale = useLocale();
  const format = useFormat();
  const { role, character, method, email, expectedTaxId } = participant;
  const { certHolderName, certSubjectTaxId, certSerial } = signature;
  const capacity = (character ? CHARACTER_NAMES[character] : ROLE_NAMES[role])[locale];
  const forCompany = signedWithCompanyCredential(participant, certSubjectTaxId);
  // A company's certificate has its representative's tax ID, and not their name.
  const certifiedName = forCompany ? null : certHolderName;
  const company = companyOf(participant);

  return (
    <Card padded>
      <Fact
        label={joinWithDots(capacity, certifiedName ? source.certificate : source.sender)}
        value={certifiedName ?? participant.name}
      />
      {method !== 'efirma' && (
        <Text variant="detail" tone="neutral">
          {method === 'autograph' ? t.simpleSignature(email) : t.withAutograph(email)}
        </Text>
      )}
      {expectedTaxId !== null && (
        <Fact
          label={joinWithDots(t.taxId, method === 'efirma' ? source.certificate : source.sender)}
          value={expectedTaxId}
        />
      )}
      {company ? <Fact label={joinWithDots(t.company, source.sender)} value={company} /> : null}
      {forCompany && (
        <Fact
          label={joinWithDots(t.company, source.certificate)}
          value={`${certHolderName} (${certSubjectTaxId})`}
        />
      )}
      <Fact label={t.timestamp} value={format.exactTime(signature.timestampAt)} />
      <Fact label={t.record} value={signature.conservationRecordId} mono />
      {certSerial !== null && <Fact label={t.serial} value={certSerial} mono />}
    </Card>
  );
}
