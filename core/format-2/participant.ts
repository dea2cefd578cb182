// This folder defines what evidence of format 2 adds to format 1. As there, its behaviour never
// changes and it imports none of the product's rules.
import type * as Format1 from '../format-1/participant';

/** What a signatory signs with. An autograph makes a simple signature. */
export const METHODS = ['efirma', 'autograph'] as const;

export interface ExpectedSigner extends Format1.ExpectedSigner {
  /** The company that the sender named for a legal representative. */
  representedTaxId: string | null;
}

export interface StatementParticipant extends Format1.StatementParticipant, ExpectedSigner {
  email: string;
  /** Null for anyone but a signatory. */
  method: (typeof METHODS)[number] | null;
}
