import { MAX_PACKAGE_BYTES } from '@core/limits';
import { constants, inflateRawSync } from 'node:zlib';
import yauzl from 'yauzl';
import { ensure } from '../pki/ensure';

const LOCAL_HEADER = 'PK\x03\x04';
const DIRECTORY_HEADER = 'PK\x01\x02';
const MAX_DESCRIPTOR_BYTES = 24;
const MAX_ENTRIES = 4096;

export interface ArchiveEntry {
  path: string;
  size: number;
  /** Inflates no further than `size`. */
  read(): Buffer;
}

export interface Archive {
  files: ArchiveEntry[];
  /** It holds bytes that its directory does not account for, which another program might show. */
  hasHiddenParts: boolean;
}

export function isArchive(file: Buffer): boolean {
  return file.toString('latin1', 0, LOCAL_HEADER.length) === LOCAL_HEADER;
}

function unpack(
  packed: Buffer,
  { fileName, compressionMethod, uncompressedSize }: yauzl.Entry,
): Buffer {
  ensure(uncompressedSize <= MAX_PACKAGE_BYTES, `${fileName} is too large`);
  const room = Math.max(uncompressedSize + 1, constants.Z_MIN_CHUNK);
  try {
    const limits = { maxOutputLength: room, chunkSize: room };
    const bytes = compressionMethod === 0 ? packed : inflateRawSync(packed, limits);
    ensure(bytes.length === uncompressedSize, 'The sizes differ');
    return bytes;
  } catch (cause) {
    throw new Error(`${fileName} does not unpack to its stated size`, { cause });
  }
}

/** Lists a ZIP's files, doubled ones too, and inflates none until it is read. */
export async function readArchive(file: Buffer): Promise<Archive> {
  const zip = await yauzl.fromBufferPromise(file);
  ensure(zip.entryCount <= MAX_ENTRIES, 'The ZIP holds too many files');
  const files: ArchiveEntry[] = [];
  const spans: { start: number; end: number }[] = [];
  let hasHiddenParts = zip.comment !== '';

  for await (const entry of zip.eachEntry()) {
    const local = await zip.readLocalFileHeaderPromise(entry);
    const end = local.fileDataStart + entry.compressedSize;
    spans.push({ start: entry.relativeOffsetOfLocalHeader, end });
    hasHiddenParts ||= !local.fileName.equals(entry.fileNameRaw);
    if (entry.fileName.endsWith('/') && entry.uncompressedSize === 0) continue;
    const read = (): Buffer => unpack(file.subarray(local.fileDataStart, end), entry);
    files.push({ path: entry.fileName, size: entry.uncompressedSize, read });
  }

  let reached = 0;
  for (const { start, end } of spans.sort((a, b) => a.start - b.start)) {
    hasHiddenParts ||= start < reached || start > reached + MAX_DESCRIPTOR_BYTES;
    reached = end;
  }
  hasHiddenParts ||= file.indexOf(DIRECTORY_HEADER, reached) > reached + MAX_DESCRIPTOR_BYTES;
  return { files, hasHiddenParts };
}
