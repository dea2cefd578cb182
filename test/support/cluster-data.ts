import type { DataSettings } from '@server/platform/settings/settings';
import { createHash } from 'node:crypto';
import pg from 'pg';

/** Set by `npm run test:cluster`, which has started PostgreSQL and an S3-compatible store. */
const cluster = JSON.parse(process.env.TEST_CLUSTER ?? 'null');

export const onCluster = cluster !== null;

/** On the cluster, moves an install to a database and a bucket prefix of its own. */
export async function placeData<Given extends DataSettings>(settings: Given): Promise<Given> {
  if (!onCluster) return settings;
  const name = `lacre_${createHash('sha256').update(settings.dataDir).digest('hex').slice(0, 16)}`;
  const admin = new pg.Client(cluster.postgresUrl);
  await admin.connect();
  const { rowCount } = await admin.query('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) await admin.query(`create database ${name}`);
  await admin.end();
  const url = `${cluster.bucket.url}/${name}/`;
  return {
    ...settings,
    database: { kind: 'postgres', url: new URL(name, cluster.postgresUrl).href },
    storage: { ...cluster.bucket, kind: 's3', url, region: 'us-east-1', timeoutMs: 30_000 },
  };
}
