import { sql, type Kysely } from 'kysely';
import { createIndex, reference, required } from './columns';

export async function totalUsageEntries(database: Kysely<unknown>): Promise<void> {
  await database.schema
    .createTable('usageTotals')
    .$call(required('text', 'teamId', 'month', 'senderId', 'anEnvelopeId'))
    .$call(required('integer', 'envelopes', 'timestamps', 'records'))
    .addPrimaryKeyConstraint('usageTotalsKey', ['teamId', 'month', 'senderId'])
    .execute();
  await sql`insert into usage_totals
      (team_id, month, sender_id, an_envelope_id, envelopes, timestamps, records)
    select coalesce(team_id, ''), month, sender_id, min(envelope_id),
      sum(envelopes), sum(timestamps), sum(records)
    from usage_entries group by team_id, month, sender_id`.execute(database);
  await database.schema.dropTable('usageEntries').execute();
}

export async function addTotalsAndClosings(database: Kysely<unknown>): Promise<void> {
  await totalUsageEntries(database);
  // With every column, or PostgreSQL fetches each row that a search passes over.
  await database.schema.dropIndex('contacts_by_book_sentAt').execute();
  await createIndex(database, 'contacts', 'book', 'sentAt', 'searchText', 'email', 'participantId');
  await database.schema
    .createTable('closingSteps')
    .$call(reference('accountId', 'users.id'))
    .$call(required('text', 'envelopeId'))
    .$call(required('integer', 'isAbandoned', 'isFinished'))
    .addPrimaryKeyConstraint('closingStepsKey', ['accountId', 'isFinished', 'envelopeId'])
    .execute();
}
