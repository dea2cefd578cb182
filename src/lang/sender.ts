import { displayEmail } from '@core/email';
import type { Translated } from '@core/locale';
import { senderText } from '@core/messages/sender';
import type { Envelope } from '@core/schemas/envelope';
import type { Texts } from './texts';

type Sent = Pick<Envelope, 'ownerName' | 'ownerEmail' | 'teamName'>;

/** For the blank in sentences such as "Sent by …". */
export const SENDER_TEXTS = {
  sender: ({ ownerName, ownerEmail, teamName }: Sent): Translated =>
    senderText(ownerName || displayEmail(ownerEmail), teamName),
  you: ({ teamName }: Sent): Translated => ({
    en: senderText('you', teamName).en,
    es: senderText('ti', teamName).es,
  }),
} satisfies Texts;

/** Who can correct an envelope. A team still can when the person who sent it has left. */
export function whomToAsk({ ownerEmail, teamName }: Sent): string {
  return teamName ?? displayEmail(ownerEmail);
}
