import { checkAutograph } from '@evidence/pages/autograph';
import { collectApprovalProof } from '@evidence/proofs/collect-approval-proof';
import type { Handler } from '@server/http/handler';
import type { Services } from '@server/platform/services';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { recordSigning, type Evidence } from './record-signing';

async function gatherApproval(
  { authorities, storage }: Services,
  approval: { envelope: StoredEnvelope; participantId: string; autograph: Buffer },
): Promise<Evidence> {
  checkAutograph(approval.autograph);
  const proof = await collectApprovalProof(approval, authorities);
  const { key, sha256 } = await storage.keep(approval.autograph);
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
    gather: (envelope, participantId) =>
      gatherApproval(call.services, { envelope, participantId, autograph }),
  });
};
