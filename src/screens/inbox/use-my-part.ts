import { CHARACTER_NAMES, ROLE_NAMES } from '@core/messages/terms';
import { isCreator, participantOf } from '@core/rules/state';
import type { Envelope } from '@core/schemas/envelope';
import { useAccount } from '@/contexts/account';
import { useLocale, useTexts } from '@/contexts/language';
import { ROW_TEXTS } from '@/lang/inbox-row';
import { joinWithDots } from '@/lang/texts';

/** Why an envelope is in this person's list: their role in it, and which colleague sent it. */
export function useMyPart(envelope: Envelope, withCharacter: boolean): string {
  const t = useTexts(ROW_TEXTS);
  const locale = useLocale();
  const account = useAccount();
  const me = participantOf(envelope, account);
  const isColleagues = envelope.teamId && envelope.sentAt && !isCreator(envelope, account);
  return (
    joinWithDots(
      me && ROLE_NAMES[me.role][locale],
      withCharacter && me?.character && CHARACTER_NAMES[me.character][locale],
      isColleagues && t.sentBy(envelope.ownerName),
    ) || t.creator
  );
}
