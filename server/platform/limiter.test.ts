import { connectTo, newInstall } from '@test/support/platform';
import { expect, it } from 'vitest';
import { createLimiter } from './limiter';

it('admits exactly the limit across servers, for each key and each window', async () => {
  let now = 0;
  const install = await newInstall();
  const servers = [await connectTo(install), await connectTo(install)];
  const limiters = servers.map(({ database }) => createLimiter(database, () => new Date(now)));
  const limit = { max: 5, windowMs: 60_000 };
  async function admitted(key: string) {
    const hits = Array.from({ length: 12 }, (_, index) => limiters[index % 2]!.hit(key, limit));
    return (await Promise.allSettled(hits)).filter(hit => hit.status === 'fulfilled').length;
  }

  expect([await admitted('one'), await admitted('other')]).toEqual([5, 5]);
  now = 45_000;
  await expect(limiters[0]!.hit('one', limit)).rejects.toMatchObject({
    code: 'rate_limited',
    details: { retryAfterSeconds: 15 },
  });
  now = 60_000;
  expect(await admitted('one')).toBe(5);
});
