import { startPostgres } from './cluster/postgres';
import { startSeaweed } from './cluster/seaweed';
import { run } from './run';

const TESTS = ['test/api', 'test/operations/shared', 'server/platform'];
const given = process.argv.slice(2);

const postgres = await startPostgres();
try {
  const seaweed = await startSeaweed();
  await run('vitest', ['run', ...(given.length > 0 ? given : TESTS)], {
    TEST_CLUSTER: JSON.stringify({ postgresUrl: postgres.url, bucket: seaweed.bucket }),
  }).finally(seaweed.stop);
} finally {
  await postgres.stop();
}
