import type { Readable } from 'node:stream';
import type { HoldRoom } from './upload-room';

export interface Measured {
  sizeBytes: number;
  sha256: string;
}

/** A temporary file on this server's own disk. */
export interface ScratchFile extends Measured {
  path: string;
}

export interface StoredFile extends Measured {
  key: string;
}

export interface OpenedFile {
  stream: Readable;
  sizeBytes: number;
}

/** Write-once files under keys that the storage chooses. Its failures are `storage_unavailable`. */
export interface Storage {
  holdRoom: HoldRoom;
  /** Streams bytes to a temporary file, which lasts until `use` has finished. */
  receive<Result>(
    source: Readable,
    use: (file: ScratchFile) => Promise<Result>,
    /** It may refuse the rest with a `LacreError`. */
    beforeEachChunk?: () => void,
  ): Promise<Result>;
  /** Resolves once the file is durable. If no row names its key a day later, it is removed. */
  keep(content: ScratchFile | Uint8Array): Promise<StoredFile>;
  open(key: string): Promise<OpenedFile>;
  /**
   * A chunk's memory may be used again once the next is asked for. A new buffer for each would have
   * the whole heap collected every 16 MB, while all other calls wait. One who reads many files in a
   * row gives the same `spare` memory for each.
   */
  lend(key: string, spare?: Buffer): AsyncIterable<Uint8Array>;
  sizeOf(key: string): Promise<number>;
  /** Gives a path at which this server's workers can read the file, until `use` has finished. */
  withLocalFile<Result>(key: string, use: (path: string) => Promise<Result>): Promise<Result>;
  /** For small files. */
  read(key: string): Promise<Buffer>;
  /** The hex SHA-256 of the bytes as they are stored now. */
  hash(key: string): Promise<string>;
  remove(key: string): Promise<void>;
}
