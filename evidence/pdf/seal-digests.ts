import { createHash } from 'node:crypto';
import type { UnsealedPdf } from './append-evidence';

export interface SealDigests {
  /** Of the original as it lies in the file, not as it was handed in. */
  originalSha256: string;
  /** What the seal signs. */
  digest: Buffer;
  /** Writes the CMS into the file, and returns the finished file's SHA-256. */
  finish(cms: Uint8Array): Buffer;
}

/** The three hashes share their start, so one pass over a large original serves them all. */
export function digestForSeal({ parts: [base, update], seal }: UnsealedPdf): SealDigests {
  const { offset = 0, length = 0 } = seal.places[0] ?? {};
  const ofBase = createHash('sha256').update(base);
  const start = offset - base.length;
  const ofOriginal =
    offset === 0
      ? ofBase.copy()
      : createHash('sha256').update(update.subarray(start, start + length));
  const upToValue = ofBase.update(update.subarray(0, seal.valueStart));
  return {
    originalSha256: ofOriginal.digest('hex'),
    digest: upToValue.copy().update(update.subarray(seal.valueEnd)).digest(),
    finish(cms) {
      seal.fillValue(update, cms);
      return upToValue.update(update.subarray(seal.valueStart)).digest();
    },
  };
}
