import { LacreError } from '@core/errors';
import { settleFrames } from '../marks/settle-frames';
import { stampMarks } from '../marks/stamp-marks';
import { evidencePages } from '../pages/evidence-pages';
import { appendEvidence, openBase, type PdfParts } from '../pdf/append-evidence';
import { digestForSeal, type SealDigests } from '../pdf/seal-digests';
import { participantProofsOf } from './participant-proofs';
import { evidenceFiles } from './evidence-files';
import type { EvidenceFiles } from './layout';
import type { SealInput } from './seal-input';
import { signLayout, type SealTerms, type SealTools } from './sign-layout';

export type { SealTools };

/** A signed PDF, and the files that it holds. */
export interface PdfContents {
  parts: PdfParts;
  original: Uint8Array;
  attachments: EvidenceFiles;
}

export type LaidOutPdf = PdfContents & SealDigests;

export interface SignedPdf extends PdfContents {
  sha256: Buffer;
  testEvidence: boolean;
}

/**
 * The signed PDF but for the seal's value. This is the one step that parses the document, and it
 * needs no key. The same input and terms give the same bytes.
 */
export async function layOutPdf(
  input: SealInput,
  { date, testEvidence, certificate, capacity }: SealTerms,
): Promise<LaidOutPdf> {
  const { original, document } = input;
  const proofs = participantProofsOf(input);
  const sealing = { sealedAt: date.toISOString(), testEvidence };
  const base = await openBase(original, document.base);
  const described = { ...input, document: { ...document, base: base.kind } };
  const { manifest, attachments } = evidenceFiles(described, proofs, sealing);

  const marks = input.envelope.marks.filter(({ documentId }) => documentId === document.id);
  settleFrames(base);
  stampMarks(base.pdf, marks, proofs);
  const unsealed = appendEvidence(base, {
    label: `lacre-${document.id}`,
    date,
    capacity,
    attachments,
    pages: evidencePages(base.pdf, manifest, proofs, certificate, input.teamLogo),
  });

  const digests = digestForSeal(unsealed);
  if (digests.originalSha256 !== document.sha256) throw new LacreError('hash_mismatch');
  return { ...digests, parts: unsealed.parts, original, attachments };
}

export async function sealPdf(input: SealInput, tools: SealTools): Promise<SignedPdf> {
  const { terms, layout, cms } = await signLayout(input, terms => layOutPdf(input, terms), tools);
  const { parts, original, attachments, finish } = layout;
  return { parts, original, attachments, sha256: finish(cms), testEvidence: terms.testEvidence };
}
