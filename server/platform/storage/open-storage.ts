import { LacreError } from '@core/errors';
import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { finished, pipeline } from 'node:stream/promises';
import type { DataSettings } from '../settings/settings';
import { digestOf } from './digest-of';
import { createDiskStore, pathOfKey } from './disk-store';
import { createS3Store } from './s3-store';
import { scratchFolder, withScratchPath } from './scratch';
import type { ScratchFile, Storage } from './storage';
import { createUploadRoom } from './upload-room';

const WRITE_BUFFER_BYTES = 1024 * 1024;

function unavailable(cause: unknown): never {
  throw new LacreError('storage_unavailable', { cause });
}

async function writeMeasured(
  source: Readable,
  path: string,
  beforeEachChunk?: () => void,
): Promise<ScratchFile> {
  const hash = createHash('sha256');
  const file = createWriteStream(path, { mode: 0o600, highWaterMark: WRITE_BUFFER_BYTES });
  async function* hashed(): AsyncGenerator<Uint8Array> {
    // A full disk must leave the request open, so that it can be told why.
    for await (const chunk of source.iterator({ destroyOnReturn: false })) {
      beforeEachChunk?.();
      hash.update(chunk as Uint8Array);
      yield chunk as Uint8Array;
    }
  }
  await pipeline(hashed, file).catch(async (error: unknown) => {
    const isCallersFault = source.readableAborted || error instanceof LacreError;
    // A file that is still being opened would appear after its removal.
    await finished(file.destroy()).catch(() => undefined);
    if (isCallersFault) throw error;
    unavailable(error);
  });
  return { path, sizeBytes: file.bytesWritten, sha256: hash.digest('hex') };
}

/** `beforeKeep` hears of a key before its file exists, so that no crash can leave one unknown. */
export async function openStorage(
  settings: DataSettings,
  beforeKeep?: (key: string) => Promise<void>,
): Promise<Storage> {
  await mkdir(scratchFolder(settings), { recursive: true, mode: 0o700 });
  const store =
    settings.storage.kind === 'disk'
      ? createDiskStore(settings.storage.folder)
      : createS3Store(settings.storage);

  const storage: Storage = {
    holdRoom: createUploadRoom(),
    receive: (source, use, beforeEachChunk) =>
      withScratchPath(settings, async path =>
        use(await writeMeasured(source, path, beforeEachChunk)),
      ),
    async keep(content) {
      if (content instanceof Uint8Array) {
        return storage.receive(Readable.from([content]), storage.keep);
      }
      const key = randomUUID();
      await beforeKeep?.(key);
      await store.put(key, content).catch(unavailable);
      return { key, sizeBytes: content.sizeBytes, sha256: content.sha256 };
    },
    open: key => store.open(key).catch(unavailable),
    async *lend(key, spare) {
      try {
        yield* store.lend(key, spare);
      } catch (cause) {
        unavailable(cause);
      }
    },
    sizeOf: key => store.sizeOf(key).catch(unavailable),
    async withLocalFile(key, use) {
      if (settings.storage.kind === 'disk') {
        // A missing file is the storage's failure, and not its reader's.
        await storage.sizeOf(key);
        return use(pathOfKey(settings.storage.folder, key));
      }
      const { stream } = await storage.open(key);
      return storage.receive(stream, ({ path }) => use(path)).finally(() => stream.destroy());
    },
    read: key =>
      store
        .open(key)
        .then(({ stream }) => buffer(stream))
        .catch(unavailable),
    hash: async key => (await digestOf('sha256', storage.lend(key))).toString('hex'),
    remove: key => store.remove(key).catch(unavailable),
  };
  return storage;
}
