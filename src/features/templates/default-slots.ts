import type { Locale } from '@core/locale';
import { CHARACTER_NAMES, ROLE_NAMES } from '@core/messages/terms';
import type { Participant } from '@core/schemas/participant';

export interface SlotChoice {
  isSlot: boolean;
  slot: string;
}

type Person = Pick<Participant, 'email' | 'role' | 'character'>;

/** The sender stays. Everyone else becomes a slot named for their part, numbered if it is shared. */
export function defaultSlots(people: Person[], myEmail: string, locale: Locale): SlotChoice[] {
  const partOf = ({ role, character }: Person): string =>
    (character && character !== 'party' ? CHARACTER_NAMES[character] : ROLE_NAMES[role])[locale];
  const others = people.filter(({ email }) => email !== myEmail);

  return people.map(person => {
    const part = partOf(person);
    const alike = others.filter(other => partOf(other) === part);
    if (!alike.includes(person)) return { isSlot: false, slot: '' };
    return { isSlot: true, slot: alike.length > 1 ? `${part} ${alike.indexOf(person) + 1}` : part };
  });
}
