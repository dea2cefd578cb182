import { startFaultyBucket } from '@test/operations/support/faulty-bucket';
import { folderForTest } from '@test/support/platform';
import { expect, it, onTestFinished } from 'vitest';
import { describeError } from '../describe-error';
import { readDataSettings } from '../settings/read-settings';
import { openStorage } from './open-storage';

async function storageInBucket() {
  const bucket = await startFaultyBucket();
  onTestFinished(bucket.close);
  return openStorage(readDataSettings({ ...bucket.env, LACRE_DATA_DIR: folderForTest() }));
}

it('stores a file in a bucket with Object Lock', async () => {
  const storage = await storageInBucket();
  const { key } = await storage.keep(Buffer.from('contract'));
  expect(String(await storage.read(key))).toBe('contract');
});

it('gives the store’s own code and message', async () => {
  const storage = await storageInBucket();
  expect(await storage.read('missing').catch(describeError)).toMatch(
    /GET \(status 404\): NoSuchKey: The specified key does not exist\.$/,
  );
});
