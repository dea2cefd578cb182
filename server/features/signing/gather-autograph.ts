import { purchaseTimes } from '@evidence/proofs/buy-once';
import { collectAutographProof } from '@evidence/proofs/collect-autograph-proof';
import type { Ledger } from '@evidence/proofs/ledger';
import type { Context } from '@server/http/handler';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import type { Evidence, Signing } from './record-signing';
import { supplierFor } from './supplier';

type AutographCall = Context<'approveEnvelope'> | Context<'signSimple'>;

async function gatherAutograph(
  { services, caller }: AutographCall,
  drawn: { envelope: StoredEnvelope; participantId: string; autograph: Buffer },
  ledger: Ledger,
): Promise<Evidence> {
  await services.pdfWork.checkAutograph(drawn.autograph, caller.id);
  // Whatever can fail goes before what is paid for: storage, then the authority that failed last.
  const { key, sha256 } = await services.storage.keep(drawn.autograph);
  const lacksRecord =
    purchaseTimes(ledger, 'timestamp').length > purchaseTimes(ledger, 'record').length;
  const supplier = await supplierFor(services, ledger, 1);
  const proof = await collectAutographProof(drawn, supplier, lacksRecord ? 'record' : 'timestamp');
  return {
    instrument: { kind: 'autograph', sha256 },
    shared: {
      statement: proof.statement,
      statementTsr: proof.statementTsr,
      autographKey: key,
      autographSha256: sha256,
    },
    signatures: drawn.envelope.documents.map(document => ({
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

/** What an approval and a simple signature have in common. */
export function byAutograph(call: AutographCall): Pick<Signing, 'fingerprint' | 'gather'> {
  const autograph = Buffer.from(call.body.autograph, 'base64');
  return {
    fingerprint: call.body.autograph,
    gather: (envelope, participantId, ledger) =>
      gatherAutograph(call, { envelope, participantId, autograph }, ledger),
  };
}
