import type { Caller } from '@core/rules/state';
import { participantsCalled, participantsInTurn } from '@core/rules/turn';
import type { EventType } from '@core/schemas/event';
import type { Database } from '@server/platform/database/database';
import type { JobKind, JobPayloads } from '@server/platform/jobs/job-queue';
import type { Services } from '@server/platform/services';
import type { ParticipantRow } from '@server/schema/envelope-rows';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';

/** Something that goes into the audit trail, the feeds and the webhooks. */
export interface AuditedHappening {
  type: EventType;
  details?: Record<string, string>;
}

/** What an operation reports that it did. `edited` and `mail_settled` only refresh screens. */
export type Happening = AuditedHappening | { type: 'edited' | 'mail_settled' };

/** An operation that has written its rows, and whose transaction is still open. */
export interface Outcome {
  services: Services;
  transaction: Database;
  /** Absent where the service itself acts. */
  caller?: Caller;
  now: string;
  before: StoredEnvelope;
  /** A consequence that writes to the envelope keeps this up to date. */
  after: StoredEnvelope;
  happenings: Happening[];
}

export function hasHappened({ happenings }: Outcome, type: Happening['type']): boolean {
  return happenings.some(happening => happening.type === type);
}

const SENDERS_OWN: Happening['type'][] = [
  'duplicated',
  'mail_undelivered',
  'account_closed',
  'mail_settled',
];

/** Whether it concerns the sender's side alone, so that no participant may learn of it. */
export function isSendersOwn({ type }: Happening): boolean {
  return SENDERS_OWN.includes(type);
}

/** Those who are asked to act now: their turn has come, at this address, or they are reminded. */
export function calledToAct(outcome: Outcome): ParticipantRow[] {
  const { before, after } = outcome;
  const reachable = participantsInTurn(after).filter(({ accountClosed }) => !accountClosed);
  if (hasHappened(outcome, 'reminded')) return reachable;
  const called = participantsCalled(before, after);
  const wereClosed = before.participants.filter(row => row.accountClosed).map(({ id }) => id);
  return reachable.filter(row => called.includes(row) || wereClosed.includes(row.id));
}

/** Queues work for the envelope, to commit with the operation. It counts as its creator's. */
export function queueJob<Kind extends JobKind>(
  { services, transaction, after }: Outcome,
  kind: Kind,
  payload: JobPayloads[Kind],
  runAt?: Date,
): Promise<void> {
  return services.jobs.enqueue(transaction, kind, payload, { runAt, accountId: after.ownerId });
}
