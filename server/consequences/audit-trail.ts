import { LacreError } from '@core/errors';
import { MAX_FOLLOW_UPS } from '@core/limits';
import { isOnSenderSide } from '@core/rules/state';
import { EVENT_TYPES, type EventType } from '@core/schemas/event';
import { compiledOnce } from '@server/platform/database/compiled-once';
import type { Tables } from '@server/platform/database/platform-tables';
import { nameIn } from '@server/store/envelopes/people';
import type { Insertable, Selectable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { AuditedHappening, Happening, Outcome } from './outcome';

export type RecordedEvent = Selectable<Tables['events']>;

/** A creator can repeat these at will, and the audit trail must fit in a sealed file. */
const REPEATABLE: EventType[] = ['corrected', 'reminded', 'rescheduled', 'duplicated'];

function isAudited(happening: Happening): happening is AuditedHappening {
  return EVENT_TYPES.some(type => type === happening.type);
}

async function limitRepeatableEvents({ transaction, after }: Outcome): Promise<void> {
  if (after.status !== 'in_progress') return;
  const { count } = await transaction
    .selectFrom('events')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('envelopeId', '=', after.id)
    .where('type', 'in', REPEATABLE)
    .where('actorId', 'is not', null)
    .executeTakeFirstOrThrow();
  if (count >= MAX_FOLLOW_UPS) throw new LacreError('too_many_follow_ups');
}

const insertEvent = compiledOnce((database, event: Insertable<Tables['events']>) =>
  database.insertInto('events').values(event).returningAll(),
);

export async function writeAuditTrail(outcome: Outcome): Promise<RecordedEvent[]> {
  const { transaction, caller, after, happenings, now } = outcome;
  // A draft can be deleted and events cannot, so the audit trail starts at sending.
  if (after.status === 'draft') return [];

  const events: RecordedEvent[] = [];
  for (const { type, details = {} } of happenings.filter(isAudited)) {
    // Completion follows from the last signature, and is not the signer's doing.
    const actor = type === 'completed' ? undefined : caller;
    if (actor && REPEATABLE.includes(type)) await limitRepeatableEvents(outcome);
    const inserted = await insertEvent(transaction, {
      id: randomUUID(),
      envelopeId: after.id,
      type,
      actorId: actor?.id,
      actorName: actor && nameIn(after, actor),
      actorEmail: actor?.email,
      bySenderSide: actor && Number(isOnSenderSide(after, actor)),
      details: JSON.stringify(details),
      createdAt: now,
    });
    events.push(...inserted);
  }
  return events;
}
