export const PURPOSES = ['signers', 'ocsp', 'timestamps', 'records', 'seals'] as const;
export type Purpose = (typeof PURPOSES)[number];

/** A certificate that is trusted for a purpose. */
export interface Anchor {
  der: Uint8Array;
  production: boolean;
}
