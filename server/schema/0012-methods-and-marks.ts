import { refuse } from '@server/platform/database/dialect';
import { sql, type Kysely } from 'kysely';

export async function addMethodsAndMarks(database: Kysely<unknown>): Promise<void> {
  for (const name of ['method', 'representedTaxId', 'representedName']) {
    await database.schema.alterTable('participants').addColumn(name, 'text').execute();
  }
  await sql`update participants set method = 'efirma' where role = 'signatory'`.execute(database);
  await refuse(database, {
    name: 'participants_guard_method',
    table: 'participants',
    on: 'update',
    when: `(new.method is distinct from old.method
        or new.represented_tax_id is distinct from old.represented_tax_id
        or new.represented_name is distinct from old.represented_name)
      and (old.status in ('done', 'rejected')
        or (select status from envelopes where id = old.envelope_id) in ('completed', 'voided'))`,
  });

  await database.schema
    .alterTable('envelopes')
    .addColumn('marksJson', 'text', column => column.notNull().defaultTo('[]'))
    .execute();
  await refuse(database, {
    name: 'envelopes_guard_marks',
    table: 'envelopes',
    on: 'update',
    when: `old.status <> 'draft' and new.marks_json <> old.marks_json`,
  });
}
