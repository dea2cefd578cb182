import type { Translated } from '../locale';

/** Who sent an envelope: `Ana`, or `Ana for Acme` where she sent it in a team's name. */
export function senderText(name: string, teamName?: string | null): Translated {
  if (!teamName) return { en: name, es: name };
  return { en: `${name} for ${teamName}`, es: `${name} en nombre de ${teamName}` };
}
