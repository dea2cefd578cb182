import { refuse } from '@server/platform/database/dialect';
import type { Kysely } from 'kysely';
import { createIndex, idColumn, optional, reference, required } from './columns';

async function createBulkSendTables(database: Kysely<unknown>): Promise<void> {
  await database.schema
    .createTable('bulkSends')
    .$call(idColumn)
    .$call(reference('ownerId', 'users.id'))
    .$call(required('text', 'templateId', 'templateName', 'fileName', 'status'))
    .$call(required('text', 'contentJson', 'createdAt', 'updatedAt'))
    .$call(required('integer', 'rowCount', 'sentCount', 'skippedCount', 'step'))
    .$call(required('integer', 'skipRepeated', 'sendMail'))
    .$call(optional('integer', 'refusedRow'))
    .$call(optional('text', 'teamId', 'findingsJson', 'haltReason', 'resumesAt', 'startedAt'))
    .execute();
  await createIndex(database, 'bulkSends', 'ownerId', 'createdAt');
  await createIndex(database, 'bulkSends', 'teamId', 'createdAt');
  await createIndex(database, 'bulkSends', 'status', 'updatedAt');

  await database.schema
    .createTable('unsentRows')
    .$call(reference('bulkSendId', 'bulkSends.id'))
    .$call(required('integer', 'rowNumber'))
    .$call(required('text', 'entryJson', 'entrySha256'))
    .addPrimaryKeyConstraint('unsentRowsNumber', ['bulkSendId', 'rowNumber'])
    .execute();
}

export async function createTemplateTables(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema
    .createTable('templates')
    .$call(idColumn)
    .$call(reference('ownerId', 'users.id'))
    .$call(required('text', 'name', 'contentJson', 'createdAt', 'updatedAt'))
    .$call(required('integer', 'revision'))
    .$call(optional('text', 'teamId'))
    .execute();
  await createIndex(database, 'templates', 'ownerId');
  await createIndex(database, 'templates', 'teamId');

  await schema
    .createTable('templateFiles')
    .$call(required('text', 'holderId', 'storageKey', 'sha256'))
    .addPrimaryKeyConstraint('templateFilesHolder', ['holderId', 'storageKey'])
    .execute();
  await createIndex(database, 'templateFiles', 'storageKey');

  await createBulkSendTables(database);
  for (const name of ['templateId', 'entrySha256']) {
    await schema.alterTable('envelopes').addColumn(name, 'text').execute();
  }
  await createIndex(database, 'envelopes', 'entrySha256');
  await refuse(database, {
    name: 'envelopes_guard_origin',
    table: 'envelopes',
    on: 'update',
    when: `old.status <> 'draft'
      and (new.external_id, new.send_mail, new.template_id, new.entry_sha256)
        is distinct from
        (old.external_id, old.send_mail, old.template_id, old.entry_sha256)`,
  });
}
