import { participantsInTurn } from '@core/rules/turn';
import { compiledInsert, compiledOnce } from '@server/platform/database/compiled-once';
import type { Database } from '@server/platform/database/database';
import type { Tables } from '@server/platform/database/platform-tables';
import { addressesOf, readersOf } from '@server/store/envelopes/people';
import type { SelectQueryBuilder } from 'kysely';
import type { RecordedEvent } from './audit-trail';
import { calledToAct, hasHappened, isSendersOwn, type Outcome } from './outcome';

/** Whose feeds show an event. Someone who has not been invited yet hears only of a void. */
function audienceOf(event: RecordedEvent, outcome: Outcome): string[] {
  const { after } = outcome;
  if (isSendersOwn({ type: event.type })) return addressesOf(after, []);
  switch (event.type) {
    case 'reminded':
      return addressesOf(after, participantsInTurn(after));
    case 'rejected':
      return addressesOf(after);
    case 'voided':
      // A rejection is two events in the audit trail, and one piece of news.
      return hasHappened(outcome, 'rejected') ? [] : addressesOf(after);
    default:
      return addressesOf(
        after,
        after.participants.filter(({ status }) => status !== 'pending'),
      );
  }
}

const advanceFeeds = compiledOnce((database, audience: string[], alreadyKnow: string[]) =>
  database
    .updateTable('feeds')
    .set(row => ({
      lastPosition: row('lastPosition', '+', 1),
      unreadCount: row
        .case()
        .when(row.or(alreadyKnow.map(email => row('email', '=', email))))
        .then(row.ref('unreadCount'))
        .else(row('unreadCount', '+', 1))
        .end(),
    }))
    .where('email', 'in', audience)
    .returning(['email', 'lastPosition as position']),
);

const insertEntries = compiledInsert('feedEntries');

async function appendEvent(
  event: RecordedEvent,
  outcome: Outcome,
  spared: string[],
): Promise<void> {
  const { transaction, caller } = outcome;
  const audience = audienceOf(event, outcome).filter(email => !spared.includes(email));
  if (audience.length === 0) return;
  const called = calledToAct(outcome).map(({ email }) => email);
  // It is no news to whoever caused it. Nor is sealing, which comes right after completion.
  const alreadyKnow = audience.filter(email => event.type === 'sealed' || email === caller?.email);

  const feeds = await advanceFeeds(transaction, audience, alreadyKnow);
  await insertEntries(
    transaction,
    feeds.map(({ email, position }) => ({
      email,
      position,
      eventSequence: event.sequence,
      yourTurn: Number(called.includes(email)),
      unread: Number(!alreadyKnow.includes(email)),
    })),
  );
}

/** Takes events out of a feed, which the transaction must hold. */
export async function withdrawEvents(
  transaction: Database,
  email: string,
  events: SelectQueryBuilder<Tables, 'events', { sequence: number }>,
): Promise<void> {
  const removed = await transaction
    .deleteFrom('feedEntries')
    .where('email', '=', email)
    .where('eventSequence', 'in', events)
    .returning('unread')
    .execute();
  const unread = removed.filter(entry => entry.unread).length;
  await transaction
    .updateTable('feeds')
    .set(feed => ({ unreadCount: feed('unreadCount', '-', unread) }))
    .where('email', '=', email)
    .execute();
}

/** The notices that people read. Signalling the change has made, locked and woken these feeds. */
export async function updateFeeds(
  outcome: Outcome,
  events: RecordedEvent[],
  spared: string[],
): Promise<void> {
  const readers = readersOf(outcome.after);
  const gone = readersOf(outcome.before).filter(email => !readers.includes(email));
  const { transaction, after } = outcome;
  for (const email of gone) {
    const own = transaction.selectFrom('events').select('sequence');
    await withdrawEvents(transaction, email, own.where('envelopeId', '=', after.id));
  }
  for (const event of events) await appendEvent(event, outcome, spared);
}
