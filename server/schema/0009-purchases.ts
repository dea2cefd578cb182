import { bytesType } from '@server/platform/database/dialect';
import type { Kysely } from 'kysely';
import { required } from './columns';

export async function createPurchaseTables(database: Kysely<unknown>): Promise<void> {
  await database.schema
    .createTable('claims')
    .$call(required('text', 'subjectId', 'leaseId', 'leasedUntil'))
    .addPrimaryKeyConstraint('claimsPrimary', ['subjectId'])
    .execute();

  await database.schema
    .createTable('purchases')
    .$call(required('text', 'subjectId', 'name', 'boughtAt'))
    .$call(required(bytesType(database), 'content'))
    .addPrimaryKeyConstraint('purchasesPrimary', ['subjectId', 'name'])
    .execute();
}
