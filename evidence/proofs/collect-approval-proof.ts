import { buildStatement, type StatementEnvelope } from '@core/statement';
import type { Authorities } from '../authorities/authorities';
import { sha256, sha256Hex } from '../pki/digest';
import type { ApprovalProof } from './proofs';

export interface Approval {
  envelope: StatementEnvelope;
  participantId: string;
  autograph: Uint8Array;
}

export async function collectApprovalProof(
  { envelope, participantId, autograph }: Approval,
  authorities: Authorities,
): Promise<ApprovalProof> {
  const instrument = { kind: 'autograph', sha256: sha256Hex(autograph) } as const;
  const statement = buildStatement(envelope, participantId, instrument);
  const digest = sha256(statement);
  const [stamp, record] = await Promise.all([
    authorities.timestamp(digest),
    authorities.conserve(digest),
  ]);
  return {
    autograph,
    statement,
    statementTsr: stamp.response,
    record: record.response,
    recordId: record.serial,
    timestampAt: stamp.time,
    testEvidence: stamp.testEvidence || record.testEvidence,
  };
}
