import type { ReactNode } from 'react';
import { signedWithCompanyCredential } from '@core/credential/signer-checks';
import { CHARACTER_NAMES, ROLE_NAMES } from '@core/messages/terms';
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
  const locale = useLocale();
  const format = useFormat();
  const { role, character, expectedTaxId } = participant;
  const { certHolderName, certSubjectTaxId, certSerial } = signature;
  const forCompany = signedWithCompanyCredential(participant, certSubjectTaxId);
  // A signatory is named by the certificate, never by what the creator typed.
  const name = certHolderName ?? participant.name;
  const manner = forCompany
    ? t.withCompany(certHolderName ?? '', certSubjectTaxId ?? '')
    : signature.kind === 'autograph' && t.withAutograph(participant.email);

  return (
    <Card padded>
      <Fact
        label={(character ? CHARACTER_NAMES[character] : ROLE_NAMES[role])[locale]}
        value={name}
      />
      {manner ? (
        <Text variant="detail" tone="neutral">
          {manner}
        </Text>
      ) : null}
      {expectedTaxId !== null && (
        <Fact label={forCompany ? t.representativeTaxId : t.taxId} value={expectedTaxId} />
      )}
      <Fact label={t.timestamp} value={format.exactTime(signature.timestampAt)} />
      <Fact label={t.record} value={signature.conservationRecordId} mono />
      {certSerial !== null && <Fact label={t.serial} value={certSerial} mono />}
    </Card>
  );
}
