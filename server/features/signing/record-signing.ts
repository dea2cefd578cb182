import { LacreError, notFound, refuseIf } from '@core/errors';
import { refusalOf } from '@core/rules/permissions';
import { isPastDeadline } from '@core/rules/schedule';
import { participantOf } from '@core/rules/state';
import { progressOf } from '@core/rules/turn';
import type { Envelope } from '@core/schemas/envelope';
import type { SigningMethod } from '@core/schemas/participant';
import { buildStatement, type Instrument } from '@core/statement';
import { sha256Hex } from '@evidence/pki/digest';
import type { Ledger } from '@evidence/proofs/ledger';
import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Happening } from '@server/consequences/outcome';
import type { Context } from '@server/http/handler';
import { writeOnce } from '@server/http/idempotency';
import { compiledInsert } from '@server/platform/database/compiled-once';
import type { Database } from '@server/platform/database/database';
import type { SignatureRow, StatementRow } from '@server/schema/envelope-rows';
import { readEnvelope } from '@server/store/envelopes/access';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import {
  saveEnvelope,
  saveParticipant,
  type LockedEnvelope,
} from '@server/store/envelopes/save-envelope';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';

/** What the authorities have vouched for, ready to be stored. */
export interface Evidence {
  instrument: Instrument;
  shared: Omit<Insertable<StatementRow>, 'participantId' | 'envelopeId' | 'requestSha256'>;
  signatures: Omit<Insertable<SignatureRow>, 'id' | 'participantId' | 'envelopeId' | 'createdAt'>[];
}

type SigningCall = Context<'signEnvelope' | 'signSimple' | 'approveEnvelope'>;

export interface Signing {
  permission: 'sign' | 'approve';
  /** The one that the sender must have chosen for this participant. A reviewer has none. */
  method: SigningMethod | null;
  /** The same for every repeat of one call. */
  fingerprint: string;
  gather(envelope: StoredEnvelope, participantId: string, ledger: Ledger): Promise<Evidence>;
}

function hashOfRequest({ permission, fingerprint }: Signing): string {
  return sha256Hex(Buffer.from(`${permission} ${fingerprint}`));
}

/** The caller's participant id if they may sign now, or null if this very call has succeeded. */
async function checkTurn(
  { services, caller }: SigningCall,
  database: Database,
  envelope: StoredEnvelope,
  signing: Signing,
): Promise<string | null> {
  const participant = participantOf(envelope, caller);
  if (participant?.status === 'done') {
    const stored = await database
      .selectFrom('acts')
      .select('requestSha256')
      .where('participantId', '=', participant.id)
      .executeTakeFirstOrThrow();
    if (stored.requestSha256 === hashOfRequest(signing)) return null;
  }
  refuseIf(refusalOf(signing.permission, envelope, caller));
  // The job that voids the envelope may be late.
  if (isPastDeadline(envelope, services.clock())) throw new LacreError('deadline_passed');
  if (!participant) throw notFound();
  if (participant.method !== signing.method) throw new LacreError('wrong_signing_method');
  return participant.id;
}

const insertActs = compiledInsert('acts');
const insertSignatures = compiledInsert('signatures');

async function storeEvidence(
  { transaction, envelope, now }: LockedEnvelope,
  participantId: string,
  signing: Signing,
  evidence: Evidence,
): Promise<Happening[]> {
  // A correction may have changed the statement while the authorities were being asked.
  const statement = buildStatement(envelope, participantId, evidence.instrument);
  if (Buffer.compare(statement, evidence.shared.statement) !== 0) {
    throw new LacreError('invalid_signature');
  }

  const owner = { envelopeId: envelope.id, participantId };
  await insertActs(transaction, [
    { ...evidence.shared, ...owner, requestSha256: hashOfRequest(signing) },
  ]);
  await insertSignatures(
    transaction,
    evidence.signatures.map(row => ({ ...row, ...owner, id: randomUUID(), createdAt: now })),
  );
  await saveParticipant(transaction, participantId, { status: 'done', actedAt: now });

  const signed: Happening = { type: signing.permission === 'sign' ? 'signed' : 'approved' };
  const { done, required } = progressOf(envelope);
  if (done + 1 < required) return [signed];
  await saveEnvelope(transaction, envelope.id, { status: 'completed', completedAt: now });
  return [signed, { type: 'completed' }];
}

/** Without evidence, it only answers the repeat of a call that has succeeded. */
async function finishSigning(
  call: SigningCall & { transaction: Database },
  signing: Signing,
  evidence: Evidence | null,
): Promise<Envelope> {
  const { services, transaction, params } = call;
  const after = await changeEnvelope(call, params.id, 'read', async locked => {
    const participantId = await checkTurn(call, transaction, locked.envelope, signing);
    if (participantId === null || evidence === null) return [];
    await services.purchases.forget(transaction, participantId);
    return storeEvidence(locked, participantId, signing, evidence);
  });
  return presentEnvelope(after, call);
}

/**
 * Records a signature or an approval. A participant's calls take turns. Each asks the authorities
 * with no transaction open, then checks again and writes all or nothing.
 */
export function recordSigning(call: SigningCall, signing: Signing): Promise<Envelope> {
  const { database, purchases } = call.services;

  async function readTurn(): Promise<{ envelope: StoredEnvelope; signerId: string } | null> {
    const envelope = await readEnvelope(call, call.params.id);
    const signerId = await checkTurn(call, database, envelope, signing);
    return signerId === null ? null : { envelope, signerId };
  }

  return writeOnce<Envelope>(call, async commit => {
    const finish = (evidence: Evidence | null): Promise<Envelope> =>
      commit(transaction => finishSigning({ ...call, transaction }, signing, evidence));

    const onArrival = await readTurn();
    if (!onArrival) return finish(null);
    return purchases.claim(onArrival.signerId, async ledger => {
      // A call that held the claim meanwhile may have done the work.
      const turn = await readTurn();
      return finish(turn && (await signing.gather(turn.envelope, turn.signerId, ledger)));
    });
  });
}
