import type { Proofs } from '@evidence/package/seal-input';
import { certificatesIn } from '@evidence/pki/pem';
import { compiledOnce } from '@server/platform/database/compiled-once';
import type { Services } from '@server/platform/services';

const selectProofs = compiledOnce((database, documentId: string) =>
  database
    .selectFrom('signatures')
    .innerJoin('acts', 'acts.participantId', 'signatures.participantId')
    .innerJoin('participants', 'participants.id', 'signatures.participantId')
    .selectAll(['signatures', 'acts'])
    .select('role')
    .where('documentId', '=', documentId),
);

/** The stored evidence over one document, by participant id. */
export async function loadProofs(
  { database, storage }: Pick<Services, 'database' | 'storage'>,
  documentId: string,
): Promise<Proofs> {
  const proofs: Proofs = { signatures: {}, simpleSignatures: {}, approvals: {} };
  for (const row of await selectProofs(database, documentId)) {
    const { participantId, autographKey, certificate, ocspResponse, statementP7s, documentP7s } =
      row;
    const common = {
      statement: row.statement,
      statementTsr: row.statementTsr,
      record: row.conservationRecord,
      recordId: row.conservationRecordId,
      timestampAt: new Date(row.timestampAt),
      testEvidence: Boolean(row.testEvidence),
    };
    if (autographKey) {
      const autographs = row.role === 'reviewer' ? proofs.approvals : proofs.simpleSignatures;
      autographs[participantId] = { ...common, autograph: await storage.read(autographKey) };
    } else if (certificate && ocspResponse && statementP7s && documentP7s && row.chainPem) {
      const chain = certificatesIn(Buffer.from(row.chainPem));
      const signed = { certificate, chain, ocspResponse, statementP7s, documentP7s };
      proofs.signatures[participantId] = { ...common, ...signed, documentTsr: row.timestampToken };
    } else {
      throw new Error(`The evidence of signature ${row.id} is incomplete`);
    }
  }
  return proofs;
}
