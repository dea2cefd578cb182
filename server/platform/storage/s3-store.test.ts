import { startFaultyBucket } from '@test/operations/support/faulty-bucket';
import { folderForTest } from '@test/support/platform';
import { expect, it, onTestFinished } from 'vitest';
import { describeError } from '../describe-error';
import { readDataSettings } from '../settings/read-settings';
import { openStorage } from './open-storage';

async function storageInBucket() {
  const bucket = await startFaultyBucket();
  onTestFinished(bucket.close);
  const settings = readDataSettings({ ...bucket.env, LACRE_DATA_DIR: folderForTest() });
  return { storage: await openStorage(settings), refusals: bucket.refusals };
}

it('stores a file in a bucket with Object Lock', async () => {
  const { storage } = await storageInBucket();
  const { key } = await storage.keep(Buffer.from('contract'));
  expect(String(await storage.read(key))).toBe('contract');
});

it('gives the store’s own code and message', async () => {
  const { storage } = await storageInBucket();
  expect(await storage.read('missing').catch(describeError)).toMatch(
    /GET \(status 404\): NoSuchKey: The specified key does not exist\.$/,
  );
});

it('asks again when the store has a passing fault', async () => {
  const { storage, refusals } = await storageInBucket();
  refusals.push(500, 503);
  const { key } = await storage.keep(Buffer.from('contract'));
  refusals.push(503);
  expect(String(await storage.read(key))).toBe('contract');
  expect(refusals).toEqual([]);
});

it.each([
  [403, 1],
  [500, 4],
])('gives up on status %i after %i answers', async (status, tries) => {
  const { storage, refusals } = await storageInBucket();
  refusals.push(...Array(10).fill(status));
  const error = await storage.keep(Buffer.from('contract')).catch(describeError);
  expect(error).toContain(`PUT (status ${status})`);
  expect(refusals).toHaveLength(10 - tries);
});
