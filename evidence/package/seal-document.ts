import JSZip from 'jszip';
import { Readable } from 'node:stream';
import { asBuffer } from '../pdf/bytes';
import { SIGNED_PDF, SIGNED_PDF_RECORD } from './layout';
import type { SealedDocument, SealInput } from './seal-input';
import { sealPdf, type SealTools, type SignedPdf } from './seal-pdf';

/** Makes one document's signed PDF and evidence file, all in this process and in memory. */
export async function sealDocument(input: SealInput, tools: SealTools): Promise<SealedDocument> {
  const signed = await sealPdf(input, tools);
  const record = await tools.authorities.conserve(signed.sha256);
  return {
    signedPdf: signed.bytes,
    signedSha256: signed.sha256.toString('hex'),
    evidenceZip: Buffer.concat(await zipEvidence(signed, record.response, tools.clock())),
    testEvidence: signed.testEvidence || record.testEvidence,
  };
}

/** The evidence file, in chunks: the signed PDF, its record, and every file that the PDF holds. */
export function zipEvidence(
  { bytes, places }: Pick<SignedPdf, 'bytes' | 'places'>,
  record: Uint8Array,
  date: Date,
): Promise<Uint8Array[]> {
  const files = places.map(({ path, offset, length }): [string, Uint8Array] => [
    path,
    bytes.subarray(offset, offset + length),
  ]);
  files.splice(1, 0, [SIGNED_PDF, bytes], [SIGNED_PDF_RECORD, record]);

  const zip = new JSZip();
  for (const [path, contents] of files) {
    // A stream's chunk is taken whole; plain bytes go 16 KB to each turn of the event loop.
    zip.file(path, Readable.from([asBuffer(contents)]), { date, createFolders: false });
  }
  // Nearly all of it is PDF, which is compressed already.
  return new Readable().wrap(zip.generateNodeStream({ compression: 'STORE' })).toArray();
}
