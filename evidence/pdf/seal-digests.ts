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
export function digestForSeal({ bytes, seal }: UnsealedPdf): SealDigests {
  const { offset = 0, length = 0 } = seal.places[0] ?? {};
  const ofOriginal = createHash('sha256').update(bytes.subarray(offset, offset + length));
  const upToValue =
    offset === 0
      ? ofOriginal.copy().update(bytes.subarray(length, seal.valueStart))
      : createHash('sha256').update(bytes.subarray(0, seal.valueStart));
  return {
    originalSha256: ofOriginal.digest('hex'),
    digest: upToValue.copy().update(bytes.subarray(seal.valueEnd)).digest(),
    finish(cms) {
      seal.fillValue(bytes, cms);
      return upToValue.update(bytes.subarray(seal.valueStart)).digest();
    },
  };
}
