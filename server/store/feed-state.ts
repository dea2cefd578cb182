import type { Database } from '@server/platform/database/database';
import type { FeedRow } from '@server/schema/activity-rows';

export type FeedState = Omit<FeedRow, 'readPosition'>;

export async function readFeedState(database: Database, email: string): Promise<FeedState> {
  const state = await database
    .selectFrom('feeds')
    .select(['email', 'lastPosition', 'unreadCount', 'lastChange'])
    .where('email', '=', email)
    .executeTakeFirst();
  return state ?? { email, lastPosition: 0, unreadCount: 0, lastChange: 0 };
}
