import { chmod, link, mkdir, open, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { syncToDisk } from '../sync-to-disk';
import { CHUNK_BYTES, type FileStore } from './file-store';

/** Files are spread over folders by the start of their key. */
export const pathOfKey = (folder: string, key: string): string =>
  join(folder, key.slice(0, 2), key);

export function createDiskStore(folder: string): FileStore {
  return {
    async put(key, file) {
      const path = pathOfKey(folder, key);
      await Promise.all([
        mkdir(dirname(path), { recursive: true }),
        chmod(file.path, 0o400),
        syncToDisk(file.path),
      ]);
      // Unlike a rename, a link never replaces a file.
      await link(file.path, path);
      await Promise.all([syncToDisk(dirname(path)), syncToDisk(folder)]);
    },
    async open(key) {
      const path = pathOfKey(folder, key);
      const { size } = await stat(path);
      const handle = await open(path);
      // Told the end, a stream takes no whole chunk's memory for a small file, nor reads once more.
      const end = Math.max(size - 1, 0);
      const stream = handle.createReadStream({ highWaterMark: CHUNK_BYTES, end });
      return { stream, sizeBytes: size };
    },
    async *lend(key, spare) {
      const handle = await open(pathOfKey(folder, key));
      try {
        let left = (await handle.stat()).size;
        const buffer = spare ?? Buffer.allocUnsafeSlow(Math.min(left, CHUNK_BYTES));
        while (left > 0) {
          const { bytesRead } = await handle.read(buffer);
          if (bytesRead === 0) throw new Error('The file was cut while it was being read');
          left -= bytesRead;
          yield buffer.subarray(0, bytesRead);
        }
      } finally {
        await handle.close();
      }
    },
    sizeOf: async key => (await stat(pathOfKey(folder, key))).size,
    remove: key => rm(pathOfKey(folder, key), { force: true }),
  };
}
