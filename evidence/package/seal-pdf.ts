import type { Clock } from '@core/clock';
import { LacreError } from '@core/errors';
import type { Authorities } from '../authorities/authorities';
import { evidencePages } from '../pages/evidence-pages';
import { appendEvidence, openBase, type UnsealedPdf } from '../pdf/append-evidence';
import { digestForSeal, type SealDigests } from '../pdf/seal-digests';
import type { FilePlace } from '../pdf/seal-syntax';
import { checkSealInForce, sealCapacity, signSeal } from '../pki/seal';
import type { SealKey } from '../pki/seal-key';
import { participantProofsOf } from './participant-proofs';
import { evidenceFiles } from './evidence-files';
import type { EvidenceFiles } from './layout';
import type { SealInput } from './seal-input';

export interface SealTools {
  sealKey: SealKey;
  authorities: Pick<Authorities, 'timestamp' | 'conserve'>;
  clock: Clock;
}

/** What a layout needs to know of its seal. None of it is secret. */
export interface SealTerms {
  date: Date;
  testEvidence: boolean;
  certificate: Uint8Array;
  /** Bytes to leave for the seal's CMS. */
  capacity: number;
}

/** A layout, with the seal that belongs in it. */
export interface SignedLayout<Layout> {
  terms: SealTerms;
  layout: Layout;
  cms: Uint8Array;
}

export interface SignedPdf {
  bytes: Uint8Array;
  sha256: Buffer;
  attachments: EvidenceFiles;
  places: readonly FilePlace[];
  testEvidence: boolean;
}

export function sealTerms(sealKey: SealKey, date: Date, testEvidence: boolean): SealTerms {
  return { date, testEvidence, certificate: sealKey.certificate, capacity: sealCapacity(sealKey) };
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

  const unsealed = appendEvidence(base, {
    label: `lacre-${document.id}`,
    date,
    capacity,
    attachments,
    pages: evidencePages(base.pdf, manifest, proofs, certificate),
  });

  const digests = digestForSeal(unsealed);
  if (digests.originalSha256 !== document.sha256) throw new LacreError('hash_mismatch');
  return { ...unsealed, ...digests, attachments };
}

/** Has the PDF laid out, wherever that is done, and signs its digest. */
export function signLayout<Layout extends { digest: Uint8Array }>(
  { signatures, approvals }: Pick<SealInput, 'signatures' | 'approvals'>,
  layOut: (terms: SealTerms) => Promise<Layout>,
  { sealKey, authorities, clock }: SealTools,
): Promise<SignedLayout<Layout>> {
  async function signAs(testEvidence: boolean): Promise<SignedLayout<Layout>> {
    const terms = sealTerms(sealKey, clock(), testEvidence);
    // The time stamp would show this too, but only once it is paid for.
    checkSealInForce(sealKey, terms.date);
    const layout = await layOut(terms);
    const seal = await signSeal(layout.digest, sealKey, authorities);
    // Only now is it known what the seal's own time stamp rests on, and the pages must say so.
    return seal.testEvidence && !testEvidence ? signAs(true) : { terms, layout, cms: seal.cms };
  }
  return signAs(Object.values({ ...signatures, ...approvals }).some(proof => proof.testEvidence));
}

export async function sealPdf(input: SealInput, tools: SealTools): Promise<SignedPdf> {
  const { terms, layout, cms } = await signLayout(input, terms => layOutPdf(input, terms), tools);
  const { bytes, attachments, seal, finish } = layout;
  const { testEvidence } = terms;
  return { bytes, sha256: finish(cms), attachments, places: seal.places, testEvidence };
}
