import { bytesType } from '@server/platform/database/dialect';
import type { Kysely } from 'kysely';
import { idColumn, required } from './columns';

export async function createPurchaseTables(database: Kysely<unknown>): Promise<void> {
  await database.schema
    .createTable('purchases')
    .$call(idColumn)
    .$call(required(bytesType(database), 'response'))
    .execute();
}
