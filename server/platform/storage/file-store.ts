import type { OpenedFile, ScratchFile } from './storage';

/** Where the bytes lie: a folder or a bucket. */
export interface FileStore {
  /** Fails if another file has the key, and resolves only once the bytes are durable. */
  put(key: string, file: ScratchFile): Promise<void>;
  open(key: string): Promise<OpenedFile>;
  lend(key: string, spare?: Buffer): AsyncIterable<Uint8Array>;
  sizeOf(key: string): Promise<number>;
  /** Does nothing if there is no such file. */
  remove(key: string): Promise<void>;
}

export const CHUNK_BYTES = 256 * 1024;
