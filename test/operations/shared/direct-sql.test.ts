import { onCluster } from '@test/support/cluster-data';
import { createDraft, sendEnvelope, sign, signatory, whenSealed } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { startTestSandbox } from '@test/support/sandbox';
import { foundTeam } from '@test/support/teams';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { afterAll, describe, expect, it } from 'vitest';

const REFUSED = 'Signed records cannot be changed or deleted';

/** The guarded tables, each with the bookkeeping columns that are no part of the record. */
const FREE_COLUMNS = {
  envelopes: [
    'updated_at',
    'revision',
    'assignee_id',
    'bulk_send_id',
    'sealing_failed_at',
    'search_text',
    'last_reminded_at',
    'next_reminder_at',
    'reminder_every_days',
  ],
  documents: ['comment_count'],
  participants: ['mail_undelivered', 'mail_occasion', 'mail_status', 'viewed_at', 'account_closed'],
  acts: [],
  signatures: [],
  events: [],
  comments: [],
};

const sandbox = await startTestSandbox();
afterAll(sandbox.close);
const { database, settings } = sandbox.server.services;
const signer = await signIn(sandbox);
// A person's own envelope may still move into a team.
const { id: teamId } = await foundTeam(signer);
const envelope = await sendEnvelope(signer, { teamId, participants: [signatory(signer)] });
await signer.api('postComment', { id: envelope.documents[0]!.id, body: { page: 1, body: 'Bien' } });
await whenSealed(signer, await sign(signer, envelope));
await sandbox.server.runDueJobs();
const tables = await database.introspection.getTables();

/** On a connection of its own, with none of the server's set-up. */
async function execute(statement: string) {
  if (settings.database.kind === 'postgres') {
    const client = new pg.Client(settings.database.url);
    await client.connect();
    return client.query(statement).finally(() => client.end());
  }
  const connection = new Sqlite(settings.database.file);
  try {
    connection.exec(`pragma foreign_keys = off; ${statement}`);
  } finally {
    connection.close();
  }
}

describe.each(Object.entries<string[]>(FREE_COLUMNS))('direct SQL on %s', (table, free) => {
  it('changes no column', async () => {
    const { columns } = tables.find(({ name }) => name === table)!;
    for (const { name, isAutoIncrementing } of columns.filter(({ name }) => !free.includes(name))) {
      const value = onCluster && isAutoIncrementing ? 'default' : `'777'`;
      await expect(execute(`update ${table} set "${name}" = ${value}`), name).rejects.toThrow(
        REFUSED,
      );
    }
  });

  it.each([
    `delete from ${table}`,
    ...(onCluster
      ? [
          `truncate ${table} cascade`,
          `set session_replication_role = replica; delete from ${table}`,
        ]
      : [`insert or replace into ${table} select * from ${table}`]),
  ])('cannot %s', async statement => {
    await expect(execute(statement)).rejects.toThrow(REFUSED);
  });
});

describe.skipIf(onCluster)('SQLite’s hidden row id', () => {
  it.each([
    'update or replace documents set rowid = 1 where rowid > 1',
    `insert or replace into envelopes (rowid, id, owner_id, title, ordering, status, created_at, updated_at)
       values (1, 'new', '', '', '', 'draft', '', '')`,
  ])('lets no draft take the place of a signed row (%#)', async statement => {
    await createDraft(signer);
    await expect(execute(statement)).rejects.toThrow(REFUSED);
  });
});
