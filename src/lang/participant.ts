import type { Locale } from '@core/locale';
import { companyOf } from '@core/messages/company';
import { CHARACTER_NAMES, METHOD_NAMES, ON_BEHALF_OF, ROLE_NAMES } from '@core/messages/terms';
import type { NewParticipant } from '@core/schemas/participant';
import { joinWithDots } from './texts';

/** `Reviewer`, `Party`, or `Witness · Simple signature`. */
export function partText(
  { role, character, method }: Pick<NewParticipant, 'role' | 'character' | 'method'>,
  locale: Locale,
): string {
  return joinWithDots(
    (character ? CHARACTER_NAMES[character] : ROLE_NAMES[role])[locale],
    method === 'autograph' && METHOD_NAMES.autograph[locale],
  );
}

export function onBehalfText(participant: NewParticipant, locale: Locale): string | null {
  const company = companyOf(participant);
  return company && `${ON_BEHALF_OF[locale]} ${company}`;
}
