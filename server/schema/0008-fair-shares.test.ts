import { checkCode } from '@server/features/sign-in/check-code';
import { openDatabase } from '@server/platform/database/database';
import { migrate } from '@server/platform/database/migrate';
import { startJobRunner } from '@server/platform/jobs/job-runner';
import { createLimiter } from '@server/platform/limiter';
import { hashSecret } from '@server/store/accounts/tokens';
import { connectTo, newInstall } from '@test/support/platform';
import { expect, it, vi } from 'vitest';
import { MIGRATIONS } from './migrations';

it('keeps a code that was mailed and a job that was queued before it', async () => {
  const install = await newInstall();
  const earlier = openDatabase(install.database);
  await migrate(earlier, Object.fromEntries(Object.entries(MIGRATIONS).slice(0, 7)));
  const email = 'ana@example.com';
  const codeHash = hashSecret(`${email} 12345678`);
  await earlier
    .insertInto('signInCodes')
    .values({ email, codeHash, triesLeft: 5, expiresAt: '2999-01-01T00:00:00.000Z' })
    .execute();
  await earlier
    .insertInto('jobs')
    .values({ kind: 'mail', payload: 'null', runAt: '2026-01-01T00:00:00.000Z', attempts: 0 })
    .execute();
  await earlier.destroy();

  const services = await connectTo(install);
  services.limiter = createLimiter(services.database, services.clock);
  await expect(checkCode(services, { email, ip: '::1' }, '12345678')).resolves.toBeUndefined();
  const job = { kind: 'mail', run: vi.fn() };
  const runner = await startJobRunner(services, [job]);
  await runner.runDue().finally(runner.stop);
  expect(job.run).toHaveBeenCalledOnce();
});
