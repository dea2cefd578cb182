import { LacreError } from '@core/errors';
import { refusalOf } from '@core/rules/permissions';
import { isPastDeadline } from '@core/rules/schedule';
import { participantOf } from '@core/rules/state';
import { everyoneIsDone } from '@core/rules/turn';
import type { Envelope } from '@core/schemas/envelope';
import { buildStatement, type Instrument } from '@core/statement';
import { sha256Hex } from '@evidence/pki/digest';
import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import {
  lockEnvelope,
  readEnvelope,
  type Acting,
  type Change,
} from '@server/store/envelopes/access';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveChange } from '../envelopes/save-change';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import type { NewEvent } from '../feed/record-events';
import { notFound, refuseIf } from '@server/http/errors';
import type { Database } from '@server/platform/database/database';
import type { ActRow, SignatureRow } from '@server/schema/tables';
import { sealDocument } from '../sealing/seal-document';

export interface Evidence {
  instrument: Instrument;
  shared: Omit<Insertable<ActRow>, 'participantId' | 'envelopeId' | 'requestSha256'>;
  signatures: Omit<Insertable<SignatureRow>, 'id' | 'participantId' | 'envelopeId' | 'createdAt'>[];
}

interface Attempt {
  envelopeId: string;
  act: 'sign' | 'approve';
  /** The same for every repeat of one call. */
  fingerprint: string;
  gather(envelope: StoredEnvelope, participantId: string): Promise<Evidence>;
}

/** The caller's participant id if they may act now, or null if this very call has succeeded. */
async function checkTurn(
  { services, caller }: Acting,
  database: Database,
  envelope: StoredEnvelope,
  { act, requestSha256 }: Pick<Attempt, 'act'> & Pick<ActRow, 'requestSha256'>,
): Promise<string | null> {
  const participant = participantOf(envelope, caller);
  if (participant?.status === 'done') {
    const stored = await database
      .selectFrom('acts')
      .select('requestSha256')
      .where('participantId', '=', participant.id)
      .executeTakeFirstOrThrow();
    if (stored.requestSha256 === requestSha256) return null;
  }
  refuseIf(refusalOf(act, envelope, caller));
  // The job that voids the envelope may be late.
  if (isPastDeadline(envelope, services.clock())) throw new LacreError('deadline_passed');
  if (!participant) throw notFound();
  return participant.id;
}

async function advance(
  change: Change,
  participantId: string,
  event: NewEvent,
): Promise<StoredEnvelope> {
  const { services, transaction, envelope, now } = change;
  const done = { status: 'done', actedAt: now } as const;
  await transaction.updateTable('participants').set(done).where('id', '=', participantId).execute();
  const participants = envelope.participants.map(each =>
    each.id === participantId ? { ...each, ...done } : each,
  );
  if (!everyoneIsDone({ ...envelope, participants })) return saveChange(change, {}, [event]);

  for (const { id: documentId } of envelope.documents) {
    await services.jobs.enqueue(transaction, sealDocument, { envelopeId: envelope.id, documentId });
  }
  return saveChange(change, { status: 'completed', completedAt: now }, [
    event,
    { type: 'completed', byService: true },
  ]);
}

/** Asks the authorities with no transaction open, then checks again and writes all or nothing. */
export async function recordAct(
  acting: Acting,
  { envelopeId, act, fingerprint, gather }: Attempt,
): Promise<Envelope> {
  const requestSha256 = sha256Hex(Buffer.from(`${act} ${fingerprint}`));
  const before = await readEnvelope(acting, envelopeId);
  const actorId = await checkTurn(acting, acting.services.database, before, { act, requestSha256 });
  const evidence = actorId === null ? null : await gather(before, actorId);

  const after = await lockEnvelope(acting, envelopeId, async change => {
    const { transaction, envelope, now } = change;
    const participantId = await checkTurn(acting, transaction, envelope, { act, requestSha256 });
    if (participantId === null || evidence === null) return envelope;
    const statement = buildStatement(envelope, participantId, evidence.instrument);
    if (Buffer.compare(statement, evidence.shared.statement) !== 0)
      throw new LacreError('invalid_signature');

    const owner = { envelopeId, participantId };
    await transaction
      .insertInto('acts')
      .values({ ...evidence.shared, ...owner, requestSha256 })
      .execute();
    await transaction
      .insertInto('signatures')
      .values(
        evidence.signatures.map(row => ({ ...row, ...owner, id: randomUUID(), createdAt: now })),
      )
      .execute();
    return advance(change, participantId, { type: act === 'sign' ? 'signed' : 'approved' });
  });
  return presentEnvelope(after, acting.caller);
}
