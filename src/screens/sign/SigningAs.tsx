import type { ReactNode } from 'react';
import { companyOf } from '@core/messages/company';
import { CHARACTER_NAMES } from '@core/messages/terms';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useLocale, useTexts } from '@/contexts/language';
import { SENDER_TEXTS } from '@/lang/sender';
import { SIGN_TEXTS } from '@/lang/sign';
import { joinWithDots } from '@/lang/texts';

interface Props {
  envelope: Envelope;
  participant: Participant;
  /** More rows. */
  children?: ReactNode;
}

/** What is signed, in which character, and for whom. */
export function SigningAs({ envelope, participant, children }: Props): ReactNode {
  const t = useTexts(SIGN_TEXTS);
  const { sender } = useTexts(SENDER_TEXTS);
  const locale = useLocale();
  const { name, character, expectedTaxId, method } = participant;
  const company = companyOf(participant);
  // With no certificate, the name that the sender typed is the one in the evidence.
  const person = joinWithDots(
    method === 'autograph' && name,
    expectedTaxId && t.taxId(expectedTaxId),
  );
  return (
    <Card>
      <Row
        icon="mail-outline"
        iconTone="primary"
        title={envelope.title}
        subtitle={t.sentBy(sender(envelope))}
      />
      {character && (
        <Row
          icon="person-outline"
          iconTone="primary"
          title={t.signAs(CHARACTER_NAMES[character][locale])}
          subtitle={company ? `${t.onBehalfOf(company)}\n${person}` : person}
        />
      )}
      {children}
    </Card>
  );
}
