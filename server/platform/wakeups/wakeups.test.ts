import { onCluster } from '@test/support/cluster-data';
import { connectTo, eventually, newInstall } from '@test/support/platform';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';

const LONG = { timeoutMs: 600_000 };
const nothing = async () => undefined;

describe('wake-ups', () => {
  it('wakes a reader, on any server, to what the transaction committed', async () => {
    const install = await newInstall();
    const reader = await connectTo(install);
    const writer = onCluster ? await connectTo(install) : reader;
    const read = vi.fn(() =>
      reader.database.selectFrom('rateLimits').select('key').executeTakeFirst(),
    );
    const waiting = reader.wakeups.waitFor('news', read, LONG);
    await eventually(() => expect(read).toHaveResolved());
    await writer.database.transaction().execute(async transaction => {
      await writer.wakeups.publish(transaction, ['other', 'news']);
      await transaction
        .insertInto('rateLimits')
        .values({ key: 'a', hits: 1, resetsAt: '' })
        .execute();
    });
    expect(await waiting).toEqual({ key: 'a' });
  });

  it('stops waiting when the time is up, the caller leaves or the server stops', async () => {
    const { wakeups } = await connectTo(await newInstall());
    expect(await wakeups.waitFor('news', nothing, { timeoutMs: 5 })).toBeUndefined();
    const signal = AbortSignal.timeout(5);
    expect(await wakeups.waitFor('news', nothing, { ...LONG, signal })).toBeUndefined();
    const waiting = wakeups.waitFor('news', nothing, LONG);
    await wakeups.close();
    expect(await waiting).toBeUndefined();
  });

  it.runIf(onCluster)('listens again after PostgreSQL drops every connection', async () => {
    const { database, wakeups } = await connectTo(await newInstall());
    const listener = vi.fn();
    wakeups.subscribe('news', listener);
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(database);
    await eventually(() => expect(listener).toHaveBeenCalledTimes(1));
    await wakeups.publish(database, ['news']);
    await eventually(() => expect(listener).toHaveBeenCalledTimes(2));
  });
});
