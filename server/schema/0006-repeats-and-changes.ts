import { bytesType } from '@server/platform/database/dialect';
import type { Kysely } from 'kysely';
import { createIndex, idColumn, optional, required } from './columns';

export async function addRepeatsAndChanges(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema
    .createTable('idempotentReplies')
    .$call(idColumn)
    .$call(required('text', 'expiresAt'))
    .$call(required(bytesType(database), 'ciphertext'))
    .execute();
  await createIndex(database, 'idempotentReplies', 'expiresAt');

  await schema
    .createTable('changeSignals')
    .$call(required('text', 'email', 'subject', 'envelopeId'))
    .$call(required('bigint', 'position'))
    .$call(optional('integer', 'revision'))
    .addPrimaryKeyConstraint('changeSignalsKey', ['email', 'subject', 'envelopeId'])
    .execute();
  await createIndex(database, 'changeSignals', 'email', 'position');

  await schema
    .alterTable('feeds')
    .addColumn('lastChange', 'bigint', column => column.notNull().defaultTo(0))
    .execute();
  await schema
    .alterTable('envelopes')
    .addColumn('revision', 'integer', column => column.notNull().defaultTo(1))
    .execute();
}
