import { frameEvidence } from './evidence-zip';
import type { SealedDocument, SealInput } from './seal-input';
import { sealPdf, type SealTools } from './seal-pdf';

/** Makes one document's signed PDF and evidence file, all in this process and in memory. */
export async function sealDocument(input: SealInput, tools: SealTools): Promise<SealedDocument> {
  const signed = await sealPdf(input, tools);
  const record = await tools.authorities.conserve(signed.sha256);
  const frame = await frameEvidence(signed, record.response, tools.clock());
  const { originalHeader, signedHeader, tail } = frame;
  const signedPdf = Buffer.concat(signed.parts);
  return {
    signedPdf,
    signedSha256: signed.sha256.toString('hex'),
    evidenceZip: Buffer.concat([originalHeader, input.original, signedHeader, signedPdf, tail]),
    testEvidence: signed.testEvidence || record.testEvidence,
  };
}
