import JSZip from 'jszip';
import { Readable } from 'node:stream';
import { asBuffer } from '../pdf/bytes';
import { ORIGINAL_PDF, SIGNED_PDF, SIGNED_PDF_RECORD, type EvidenceFiles } from './layout';
import type { SealedDocument, SealInput } from './seal-input';
import { sealPdf, type SealTools } from './seal-pdf';

/** Makes one document's signed PDF and evidence file. */
export async function sealDocument(input: SealInput, tools: SealTools): Promise<SealedDocument> {
  const signed = await sealPdf(input, tools);
  const record = await tools.authorities.conserve(signed.sha256);
  const files = new Map([
    [ORIGINAL_PDF, input.original],
    [SIGNED_PDF, signed.bytes],
    [SIGNED_PDF_RECORD, record.response],
    ...signed.attachments,
  ]);
  return {
    signedPdf: signed.bytes,
    signedSha256: signed.sha256.toString('hex'),
    evidenceZip: await zipFiles(files, tools.clock()),
    testEvidence: signed.testEvidence || record.testEvidence,
  };
}

// Nearly all of it is PDF, which is compressed already.
function zipFiles(files: EvidenceFiles, date: Date): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [path, contents] of files) {
    // A stream's chunk is taken whole; plain bytes go 16 KB to each turn of the event loop.
    zip.file(path, Readable.from([asBuffer(contents)]), { date, createFolders: false });
  }
  return zip.generateAsync({ type: 'nodebuffer', compression: 'STORE' });
}
