import type { DataSettings } from '@server/platform/settings/settings';
import { SetupError } from '@server/platform/setup-error';
import { pathOfKey } from '@server/platform/storage/disk-store';
import { openStorage } from '@server/platform/storage/open-storage';
import { createS3Store } from '@server/platform/storage/s3-store';
import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Readable } from 'node:stream';

const FILES_AT_ONCE = 8;

/** Leaves out temporary files, and whatever else lies where no key would be kept. */
async function keysOnDisk(folder: string): Promise<string[]> {
  const paths = await readdir(folder, { recursive: true });
  return paths
    .filter(path => join(folder, path) === pathOfKey(folder, basename(path)))
    .map(path => basename(path));
}

/** Puts each stored file in the bucket under its own key, unless it is there. Returns how many. */
export async function copyFilesToBucket(
  source: DataSettings,
  target: DataSettings,
  onFile: (count: number) => void,
): Promise<number> {
  if (source.storage.kind !== 'disk' || target.storage.kind !== 's3') return 0;
  const { folder } = source.storage;
  const [disk, bucket] = [await openStorage(source), await openStorage(target)];
  const store = createS3Store(target.storage);
  let count = 0;

  async function copy(key: string): Promise<void> {
    const path = pathOfKey(folder, key);
    const sha256 = await disk.hash(key);
    // If the bucket is failing rather than lacking the file, the put says why.
    const inBucket = await bucket.hash(key).catch(() => null);
    if (inBucket === null) {
      await store.put(key, { path, sha256, sizeBytes: (await stat(path)).size });
    } else if (inBucket !== sha256) {
      throw new SetupError(`The bucket holds a different file under the key ${key}.`);
    }
    onFile(++count);
  }

  await Readable.from(await keysOnDisk(folder)).forEach(copy, { concurrency: FILES_AT_ONCE });
  return count;
}
