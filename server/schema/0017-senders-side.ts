import { refuse } from '@server/platform/database/dialect';
import { sql, type Kysely } from 'kysely';
import { createIndex } from './columns';

const NEW_COLUMNS = [
  ['envelopes', 'teamId', 'text'],
  ['envelopes', 'assigneeId', 'text'],
  ['envelopes', 'senderEmail', 'text'],
  ['envelopes', 'senderTeamName', 'text'],
  ['envelopes', 'senderLogoId', 'text'],
  ['envelopes', 'voidedByName', 'text'],
  ['inboxEntries', 'teamId', 'text'],
  ['events', 'bySenderSide', 'integer'],
  ['comments', 'bySenderSide', 'integer'],
  ['users', 'closedAt', 'text'],
] as const;

export async function addSendersSide(database: Kysely<unknown>): Promise<void> {
  for (const [table, name, type] of NEW_COLUMNS) {
    await database.schema.alterTable(table).addColumn(name, type).execute();
  }
  await database.schema
    .alterTable('participants')
    .addColumn('accountClosed', 'integer', column => column.notNull().defaultTo(0))
    .execute();
  await sql`update envelopes set assignee_id = owner_id,
    sender_email = (select email from users where id = owner_id and status <> 'draft'),
    voided_by_name = case when void_cause = 'creator' then sender_name end`.execute(database);
  await createIndex(database, 'envelopes', 'teamId', 'sentAt');
  await createIndex(database, 'envelopes', 'assigneeId', 'teamId');

  await refuse(database, {
    name: 'envelopes_guard_team',
    table: 'envelopes',
    on: 'update',
    when: `old.status <> 'draft' and (new.sender_email is distinct from old.sender_email
      or new.sender_team_name is distinct from old.sender_team_name
      or new.sender_logo_id is distinct from old.sender_logo_id
      or (old.status <> 'in_progress' and new.voided_by_name is distinct from old.voided_by_name)
      or (old.team_id is not null and new.team_id is distinct from old.team_id))`,
  });
}
