import type { Participant } from '@core/schemas/participant';
import { joinWithDots } from '@/lang/texts';

/** Whom the sender says that a legal representative signs for. Empty where they named none. */
export function namedCompany({ representedName, representedTaxId }: Participant): string {
  return joinWithDots(representedName, representedTaxId);
}
