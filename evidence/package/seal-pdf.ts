import { LacreError } from '@core/errors';
import { stampMarks } from '../marks/stamp-marks';
import { evidencePages } from '../pages/evidence-pages';
import { appendEvidence, openBase, type UnsealedPdf } from '../pdf/append-evidence';
import { digestForSeal, type SealDigests } from '../pdf/seal-digests';
import type { FilePlace } from '../pdf/seal-syntax';
import { participantProofsOf } from './participant-proofs';
import { evidenceFiles } from './evidence-files';
import type { EvidenceFiles } from './layout';
import type { SealInput } from './seal-input';
import { signLayout, type SealTerms, type SealTools } from './sign-layout';

export type { SealTools };

export interface SignedPdf {
  bytes: Uint8Array;
  sha256: Buffer;
  attachments: EvidenceFiles;
  places: readonly FilePlace[];
  testEvidence: boolean;
}

/**
 * The signed PDF but for the seal's value. This is the one step that parses the document, and it
 * needs no key. The same input and terms give the same bytes.
 */
export async function layOutPdf(
  input: SealInput,
  { date, testEvidence, certificate, capacity }: SealTerms,
): Promise<UnsealedPdf & SealDigests & { attachments: EvidenceFiles }> {
  const { original, document } = input;
  const proofs = participantProofsOf(input);
  const sealing = { sealedAt: date.toISOString(), testEvidence };
  const base = await openBase(original, document.base);
  const described = { ...input, document: { ...document, base: base.kind } };
  const { manifest, attachments } = evidenceFiles(described, proofs, sealing);

  const marks = input.envelope.marks.filter(({ documentId }) => documentId === document.id);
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
  return { ...unsealed, ...digests, attachments };
}

export async function sealPdf(input: SealInput, tools: SealTools): Promise<SignedPdf> {
  const { terms, layout, cms } = await signLayout(input, terms => layOutPdf(input, terms), tools);
  const { bytes, attachments, seal, finish } = layout;
  const { testEvidence } = terms;
  return { bytes, sha256: finish(cms), attachments, places: seal.places, testEvidence };
}
