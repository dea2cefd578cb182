import type { SealInput } from '@evidence/package/seal-input';
import { certificatesIn } from '@evidence/pki/pem';
import type { Services } from '@server/platform/services';

export type Proofs = Pick<SealInput, 'signatures' | 'approvals'>;

/** The stored evidence over one document, by participant id. */
export async function loadProofs(
  { database, storage }: Pick<Services, 'database' | 'storage'>,
  documentId: string,
): Promise<Proofs> {
  const rows = await database
    .selectFrom('signatures')
    .innerJoin('acts', 'acts.participantId', 'signatures.participantId')
    .selectAll()
    .where('documentId', '=', documentId)
    .execute();

  const proofs: Proofs = { signatures: {}, approvals: {} };
  for (const row of rows) {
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
      proofs.approvals[participantId] = { ...common, autograph: await storage.read(autographKey) };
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
