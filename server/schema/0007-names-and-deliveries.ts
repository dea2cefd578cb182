import { refuse } from '@server/platform/database/dialect';
import { sql, type Kysely } from 'kysely';

const NEW_COLUMNS = [
  ['envelopes', 'senderName', 'text'],
  ['envelopes', 'sealingFailedAt', 'text'],
  ['participants', 'userId', 'text'],
  ['participants', 'mailOccasion', 'text'],
  ['participants', 'mailStatus', 'text'],
  ['webhooks', 'lastAttemptFailure', 'text'],
  ['webhooks', 'lastAttemptStatus', 'integer'],
] as const;

/** The `sent` event has always held the name that the creator had then. */
async function fillSenderNames(database: Kysely<unknown>): Promise<void> {
  await sql`update envelopes set sender_name = (
      select min(actor_name) from events where envelope_id = envelopes.id and type = 'sent'
    ) where status <> 'draft'`.execute(database);
  await refuse(database, {
    name: 'envelopes_guard_sender',
    table: 'envelopes',
    on: 'update',
    when: `old.status <> 'draft' and new.sender_name is distinct from old.sender_name`,
  });
}

async function fillAccounts(database: Kysely<unknown>): Promise<void> {
  await sql`update participants
    set user_id = (select id from users where users.email = participants.email)
    where viewed_at is not null or acted_at is not null`.execute(database);
}

/** Mail that is still queued is waiting. Any other invitation went out, or was noted as failed. */
async function fillMailStatuses(database: Kysely<unknown>): Promise<void> {
  await sql`update participants set mail_occasion = 'invitation',
      mail_status = case when mail_undelivered = 1 then 'failed' else 'sent' end
    where status <> 'pending'`.execute(database);

  const queued = await sql<{ payload: string }>`select payload from jobs
    where kind = 'send-envelope-mail' order by id`.execute(database);
  for (const { payload } of queued.rows) {
    const { occasion, envelopeId, to } = JSON.parse(payload) as Record<string, string>;
    await sql`update participants set mail_occasion = ${occasion}, mail_status = 'waiting'
      where envelope_id = ${envelopeId} and email = ${to}`.execute(database);
  }
}

export async function addNamesAndDeliveries(database: Kysely<unknown>): Promise<void> {
  for (const [table, name, type] of NEW_COLUMNS) {
    await database.schema.alterTable(table).addColumn(name, type).execute();
  }
  await fillSenderNames(database);
  await fillAccounts(database);
  await fillMailStatuses(database);
}
