import { audit } from '@server/operations/audit';
import { auditUsage } from '@server/operations/audit-usage';
import { readSettings } from '@server/platform/settings/read-settings';
import { HOUR_MS } from '@server/platform/time';
import { startServer } from '@server/start-server';
import { onCluster, placeData } from '@test/support/cluster-data';
import { download, sha256, sign, whenSealed } from '@test/support/envelopes';
import { clientOf } from '@test/support/client';
import { signIn } from '@test/support/people';
import { folderForTest } from '@test/support/platform';
import { startTestSandbox } from '@test/support/sandbox';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { verifyOnline } from '../support/verify-online';

/** A sandbox's data folder as a release left it, with what that release last answered. */
async function openReleasedInstall(version: string, onPostgres = false) {
  const dataDir = folderForTest();
  const archive = `release-${version}/${onPostgres ? 'postgres' : 'sqlite'}.tar.gz`;
  execFileSync('tar', ['-xzf', path.join(import.meta.dirname, archive), '-C', dataDir]);
  const read = name => readFileSync(path.join(dataDir, name), 'utf8');
  const env = {};
  if (onPostgres) {
    env.LACRE_DATABASE_URL = (await placeData({ dataDir })).database.url;
    const client = new pg.Client(env.LACRE_DATABASE_URL);
    await client.connect();
    await client.query(read('dump.sql'));
    await client.end();
  }
  const released = JSON.parse(read('replies.json'));
  const sandbox = await startTestSandbox({ dataDir, now: released.at, env, start: startServer });
  onTestFinished(() => sandbox.close());
  return { sandbox, released };
}

const usageProblemsIn = ({ env }) => Readable.from(auditUsage(readSettings(env))).toArray();

it('opens what release 1.0.0 stored, and finishes its half-signed envelope', async () => {
  const { sandbox, released } = await openReleasedInstall('1.0.0', onCluster);
  const creator = clientOf(sandbox, released.apiToken);

  const { items } = await creator.api('listEnvelopes');
  expect(items).toMatchObject(
    released.envelopes.map(envelope => ({
      ...envelope,
      // The creator took another name after these replies.
      ...(envelope.status === 'draft' && { ownerName: expect.any(String) }),
      // That release did not count them, so it is not known that there are none.
      documents: envelope.documents.map(document => ({ ...document, earlierSignatureCount: null })),
      participants: envelope.participants.map(({ userId, ...person }) => ({
        ...person,
        ...(person.actedAt && { userId }),
      })),
    })),
  );
  const found = await creator.api('listEnvelopes', {
    query: { q: 'Ñabarro, fernando@example.com' },
  });
  expect(found.items.map(({ status }) => status).sort()).toEqual(['draft', 'in_progress']);
  expect((await creator.api('listContacts', { query: { q: 'Casas, Xochilt' } })).items).toEqual([
    { name: 'Xochilt Casas Chavez', email: 'xochilt@example.com', taxId: 'CACX7605101P8' },
  ]);
  const feed = await clientOf(sandbox, released.sessionOfFirst).api('listEvents');
  expect(feed).toMatchObject(released.feedOfFirst);

  // The mail server was down when the second signatory's turn came.
  const halfSigned = items.find(({ status }) => status === 'in_progress');
  const { email, invitationUrl } = halfSigned.participants[1];
  await sandbox.advance(HOUR_MS);
  expect(await sandbox.mailTo(email)).toMatchObject([
    { text: expect.stringContaining(invitationUrl) },
  ]);
  await sign(await signIn(sandbox, 'fernando', { email }), halfSigned);

  const verdicts = [];
  for (const envelope of items.filter(({ status }) => status !== 'draft')) {
    for (const { id } of (await whenSealed(creator, envelope)).documents) {
      for (const copy of ['signed', 'evidence']) {
        verdicts.push((await verifyOnline(sandbox, await download(creator, id, copy))).verdict);
      }
    }
  }
  expect(verdicts).toEqual(Array(6).fill('valid'));

  const problems = [];
  for await (const audited of audit(readSettings(sandbox.env))) problems.push(audited.problems);
  expect(problems).toEqual([[], [], []]);
  expect(await usageProblemsIn(sandbox)).toEqual([]);
});

it('serves the ZIP that release 2.0.0 stored as it is, and finishes the seal that it began', async () => {
  const { sandbox, released } = await openReleasedInstall('2.0.0');
  const creator = clientOf(sandbox, released.apiToken);
  const stored = await download(creator, released.sealed.documents[0].id, 'evidence');
  expect(sha256(stored)).toBe(released.evidenceSha256);
  expect((await creator.api('exportArchive')).includes(stored)).toBe(true);

  // Its seal had been bought when the record's provider went down.
  await sandbox.advance(HOUR_MS);
  const [{ id }] = (await whenSealed(creator, released.heldUp)).documents;
  const made = await download(creator, id, 'evidence');
  expect((await verifyOnline(sandbox, made)).verdict).toBe('valid');

  const problems = [];
  for await (const audited of audit(readSettings(sandbox.env))) problems.push(audited.problems);
  expect(problems).toEqual([[], []]);

  // That release had stored 2 envelopes, 5 time stamps and 3 records, with the seal's still to buy.
  const usage = await creator.api('getOwnUsage', { query: { month: '2027-01' } });
  expect(usage).toMatchObject({ envelopes: 2, timestamps: 6, records: 4, pendingRecords: 0 });
  expect(await usageProblemsIn(sandbox)).toEqual([]);
});
