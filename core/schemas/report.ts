import * as v from 'valibot';
import { Count, Sha256, Time } from './fields';

export const VERDICTS = ['valid', 'invalid', 'untrusted', 'unsigned'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const Report = v.object({ verdict: v.picklist(VERDICTS), testEvidence: v.boolean() });
export type Report = v.InferOutput<typeof Report>;

/** What an evidence page's QR code leads to. It holds nothing personal. */
export const SealedRecord = v.object({
  originalSha256: Sha256,
  signedSha256: Sha256,
  completedAt: Time,
  signerCount: Count,
  testEvidence: v.boolean(),
});
export type SealedRecord = v.InferOutput<typeof SealedRecord>;
