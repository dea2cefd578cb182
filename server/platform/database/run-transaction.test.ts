import { onCluster } from '@test/support/cluster-data';
import { connectTo, newInstall } from '@test/support/platform';
import { waitFor } from '@test/support/wait-for';
import { expect, it, vi } from 'vitest';
import { lockName } from './lock-name';
import { runTransaction } from './run-transaction';

it.runIf(onCluster)('finishes both sides of a deadlock, by running one again', async () => {
  const { database } = await connectTo(await newInstall());
  const held = new Set();
  let attempts = 0;
  const lockBoth = (first, second) =>
    runTransaction(database, async transaction => {
      attempts++;
      await lockName(transaction, first);
      held.add(first);
      await waitFor('the other lock', async () => held.has(second));
      await lockName(transaction, second);
      return first;
    });
  expect(await Promise.all([lockBoth('a', 'b'), lockBoth('b', 'a')])).toEqual(['a', 'b']);
  expect(attempts).toBeGreaterThan(2);
});

it('runs nothing again after any other failure', async () => {
  const { database } = await connectTo(await newInstall());
  const work = vi.fn(transaction => transaction.selectFrom('nowhere').selectAll().execute());
  await expect(runTransaction(database, work)).rejects.toThrow('nowhere');
  expect(work).toHaveBeenCalledOnce();
});
