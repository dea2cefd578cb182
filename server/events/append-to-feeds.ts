import type { Change } from '../envelopes/access';
import type { FeatureTables } from '../schema/tables';

export type NewFeedEntry = Omit<FeatureTables['feedEntries'], 'position'>;

export const topicOfFeed = (email: string): string => `feed:${email}`;

/**
 * Positions come from each reader's own counter, whose row stays locked until the commit. So they
 * become visible in order, and a cursor never passes over an entry that commits late.
 */
export async function appendToFeeds(
  { services, transaction }: Change,
  entries: NewFeedEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  const entriesOf = (email: string): NewFeedEntry[] =>
    entries.filter(entry => entry.email === email);
  // Every transaction takes the locks in this order, so none can deadlock.
  const readers = [...new Set(entries.map(entry => entry.email))].sort();
  const feeds = await transaction
    .insertInto('feeds')
    .values(
      readers.map(email => ({
        email,
        readPosition: 0,
        lastPosition: entriesOf(email).length,
        unreadCount: entriesOf(email).filter(entry => entry.unread).length,
      })),
    )
    .onConflict(conflict =>
      conflict.column('email').doUpdateSet(row => ({
        lastPosition: row('feeds.lastPosition', '+', row.ref('excluded.lastPosition')),
        unreadCount: row('feeds.unreadCount', '+', row.ref('excluded.unreadCount')),
      })),
    )
    .returning(['email', 'lastPosition'])
    .execute();

  const placed = feeds.flatMap(({ email, lastPosition }) =>
    entriesOf(email)
      .reverse()
      .map((entry, back) => ({ ...entry, position: lastPosition - back })),
  );
  await transaction.insertInto('feedEntries').values(placed).execute();
  await services.wakeups.publish(transaction, readers.map(topicOfFeed));
}
