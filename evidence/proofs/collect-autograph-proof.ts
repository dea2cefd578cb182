import { buildStatement, type StatementEnvelope } from '@core/statement';
import { sha256, sha256Hex } from '../pki/digest';
import type { Supplier } from './buy-once';
import type { AutographProof } from './proofs';

export interface DrawnAutograph {
  envelope: StatementEnvelope;
  participantId: string;
  autograph: Uint8Array;
}

/** The two authorities are asked in turn: if the first is down, the second is not paid. */
export async function collectAutographProof(
  { envelope, participantId, autograph }: DrawnAutograph,
  authorities: Supplier,
  first: 'timestamp' | 'record' = 'timestamp',
): Promise<AutographProof> {
  const instrument = { kind: 'autograph', sha256: sha256Hex(autograph) } as const;
  const statement = buildStatement(envelope, participantId, instrument);
  const digest = sha256(statement);
  const earlyRecord = first === 'record' ? await authorities.conserve(digest) : null;
  const stamp = await authorities.timestamp(digest);
  const record = earlyRecord ?? (await authorities.conserve(digest));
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
