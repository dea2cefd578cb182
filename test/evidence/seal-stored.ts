import { sealPdf } from '@evidence/package/seal-pdf';
import { sha256Hex } from '@evidence/pki/digest';

/** Seals any file with the facts that were stored for it. One envelope's proofs serve for all. */
export async function sealerOfStored(sealing) {
  // A page that reached the manifest would paint this title.
  const input = await sealing.prepare({ title: 'Renta 0 g 0 0 99 99 re f 2027' });
  return async (original: Buffer, facts) => {
    const stored = { ...facts, sha256: sha256Hex(original), sizeBytes: original.length };
    const document = { ...input.document, ...stored };
    return (await sealPdf({ ...input, original, document }, sealing.tools)).bytes;
  };
}
