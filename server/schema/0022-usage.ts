import { isPostgres } from '@server/platform/database/dialect';
import { sql, type Kysely, type RawBuilder } from 'kysely';
import { createIndex, optional, reference, required } from './columns';

/** Counts what the envelopes that are already stored have taken, and have yet to take. */
async function countStoredEnvelopes(database: Kysely<unknown>): Promise<void> {
  const monthOf = (column: string): RawBuilder<string> =>
    isPostgres(database)
      ? sql`to_char(${sql.ref(column)}::timestamp - interval '6 hours', 'YYYY-MM')`
      : sql`strftime('%Y-%m', ${sql.ref(column)}, '-6 hours')`;
  const documentCount = sql`(select count(*) from documents where envelope_id = e.id)`;
  const drawn = sql`(p.role = 'reviewer' or p.method = 'autograph')`;

  await sql`insert into usage_entries
      (envelope_id, month, team_id, sender_id, envelopes, timestamps, records)
    select e.id, item.period, e.team_id, e.owner_id, sum(sent), sum(stamps), sum(records)
    from (
      select id, ${monthOf('sent_at')} as period, 1 as sent, 0 as stamps, 0 as records
      from envelopes where status <> 'draft'
      union all
      select e.id, case when p.status = 'done' then ${monthOf('p.acted_at')} else 'pending' end, 0,
        case when ${drawn} then 1 else ${documentCount} + 1 end,
        case when ${drawn} then 1 else ${documentCount} end
      from participants p join envelopes e on e.id = p.envelope_id
      where p.role <> 'observer' and (p.status = 'done' or e.status = 'in_progress')
      union all
      select e.id, case when d.signed_sha256 is null then 'pending'
        else ${monthOf('e.completed_at')} end, 0, 1, 1
      from documents d join envelopes e on e.id = d.envelope_id
      where e.status in ('in_progress', 'completed')
    ) item join envelopes e on e.id = item.id
    group by e.id, item.period, e.team_id, e.owner_id`.execute(database);
}

export async function createUsageEntries(database: Kysely<unknown>): Promise<void> {
  await database.schema
    .createTable('usageEntries')
    .$call(reference('envelopeId', 'envelopes.id'))
    .$call(required('text', 'month', 'senderId'))
    .$call(optional('text', 'teamId'))
    .$call(required('integer', 'envelopes', 'timestamps', 'records'))
    .addPrimaryKeyConstraint('usageEntriesKey', ['envelopeId', 'month'])
    .execute();
  await countStoredEnvelopes(database);
  // With the records, so that a budget is summed from the index alone.
  await createIndex(database, 'usageEntries', 'teamId', 'month', 'records');
  await createIndex(database, 'usageEntries', 'senderId', 'teamId', 'month');
}
