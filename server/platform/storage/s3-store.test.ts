import { startFaultyBucket } from '@test/operations/support/faulty-bucket';
import { folderForTest } from '@test/support/platform';
import { Readable } from 'node:stream';
import { expect, it, onTestFinished } from 'vitest';
import { describeError } from '../describe-error';
import { readDataSettings } from '../settings/read-settings';
import { openStorage } from './open-storage';
import { createS3Store } from './s3-store';

async function storageInBucket() {
  const bucket = await startFaultyBucket();
  onTestFinished(bucket.close);
  const settings = readDataSettings({ ...bucket.env, LACRE_DATA_DIR: folderForTest() });
  return {
    ...bucket,
    storage: await openStorage(settings),
    store: createS3Store(settings.storage),
  };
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

it('asks again when the store hangs up', async () => {
  const { storage, setFault } = await storageInBucket();
  const hangUps = [true];
  setFault({
    get down() {
      return hangUps.pop();
    },
  });
  const { key } = await storage.keep(Buffer.from('contract'));
  expect(String(await storage.read(key))).toBe('contract');
  expect(hangUps).toEqual([]);
});

it('takes a file that was kept despite a 500 for stored, but no other under its key', async () => {
  const { storage, store, refusals } = await storageInBucket();
  const { key } = await storage.keep(Buffer.from('contract'));
  function putAfterFault(text) {
    refusals.push(500, 412);
    return storage.receive(Readable.from([text]), file => store.put(key, file));
  }
  await expect(putAfterFault('contract')).resolves.toBeUndefined();
  await expect(putAfterFault('contrast')).rejects.toThrow('PUT (status 412)');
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
