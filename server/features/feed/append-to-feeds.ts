import type { Change } from '@server/store/envelopes/access';
import type { Database } from '@server/platform/database/database';
import type { FeatureTables } from '@server/schema/tables';

export type NewFeedEntry = Omit<FeatureTables['feedEntries'], 'position'>;

export const topicOfFeed = (email: string): string => `feed:${email}`;

/**
 * Holds these feeds until the commit, making room in them for `entries`. A transaction takes all
 * that it needs at once and in this order, so none can deadlock.
 */
export function lockFeeds(
  transaction: Database,
  emails: string[],
  entries: NewFeedEntry[] = [],
): Promise<FeatureTables['feeds'][]> {
  const additions = [...new Set(emails)].sort().map(email => {
    const own = entries.filter(entry => entry.email === email);
    const unreadCount = own.filter(entry => entry.unread).length;
    return { email, readPosition: 0, lastPosition: own.length, unreadCount };
  });
  return transaction
    .insertInto('feeds')
    .values(additions)
    .onConflict(conflict =>
      conflict.column('email').doUpdateSet(row => ({
        lastPosition: row('feeds.lastPosition', '+', row.ref('excluded.lastPosition')),
        unreadCount: row('feeds.unreadCount', '+', row.ref('excluded.unreadCount')),
      })),
    )
    .returningAll()
    .execute();
}

/**
 * Positions come from each reader's own locked counter. So they become visible in order, and a
 * cursor never passes over an entry that commits late.
 */
export async function appendToFeeds(
  { services, transaction }: Change,
  entries: NewFeedEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  const feeds = await lockFeeds(
    transaction,
    entries.map(entry => entry.email),
    entries,
  );
  const placed = feeds.flatMap(({ email, lastPosition }) =>
    entries
      .filter(entry => entry.email === email)
      .reverse()
      .map((entry, back) => ({ ...entry, position: lastPosition - back })),
  );
  await transaction.insertInto('feedEntries').values(placed).execute();
  await services.wakeups.publish(
    transaction,
    feeds.map(({ email }) => topicOfFeed(email)),
  );
}
