import type { Clock } from '@core/clock';
import { LacreError } from '@core/errors';
import type { Authorities } from '../authorities/authorities';
import { evidencePages } from '../pages/evidence-pages';
import { appendEvidence, openBase } from '../pdf/append-evidence';
import { declaredPageCount } from '../pdf/page-tree';
import { digestForSeal } from '../pdf/seal-digests';
import { sealCapacity, signSeal } from '../pki/seal';
import type { SealKey } from '../pki/seal-key';
import { actsOf } from './acts';
import { evidenceFiles } from './evidence-files';
import type { EvidenceFiles } from './layout';
import type { SealInput } from './seal-input';

export interface SealTools {
  sealKey: SealKey;
  authorities: Pick<Authorities, 'timestamp' | 'conserve'>;
  clock: Clock;
}

export interface SignedPdf {
  bytes: Uint8Array;
  sha256: Buffer;
  attachments: EvidenceFiles;
  testEvidence: boolean;
}

function restsOnTestAnchor({ signatures, approvals }: SealInput): boolean {
  return Object.values({ ...signatures, ...approvals }).some(proof => proof.testEvidence);
}

export async function sealPdf(
  input: SealInput,
  tools: SealTools,
  testEvidence = restsOnTestAnchor(input),
): Promise<SignedPdf> {
  const { original, document } = input;
  const { sealKey, authorities, clock } = tools;
  const date = clock();
  const acts = actsOf(input);
  const sealing = { sealedAt: date.toISOString(), testEvidence };
  const { manifest, attachments } = evidenceFiles(input, acts, sealing);

  const base = await openBase(original, document.base);
  if (declaredPageCount(base.pdf) !== document.pageCount)
    throw new Error(`The base lacks the ${document.pageCount} pages that were counted at upload`);
  const unsealed = await appendEvidence(base, {
    label: `lacre-${document.id}`,
    date,
    capacity: sealCapacity(sealKey),
    attachments,
    pages: evidencePages(base.pdf, manifest, acts, sealKey.certificate),
  });

  const { originalSha256, digest, finish } = digestForSeal(unsealed);
  if (originalSha256 !== document.sha256) throw new LacreError('hash_mismatch');
  const seal = await signSeal(digest, sealKey, authorities);
  // Only now is it known what the seal's own time stamp rests on, and the pages must say so.
  if (seal.testEvidence && !testEvidence) return sealPdf(input, tools, true);
  return { bytes: unsealed.bytes, sha256: finish(seal.cms), attachments, testEvidence };
}
