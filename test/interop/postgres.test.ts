import { lockName } from '@server/platform/database/lock-name';
import { createLog } from '@server/platform/log';
import { listenToPostgres, notifyPostgres } from '@server/platform/wakeups/postgres-channel';
import { siteForTest } from '@test/operations/support/site-for-test';
import { sendEnvelope, sign, signatory, whenSealed } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { connectTo, eventually } from '@test/support/platform';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startPostgres } from '../../scripts/cluster/postgres';
import { behindPgBouncer } from './support/pgbouncer';
import { tls } from './support/programs';
import { asRemote, diagnosis, tryTls, VERIFIED, WITH_CA, WITHOUT_CA } from './support/remote';

async function postgresForTest(files?: typeof tls) {
  const postgres = await startPostgres(files);
  onTestFinished(postgres.stop);
  return postgres.url;
}

describe('PostgreSQL on another machine', () => {
  it('has its certificate verified, also against a CA that the URL names', async () => {
    const [site, url] = [await siteForTest(), await postgresForTest(tls)];
    expect(await tryTls(site, 'database', 'LACRE_DATABASE_URL', url)).toEqual(VERIFIED);
    const LACRE_DATABASE_URL = `${asRemote(url)}?sslrootcert=${tls.ca}`;
    expect(await diagnosis(site, 'database', { ...WITHOUT_CA, LACRE_DATABASE_URL })).toMatch(/^ok/);
  });

  it('is refused without TLS, unless the URL says so', async () => {
    const [site, url] = [await siteForTest(), asRemote(await postgresForTest())];
    const ask = (query: string) =>
      diagnosis(site, 'database', { ...WITH_CA, LACRE_DATABASE_URL: url + query });
    expect(await ask('')).toMatch(/^FAIL.*does not support SSL/);
    expect(await ask('?sslmode=disable')).toMatch(/^ok/);
  });
});

describe('PgBouncer in session mode', () => {
  async function connectThroughPooler() {
    const url = `${await behindPgBouncer(await postgresForTest())}?sslmode=verify-full`;
    const { database } = await connectTo({ database: { kind: 'postgres', url } });
    return { url, database };
  }

  it('carries an envelope from the first migration to a clean audit', async () => {
    const url = await behindPgBouncer(await postgresForTest());
    const site = await siteForTest();
    const env = { ...WITH_CA, LACRE_DATABASE_URL: asRemote(url) };
    await site.serve(env);
    const signer = await signIn(site);
    const envelope = await sendEnvelope(signer, { participants: [signatory(signer)] });
    await whenSealed(signer, await sign(signer, envelope));
    expect((await site.lacre(['audit'], env)).stdout).toContain('signatures: 1, problems: 0');
  });

  it('passes notifications on', async () => {
    const { url, database } = await connectThroughPooler();
    const heard: string[] = [];
    const listener = { onTopic: topic => heard.push(topic), onReconnect() {} };
    onTestFinished(await listenToPostgres(url, { ...listener, log: createLog('silent') }));
    await database.transaction().execute(transaction => notifyPostgres(transaction, ['a', 'b']));
    await eventually(() => expect(heard).toEqual(['a', 'b']));
  });

  it('makes transactions take turns at a lock, which an abandoned one would lose', async () => {
    const { database } = await connectThroughPooler();
    const first = await database.startTransaction().execute();
    await lockName(first, 'turn');
    const second = database.transaction().execute(transaction => lockName(transaction, 'turn'));
    await eventually(async () => {
      const { rows } = await sql`select locktype from pg_locks where not granted`.execute(database);
      expect(rows).toEqual([{ locktype: 'advisory' }]);
    });
    const { rows } = await sql`show idle_in_transaction_session_timeout`.execute(first);
    expect((await sql`show jit`.execute(first)).rows).toEqual([{ jit: 'off' }]);
    await first.commit().execute();
    await second;
    expect(rows).toEqual([{ idleInTransactionSessionTimeout: '1min' }]);
  });
});
