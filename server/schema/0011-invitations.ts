import { sql, type Kysely } from 'kysely';
import { randomBytes } from 'node:crypto';
import { createIndex } from './columns';

export async function addInvitations(database: Kysely<unknown>): Promise<void> {
  await database.schema.alterTable('participants').addColumn('invitationToken', 'text').execute();
  const { rows } = await sql<{ id: string }>`select id from participants`.execute(database);
  for (const { id } of rows) {
    const token = randomBytes(16).toString('hex');
    await sql`update participants set invitation_token = ${token} where id = ${id}`.execute(
      database,
    );
  }
  await createIndex(database, 'participants', 'invitationToken');
}
