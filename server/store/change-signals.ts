import type { ChangeSubject, FeedPage } from '@core/schemas/event';
import { compiledOnce } from '@server/platform/database/compiled-once';
import type { Database } from '@server/platform/database/database';
import type { Tables } from '@server/platform/database/platform-tables';
import type { Services } from '@server/platform/services';
import type { FeedRow } from '@server/schema/activity-rows';

const PAGE_SIZE = 200;

export const topicOfFeed = (email: string): string => `feed:${email}`;

interface Signal {
  subject: ChangeSubject;
  envelopeId?: string;
  /** The envelope's revision, or null for someone who can no longer open it. */
  revisionFor?: (email: string) => number | null;
}

const countChange = compiledOnce((database, emails: string[]) => {
  const counters = { lastPosition: 0, readPosition: 0, unreadCount: 0, lastChange: 1 };
  return database
    .insertInto('feeds')
    .values(emails.map(email => ({ email, ...counters })))
    .onConflict(conflict =>
      conflict
        .column('email')
        .doUpdateSet(row => ({ lastChange: row('feeds.lastChange', '+', 1) })),
    )
    .returning(['email', 'lastChange as position']);
});

const saveSignals = compiledOnce((database, signals: Tables['changeSignals'][]) =>
  database
    .insertInto('changeSignals')
    .values(signals)
    .onConflict(conflict =>
      conflict.columns(['email', 'subject', 'envelopeId']).doUpdateSet(row => ({
        position: row.ref('excluded.position'),
        revision: row.ref('excluded.revision'),
      })),
    ),
);

/**
 * Tells these people's open screens that something they can see has changed. It is neither a
 * notice nor a record: each person keeps only the last signal about each thing.
 *
 * It locks their feeds until the commit, always in the same order so that no two transactions
 * deadlock. Positions thus become visible in order, and a cursor never passes a late commit.
 */
export async function signalChange(
  { services, transaction }: { services: Pick<Services, 'wakeups'>; transaction: Database },
  emails: string[],
  { subject, envelopeId = '', revisionFor = () => null }: Signal,
): Promise<void> {
  if (emails.length === 0) return;
  const feeds = await countChange(transaction, [...new Set(emails)].sort());
  await saveSignals(
    transaction,
    feeds.map(feed => ({ ...feed, subject, envelopeId, revision: revisionFor(feed.email) })),
  );
  await services.wakeups.publish(
    transaction,
    feeds.map(({ email }) => topicOfFeed(email)),
  );
}

/** The signals after `since`. Without it there are none, only a cursor to start from. */
export async function readChanges(
  database: Database,
  { email, lastChange }: Pick<FeedRow, 'email' | 'lastChange'>,
  since: string | undefined,
): Promise<Pick<FeedPage, 'changes' | 'changeCursor'>> {
  if (since === undefined || Number(since) >= lastChange) {
    return { changes: [], changeCursor: String(lastChange) };
  }
  const rows = await database
    .selectFrom('changeSignals')
    .select(['subject', 'envelopeId', 'revision', 'position'])
    .where('email', '=', email)
    .where('position', '>', Number(since))
    .where('position', '<=', lastChange)
    .orderBy('position')
    .limit(PAGE_SIZE)
    .execute();
  return {
    changes: rows.map(({ subject, envelopeId, revision }) => ({
      subject,
      envelopeId: envelopeId || null,
      revision,
    })),
    changeCursor: String(rows[PAGE_SIZE - 1]?.position ?? lastChange),
  };
}
