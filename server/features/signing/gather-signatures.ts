import { LacreError } from '@core/errors';
import type { SignRequest } from '@core/schemas/signature';
import { sha256Hex } from '@evidence/pki/digest';
import { toPem } from '@evidence/pki/pem';
import {
  collectSignatoryProofs,
  type CollectionContext,
} from '@evidence/proofs/collect-signatory-proofs';
import type { Ledger } from '@evidence/proofs/ledger';
import type { Services } from '@server/platform/services';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import pLimit from 'p-limit';
import type { Evidence } from './record-signing';
import { supplierFor } from './supplier';

// Each open file hashes a chunk in every turn of the event loop, and other calls wait behind them.
const HASHED_AT_ONCE = 3;

async function confirmHashes({ storage, log }: Services, envelope: StoredEnvelope): Promise<void> {
  await pLimit(HASHED_AT_ONCE).map(envelope.documents, async ({ id, storageKey, sha256 }) => {
    if ((await storage.hash(storageKey)) === sha256) return;
    log.error({ documentId: id }, 'A stored original has changed');
    throw new LacreError('hash_mismatch');
  });
}

export async function gatherSignatures(
  services: Services,
  submission: { envelope: StoredEnvelope; participantId: string; request: SignRequest },
  ledger: Ledger,
  onStage?: CollectionContext['onStage'],
): Promise<Evidence> {
  await confirmHashes(services, submission.envelope);
  const authorities = await supplierFor(services, ledger, submission.envelope.documents.length + 1);
  const context = { authorities, clock: services.clock, onStage };
  const { signer, proofs } = await collectSignatoryProofs(submission, context);
  await confirmHashes(services, submission.envelope);

  if (!proofs[0]) throw new LacreError('no_document');
  const { statement, statementTsr, statementP7s, certificate, chain, ocspResponse } = proofs[0];
  return {
    instrument: { kind: 'certificate', sha256: sha256Hex(certificate) },
    shared: {
      statement,
      statementTsr,
      statementP7s,
      certificate,
      ocspResponse,
      chainPem: toPem(chain),
    },
    signatures: proofs.map(proof => ({
      kind: 'advanced',
      documentId: proof.documentId,
      certHolderName: signer.holderName,
      certSerial: signer.serial,
      certSubjectTaxId: signer.taxId,
      certNotAfter: signer.notAfter.toISOString(),
      ocspStatus: 'good',
      documentP7s: proof.documentP7s,
      timestampToken: proof.documentTsr,
      timestampAt: proof.timestampAt.toISOString(),
      conservationRecord: proof.record,
      conservationRecordId: proof.recordId,
      testEvidence: Number(proof.testEvidence),
    })),
  };
}
