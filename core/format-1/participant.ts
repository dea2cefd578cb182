// This folder defines evidence of format 1. Files sealed years ago are judged by it, so its
// behaviour never changes and it imports none of the product's rules. New rules are a new format.
// It is in core/ because the app needs it to sign.

export const ROLES = ['signatory', 'reviewer', 'observer'] as const;

export const CHARACTERS = [
  'author',
  'party',
  'legal_representative',
  'witness',
  'interpreter',
] as const;

/** Who the sender said must sign, and in which character. Null for anyone but a signatory. */
export interface ExpectedSigner {
  character: (typeof CHARACTERS)[number] | null;
  expectedTaxId: string | null;
}

export interface StatementParticipant extends ExpectedSigner {
  id: string;
  role: (typeof ROLES)[number];
}
