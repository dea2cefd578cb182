import { CHARACTER_NAMES, ROLE_NAMES } from '@core/messages/terms';
import { isCreator } from '@core/rules/state';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { useAccount } from '@/contexts/account';
import { useLocale, useTexts } from '@/contexts/language';
import { ROW_TEXTS } from '@/lang/inbox-row';
import { joinWithDots } from '@/lang/texts';

/** Why an envelope is in this person's list: their role in it, and which colleague sent it. */
export function useMyPart(envelope: EnvelopeSummary, withCharacter: boolean): string {
  const t = useTexts(ROW_TEXTS);
  const locale = useLocale();
  const account = useAccount();
  const { myRole, myCharacter, isTracked, teamId, sentAt } = envelope;
  const isColleagues = isTracked && teamId && sentAt && !isCreator(envelope, account);
  return (
    joinWithDots(
      myRole && ROLE_NAMES[myRole][locale],
      withCharacter && myCharacter && CHARACTER_NAMES[myCharacter][locale],
      isColleagues && t.sentBy(envelope.ownerName),
    ) || t.creator
  );
}
