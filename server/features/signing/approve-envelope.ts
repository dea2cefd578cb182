import { purchaseTimes } from '@evidence/proofs/buy-once';
import { collectApprovalProof } from '@evidence/proofs/collect-approval-proof';
import type { Ledger } from '@evidence/proofs/ledger';
import type { Context, Handler } from '@server/http/handler';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { recordSigning, type Evidence } from './record-signing';
import { supplierFor } from './supplier';

async function gatherApproval(
  { services, caller }: Context<'approveEnvelope'>,
  approval: { envelope: StoredEnvelope; participantId: string; autograph: Buffer },
  ledger: Ledger,
): Promise<Evidence> {
  await services.pdfWork.checkAutograph(approval.autograph, caller.id);
  // Whatever can fail goes before what is paid for: storage, then the authority that failed last.
  const { key, sha256 } = await services.storage.keep(approval.autograph);
  const lacksRecord =
    purchaseTimes(ledger, 'timestamp').length > purchaseTimes(ledger, 'record').length;
  const supplier = await supplierFor(services, ledger, 1);
  const proof = await collectApprovalProof(
    approval,
    supplier,
    lacksRecord ? 'record' : 'timestamp',
  );
  return {
    instrument: { kind: 'autograph', sha256 },
    shared: {
      statement: proof.statement,
      statementTsr: proof.statementTsr,
      autographKey: key,
      autographSha256: sha256,
    },
    signatures: approval.envelope.documents.map(document => ({
      kind: 'autograph',
      documentId: document.id,
      timestampToken: proof.statementTsr,
      timestampAt: proof.timestampAt.toISOString(),
      conservationRecord: proof.record,
      conservationRecordId: proof.recordId,
      testEvidence: Number(proof.testEvidence),
    })),
  };
}

export const approveEnvelope: Handler<'approveEnvelope'> = call => {
  const autograph = Buffer.from(call.body.autograph, 'base64');
  return recordSigning(call, {
    permission: 'approve',
    fingerprint: call.body.autograph,
    gather: (envelope, participantId, ledger) =>
      gatherApproval(call, { envelope, participantId, autograph }, ledger),
  });
};
