import { readDataSettings } from '@server/platform/settings/read-settings';
import { onCluster, placeData } from '@test/support/cluster-data';
import {
  approve,
  createDraft,
  download,
  reviewer,
  sendEnvelope,
  sha256,
  sign,
  signatory,
  whenSealed,
} from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { eventually, folderForTest } from '@test/support/platform';
import { AwsClient } from 'aws4fetch';
import Sqlite from 'better-sqlite3';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { connectionOptions } from '@server/platform/database/postgres';
import { siteForTest } from '../support/site-for-test';

const refusal = (why: string) => ({ code: 1, stdout: '', stderr: expect.stringContaining(why) });
const SUCCESS = { code: 0, stdout: expect.stringContaining('Copied'), stderr: '' };

/** An empty database and bucket, and the settings that name them. */
async function newTarget() {
  const { database, storage } = await placeData(
    readDataSettings({ LACRE_DATA_DIR: folderForTest() }),
  );
  const client = new pg.Client(connectionOptions(database.url));
  await client.connect();
  onTestFinished(() => client.end());
  return {
    storage,
    query: async (text: string) => (await client.query(text)).rows,
    env: {
      LACRE_DATABASE_URL: database.url,
      LACRE_STORAGE_URL: storage.url,
      LACRE_STORAGE_ACCESS_KEY: storage.accessKeyId,
      LACRE_STORAGE_SECRET_KEY: storage.secretAccessKey,
    },
  };
}

async function stoppedSiteWithDraft() {
  const site = await siteForTest();
  const server = await site.serve();
  const draft = await createDraft(await signIn(site));
  await server.stop();
  return { site, draft };
}

function inSqlite(site, use) {
  const database = new Sqlite(path.join(site.dataDir, 'lacre.sqlite'));
  try {
    return use(database);
  } finally {
    database.close();
  }
}

function hashesIn(folder: string) {
  const files = readdirSync(folder, { recursive: true }).map(name => path.join(folder, name));
  return files
    .filter(file => statSync(file).isFile())
    .map(file => [file, sha256(readFileSync(file))]);
}

const guardsOf = target =>
  target.query(`select pg_get_triggerdef(oid) as guard, tgenabled::text as state
      from pg_trigger where not tgisinternal
    union all select conname || pg_get_constraintdef(oid), convalidated::text
      from pg_constraint where contype = 'f'
    union all select pg_get_indexdef(indexrelid), indisvalid::text from pg_index
      where not indisunique
    order by guard`);

describe.runIf(onCluster)('lacre move', () => {
  it('copies every row and file, and the install carries on from them', async () => {
    const [target, site] = [await newTarget(), await siteForTest()];
    const server = await site.serve();
    const [first, second] = [await signIn(site, 'xochilt'), await signIn(site, 'fernando')];
    const sent = await sendEnvelope(first, { participants: [reviewer(second), signatory(first)] });
    await approve(second, sent);
    const [{ id }] = (await whenSealed(first, await sign(first, sent))).documents;
    const evidence = await download(second, id, 'evidence');
    const half = await sendEnvelope(first, { participants: [signatory(first), signatory(second)] });
    const comment = (body: string) =>
      second.api('postComment', { id: half.documents[0].id, body: { page: 1, body } });
    await comment(`Cláusula 4: 'ñ' \\ $1 😀`);
    await sign(first, half);
    await server.stop('SIGTERM');
    const before = hashesIn(site.dataDir);

    expect(await site.lacre(['move'], target.env)).toEqual(SUCCESS);

    expect(hashesIn(site.dataDir)).toEqual(before);
    const read = (query: string) => inSqlite(site, database => database.prepare(query).all());
    for (const { name } of read(
      `select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`,
    )) {
      const everyRow = `select * from ${name}`;
      expect(new Set(await target.query(everyRow)), name).toEqual(new Set(read(everyRow)));
    }

    for (const name of ['lacre.sqlite', 'files']) {
      rmSync(path.join(site.dataDir, name), { recursive: true });
    }
    expect(await site.lacre(['audit'], target.env)).toMatchObject({
      code: 0,
      stdout: 'envelopes: 2, documents: 2, signatures: 3, problems: 0\n',
    });
    await site.serve(target.env);
    expect(evidence.equals(await download(second, id, 'evidence'))).toBe(true);
    await comment('De acuerdo');
    await whenSealed(second, await sign(second, half));
    expect((await site.lacre(['audit'], target.env)).stdout).toContain(
      'signatures: 4, problems: 0',
    );
  });

  it('leaves the guards of a new install, and reuses no number', async () => {
    const [target, fresh] = [await newTarget(), await newTarget()];
    const { site } = await stoppedSiteWithDraft();
    inSqlite(site, database =>
      database.exec(`update sqlite_sequence set seq = 7000 where name = 'jobs';
        with recursive counted(n) as (values (1) union all select n + 1 from counted where n < 1001)
        insert into rate_limits select 'many:' || n, n, '2999' from counted`),
    );
    await site.lacre(['doctor'], fresh.env);

    expect(await site.lacre(['move'], target.env)).toEqual(SUCCESS);

    expect(await guardsOf(target)).toEqual(await guardsOf(fresh));
    await expect(target.query('truncate events')).rejects.toThrow('Signed records cannot');
    expect(await target.query(`select nextval('jobs_id_seq')`)).toEqual([{ nextval: 7001 }]);
    expect(await target.query(`select from rate_limits where key like 'many:%'`)).toHaveLength(
      1001,
    );
  });

  it('refuses a running server, a target that has been served, and a second move', async () => {
    const [target, served, site] = [await newTarget(), await newTarget(), await siteForTest()];
    expect(await site.lacre(['move'], target.env)).toEqual(refusal('nothing to move'));
    await (await site.serve(served.env)).stop();
    const server = await site.serve();

    expect(await site.lacre(['move'], target.env)).toEqual(refusal('Stop the server'));
    await server.stop();
    expect(await site.lacre(['move'])).toEqual(refusal('Set LACRE_DATABASE_URL'));
    expect(await site.lacre(['move'], served.env)).toEqual(refusal('database is in use'));
    expect(await site.lacre(['move'], target.env)).toEqual(SUCCESS);
    expect(await site.lacre(['move'], target.env)).toEqual(refusal('If an earlier move finished'));
  });

  it('keeps servers off the source meanwhile, and can be run again when cut off', async () => {
    const target = await newTarget();
    const { site } = await stoppedSiteWithDraft();
    await site.lacre(['doctor'], target.env);
    const guards = await guardsOf(target);
    // This holds the move at one of its last tables, with the guards lifted.
    await target.query(`alter table users add constraint slow check (pg_sleep(200)::text = '')`);
    const sleeping = `from pg_stat_activity
      where wait_event = 'PgSleep' and datname = current_database()`;

    const cutOff = site.lacre(['move'], target.env);
    await eventually(async () => expect(await target.query(`select ${sleeping}`)).toHaveLength(1));
    await expect(site.serve()).rejects.toThrow('database is locked');
    await target.query(`select pg_terminate_backend(pid) ${sleeping}`);

    expect(await cutOff).toMatchObject({ code: 1, stdout: '' });
    expect(await target.query('select from envelopes')).toEqual([]);
    expect(await guardsOf(target)).toEqual(guards);
    await target.query('alter table users drop constraint slow');
    expect(await site.lacre(['move'], target.env)).toEqual(SUCCESS);
    expect(await site.lacre(['audit'], target.env)).toMatchObject({
      code: 0,
      stdout: expect.stringContaining('envelopes: 1, documents: 1'),
    });
  });

  it('copies no row if the bucket holds another file under a key', async () => {
    const target = await newTarget();
    const { site, draft } = await stoppedSiteWithDraft();
    await new AwsClient({ ...target.storage, service: 's3' }).fetch(
      target.storage.url + draft.documents[0].storageKey,
      { method: 'PUT', body: 'something else' },
    );
    expect(await site.lacre(['move'], target.env)).toEqual(refusal('a different file'));
    expect(await target.query('select from envelopes')).toEqual([]);
  });

  it('moves what release 1.0.0 stored without migrating it, and needs no superuser', async () => {
    const [target, site] = [await newTarget(), await siteForTest()];
    const dataDir = folderForTest();
    const archive = path.join(import.meta.dirname, 'release-1.0.0/sqlite.tar.gz');
    execFileSync('tar', ['-xzf', archive, '-C', dataDir]);
    const before = hashesIn(dataDir);
    const url = new URL(target.env.LACRE_DATABASE_URL);
    const owner = (url.username = url.pathname.slice(1));
    await target.query(`create role ${owner} login; alter database ${owner} owner to ${owner}`);
    const env = { ...target.env, LACRE_DATA_DIR: dataDir, LACRE_DATABASE_URL: url.href };

    expect(await site.lacre(['move'], env)).toEqual(SUCCESS);

    expect(hashesIn(dataDir)).toEqual(before);
    const { stdout } = await site.lacre(['audit'], { LACRE_DATA_DIR: dataDir });
    expect(await site.lacre(['audit'], env)).toMatchObject({ code: 0, stdout });
  });
});
