import { refuseIf } from '@core/errors';
import { refusalOf } from '@core/rules/permissions';
import { participantOf, type Caller } from '@core/rules/state';
import type { Permission } from '@core/schemas/envelope';
import type { Database } from '@server/platform/database/database';
import { runTransaction } from '@server/platform/database/run-transaction';
import type { Services } from '@server/platform/services';
import { signalChange } from '@server/store/change-signals';
import { lockEnvelope } from '@server/store/envelopes/access';
import { readersOf, senderSideOf } from '@server/store/envelopes/people';
import {
  saveEnvelope,
  saveParticipant,
  type LockedEnvelope,
} from '@server/store/envelopes/save-envelope';
import { loadEnvelope, type StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { writeAuditTrail } from './audit-trail';
import { toldByBatch } from './batches';
import { updateContacts } from './contacts';
import { updateFeeds } from './feeds';
import { updateInboxes } from './inbox-entries';
import { queueMail } from './mail';
import { hasHappened, isSendersOwn, queueJob, type Happening, type Outcome } from './outcome';
import { setTimers } from './timers';
import { updateUsage } from './usage';
import { queueWebhooks } from './webhooks';

/** Checks, writes, and returns what happened: nothing, if it found nothing to do. */
export type Operation = (locked: LockedEnvelope) => Promise<Happening[]>;

type Writer = Pick<Outcome, 'services' | 'transaction' | 'caller'>;
export type CallersWrite = Required<Writer>;

/** These bring a sent envelope to the top of the Inbox. Any change does so for a draft. */
const MOVES_IT_ON: Happening['type'][] = [
  'approved',
  'signed',
  'voided',
  'corrected',
  'observer_removed',
  'reminded',
  'rescheduled',
];

async function applyConsequences(outcome: Outcome): Promise<void> {
  await queueMail(outcome);
  await setTimers(outcome);
  await queueSealing(outcome);
  await updateInboxes(outcome);
  const events = await writeAuditTrail(outcome);
  await queueWebhooks(outcome, events);
  const spared = await toldByBatch(outcome);
  // Last, as these lock rows that other envelopes share: each reader's feed, contacts, usage.
  await signalReaders(outcome, spared);
  await updateFeeds(outcome, events, spared);
  await updateContacts(outcome);
  await updateUsage(outcome);
}

async function queueSealing(outcome: Outcome): Promise<void> {
  if (!hasHappened(outcome, 'completed')) return;
  const { id: envelopeId, documents } = outcome.after;
  for (const { id: documentId } of documents) {
    await queueJob(outcome, 'seal-document', { envelopeId, documentId });
  }
}

/** Also those whose turn has not come, and anyone who has just lost access. */
function signalReaders(outcome: Outcome, spared: string[]): Promise<void> {
  const { before, after, happenings } = outcome;
  const readers = readersOf(after);
  const told = happenings.every(isSendersOwn)
    ? senderSideOf(after)
    : [...readersOf(before), ...readers];
  const signalled = told.filter(email => !spared.includes(email));
  return signalChange(outcome, signalled, {
    subject: 'envelope',
    envelopeId: after.id,
    revisionFor: email => (readers.includes(email) ? after.revision : null),
  });
}

/** For an envelope whose lock the transaction holds, and a caller who needs no permission. */
export async function runOperation(
  { services, transaction, caller }: Writer,
  before: StoredEnvelope,
  operation: Operation,
): Promise<StoredEnvelope> {
  const now = services.clock().toISOString();
  const happenings = await operation({ transaction, envelope: before, now });
  if (happenings.length === 0) return before;

  const movesOn =
    before.status === 'draft' || happenings.some(({ type }) => MOVES_IT_ON.includes(type));
  const stamp = { revision: before.revision + 1, updatedAt: movesOn ? now : before.updatedAt };
  await saveEnvelope(transaction, before.id, stamp);
  const change = { services, transaction, caller, now, before, happenings };

  // The commonest change of all. It moves no list, turn or count, and nobody reads its result.
  if (happenings.every(({ type }) => type === 'mail_settled')) {
    const outcome = { ...change, after: { ...before, ...stamp } };
    await signalReaders(outcome, await toldByBatch(outcome));
    return outcome.after;
  }
  const after = await loadEnvelope(transaction, before.id);
  await applyConsequences({ ...change, after });
  return after;
}

/** From a participant's first call on a sent envelope, their place in it is their account's. */
async function bindAccount(
  transaction: Database,
  envelope: StoredEnvelope,
  caller: Caller,
): Promise<void> {
  const participant = participantOf(envelope, caller);
  if (envelope.status === 'draft' || !participant || participant.userId) return;
  participant.userId = caller.id;
  await saveParticipant(transaction, participant.id, { userId: caller.id });
}

/**
 * Runs a caller's operation under the envelope's lock, then all that follows from it. Their
 * permission is checked once the lock is held, so that the answer cannot go stale.
 */
export async function changeEnvelope(
  writer: CallersWrite,
  id: string,
  permission: Permission,
  operation: Operation,
): Promise<StoredEnvelope> {
  const envelope = await lockEnvelope(writer.transaction, id);
  refuseIf(refusalOf(permission, envelope, writer.caller));
  await bindAccount(writer.transaction, envelope, writer.caller);
  return runOperation(writer, envelope, operation);
}

/** The same for a job, in a transaction of its own. */
export function changeEnvelopeAsService(
  services: Services,
  id: string,
  operation: Operation,
): Promise<void> {
  return runTransaction(services.database, async transaction => {
    await runOperation({ services, transaction }, await lockEnvelope(transaction, id), operation);
  });
}
