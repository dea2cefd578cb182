import type { Participant } from '../schemas/participant';

/** Whom the sender says that a legal representative signs for: `Name (tax ID)`, or the ID alone. */
export function companyOf({
  representedName,
  representedTaxId,
}: Pick<Participant, 'representedName' | 'representedTaxId'>): string | null {
  return representedName ? `${representedName} (${representedTaxId})` : representedTaxId;
}
