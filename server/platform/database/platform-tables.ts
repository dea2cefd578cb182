import type { Generated, Kysely } from 'kysely';
import { bytesType, identityColumn } from './dialect';

/** 0 or 1: SQLite has no booleans. */
export type Flag = number;

/** The platform's own tables. The files in `schema/` add the product's to this interface. */
export interface Tables {
  migrations: { name: string };
  jobs: {
    id: Generated<number>;
    kind: string;
    /** Empty for the service's own work. */
    accountId: Generated<string>;
    /** JSON. */
    payload: string;
    uniqueKey: string | null;
    runAt: string;
    attempts: number;
    leaseId: string | null;
    leasedUntil: string | null;
    lastError: string | null;
  };
  rateLimits: { key: string; hits: number; resetsAt: string };
  seals: {
    fingerprint: string;
    certificate: Buffer;
    /** Only for the seal that Lacre made itself, until it is retired. */
    privateKey: Buffer | null;
    createdAt: string;
  };
}

export async function createPlatformTables(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema
    .createTable('jobs')
    .$call(identityColumn(database, 'id'))
    .addColumn('kind', 'text', column => column.notNull())
    .addColumn('payload', 'text', column => column.notNull())
    .addColumn('uniqueKey', 'text', column => column.unique())
    .addColumn('runAt', 'text', column => column.notNull())
    .addColumn('attempts', 'integer', column => column.notNull())
    .addColumn('leaseId', 'text')
    .addColumn('leasedUntil', 'text')
    .addColumn('lastError', 'text')
    .execute();
  await schema.createIndex('jobsDue').on('jobs').columns(['kind', 'runAt', 'id']).execute();

  await schema
    .createTable('rateLimits')
    .addColumn('key', 'text', column => column.primaryKey())
    .addColumn('hits', 'integer', column => column.notNull())
    .addColumn('resetsAt', 'text', column => column.notNull())
    .execute();

  await schema
    .createTable('seals')
    .addColumn('fingerprint', 'text', column => column.primaryKey())
    .addColumn('certificate', bytesType(database), column => column.notNull())
    .addColumn('privateKey', bytesType(database))
    .addColumn('createdAt', 'text', column => column.notNull())
    .execute();
}
