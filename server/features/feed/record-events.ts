import { participantOf } from '@core/rules/state';
import type { User } from '@core/schemas/account';
import type { EventType } from '@core/schemas/event';
import { randomUUID } from 'node:crypto';
import type { Change } from '@server/store/envelopes/access';
import { addressesOf, type StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { queueWebhooks } from '../webhooks/deliver-webhook';
import { appendToFeeds, type NewFeedEntry } from './append-to-feeds';
import { limitFollowUps } from './limit-follow-ups';

export interface NewEvent {
  type: EventType;
  details?: Record<string, string>;
  /** It follows from the caller's act, and is not theirs. */
  byService?: boolean;
  /** Whose feeds show it. Unless given, the creator's and those of everyone invited so far. */
  readers?: string[];
  /** The addresses that it calls to act. */
  calls?: string[];
  /** It refreshes open screens and is no news, so it arrives already read. */
  quiet?: boolean;
}

export function nameIn(envelope: StoredEnvelope, user: User): string {
  return user.fullName || (participantOf(envelope, user)?.name ?? user.email);
}

/** Writes to the audit trail, feeds and webhooks. Call it once in a transaction: it locks feeds. */
export async function recordEvents(change: Change, events: NewEvent[]): Promise<void> {
  const { transaction, envelope, caller, now } = change;
  // A draft can be deleted and events cannot, so the audit trail starts at sending.
  if (envelope.status === 'draft') return;
  const invited = envelope.participants.filter(({ status }) => status !== 'pending');
  const entries: NewFeedEntry[] = [];

  for (const { type, details = {}, byService, readers, calls = [], quiet } of events) {
    const actor = byService ? undefined : caller;
    if (actor) await limitFollowUps(change, type);
    const event = {
      id: randomUUID(),
      type,
      actorName: actor ? nameIn(envelope, actor) : null,
      actorEmail: actor?.email ?? null,
    };
    const { sequence } = await transaction
      .insertInto('events')
      .values({
        ...event,
        envelopeId: envelope.id,
        actorId: actor?.id,
        details: JSON.stringify(details),
        createdAt: now,
      })
      .returning('sequence')
      .executeTakeFirstOrThrow();
    await queueWebhooks(change, { ...event, details });
    for (const email of readers ?? addressesOf(envelope, invited)) {
      const unread = Number(!quiet && email !== caller?.email);
      entries.push({
        email,
        eventSequence: sequence,
        yourTurn: Number(calls.includes(email)),
        unread,
      });
    }
  }
  await appendToFeeds(change, entries);
}
