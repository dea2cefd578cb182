import { sha256Hex } from '@evidence/pki/digest';

/** An envelope's input with another file in it, for tests that look only at the pages. */
export function withOriginal(input, original: Buffer, facts) {
  const stored = { ...facts, sha256: sha256Hex(original), sizeBytes: original.length };
  return { ...input, original, document: { ...input.document, ...stored } };
}
