import type { Database } from '@server/platform/database/database';

export async function isFileInUse(database: Database, key: string): Promise<boolean> {
  const mentions = await database
    .selectFrom('documents')
    .select('envelopeId')
    .where(row => row.or({ storageKey: key, signedStorageKey: key, evidenceStorageKey: key }))
    .unionAll(database.selectFrom('acts').select('envelopeId').where('autographKey', '=', key))
    .limit(1)
    .execute();
  return mentions.length > 0;
}
