import type { ComponentProps, ReactNode } from 'react';
import { displayEmail } from '@core/email';
import type { NewParticipant } from '@core/schemas/participant';
import { Row } from '@/components/Row';
import { useLocale } from '@/contexts/language';
import { onBehalfText, partText } from '@/lang/participant';
import { joinWithDots } from '@/lang/texts';

type Props = { participant: NewParticipant } & Omit<
  ComponentProps<typeof Row>,
  'title' | 'subtitle'
>;

/** All that the sender has entered for someone. */
export function ParticipantRow({ participant, ...row }: Props): ReactNode {
  const locale = useLocale();
  const lines = [
    joinWithDots(partText(participant, locale), participant.expectedTaxId),
    onBehalfText(participant, locale),
    displayEmail(participant.email),
  ];
  return <Row {...row} title={participant.name} subtitle={lines.filter(Boolean).join('\n')} />;
}
