import { isPostgres, refuse } from '@server/platform/database/dialect';
import { sql, type Kysely } from 'kysely';

const STATUS = '(select status from envelopes where id = old.envelope_id)';

export async function allowCorrections(database: Kysely<unknown>): Promise<void> {
  // PostgreSQL replaces a trigger of the same name.
  if (!isPostgres(database)) await sql`drop trigger participants_guard_delete`.execute(database);
  await refuse(database, {
    name: 'participants_guard_delete',
    table: 'participants',
    on: 'delete',
    when: `${STATUS} <> 'draft' and not (old.role = 'observer' and ${STATUS} = 'in_progress')`,
  });

  await refuse(database, {
    name: 'participants_guard_statement',
    table: 'participants',
    on: 'update',
    when: `(new.expected_tax_id is distinct from old.expected_tax_id
        or new.method is distinct from old.method
        or new.represented_tax_id is distinct from old.represented_tax_id)
      and exists (select 1 from participants signer where signer.envelope_id = old.envelope_id
        and signer.role = 'signatory' and signer.status = 'done')`,
  });

  await database.schema.alterTable('envelopes').addColumn('replacedById', 'text').execute();
  await refuse(database, {
    name: 'envelopes_guard_replacement',
    table: 'envelopes',
    on: 'update',
    when: `new.replaced_by_id is distinct from old.replaced_by_id
      and (old.replaced_by_id is not null or old.status <> 'voided')`,
  });
}
