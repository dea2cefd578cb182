import { constants, crc32, inflateRawSync, type Zlib } from 'node:zlib';
import yauzl from 'yauzl';
import { ensure } from '../pki/ensure';
import { ExplainedFailure } from './reasons';

/** The four bytes that start each kind of record in a ZIP. */
export const SIGNATURE = {
  localHeader: 'PK\x03\x04',
  dataDescriptor: 'PK\x07\x08',
  centralHeader: 'PK\x01\x02',
  zip64End: 'PK\x06\x06',
  zip64Locator: 'PK\x06\x07',
  end: 'PK\x05\x06',
};
export const END_RECORD_BYTES = 22;
export const METHOD = { stored: 0, deflated: 8 };

/** Above the largest evidence file of any release, so it may grow and never shrink. */
export const MAX_UNPACKED_BYTES = 270 * 1024 * 1024;
const MAX_ENTRIES = 4096;
const MAX_NAME_BYTES = 1024;
const MAX_COMMENT_BYTES = 0xffff;
/** 4.5, which brought ZIP64. unzip skips an entry that asks for more. */
const MAX_ZIP_VERSION = 45;

/** A file or folder. A ZIP describes it twice: in its central directory, and before its data. */
export interface ArchiveEntry {
  /** With forward slashes. A folder's ends in one, and the top folder's is empty. */
  path: string;
  isFolder: boolean;
  central: yauzl.Entry;
  local: yauzl.LocalFileHeader & { extraFields: yauzl.ExtraField[] };
  packed: Buffer;
}

export function isArchive(file: Buffer): boolean {
  return file.toString('latin1', 0, SIGNATURE.localHeader.length) === SIGNATURE.localHeader;
}

/** An entry's name as a path. Windows PowerShell writes backslashes, and tar a leading "./". */
export function toPath(name: string): string {
  return name.replaceAll('\\', '/').replace(/^\.\//, '');
}

/** Lists a ZIP's entries, doubled ones too, and inflates none. */
export async function listArchive(file: Buffer): Promise<ArchiveEntry[]> {
  const endAt = file.lastIndexOf(SIGNATURE.end, -END_RECORD_BYTES);
  if (endAt < 0 || file.length - endAt > END_RECORD_BYTES + MAX_COMMENT_BYTES) {
    throw new ExplainedFailure('incomplete', 'The ZIP has no end');
  }
  const zip = await yauzl.fromBufferPromise(file, { validateEntrySizes: false });
  if (zip.entryCount > MAX_ENTRIES) {
    throw new ExplainedFailure('unsupported_archive', 'The ZIP holds too many files');
  }
  const entries: ArchiveEntry[] = [];
  for await (const central of zip.eachEntry()) {
    ensure(central.fileNameLength <= MAX_NAME_BYTES, 'A name is too long for some systems');
    const header = await zip.readLocalFileHeaderPromise(central);
    entries.push({
      path: toPath(central.fileName),
      isFolder: central.fileName.endsWith('/'),
      central,
      local: { ...header, extraFields: yauzl.parseExtraFields(header.extraField) },
      packed: file.subarray(header.fileDataStart, header.fileDataStart + central.compressedSize),
    });
  }
  return entries;
}

/** Refuses what cannot be unpacked here, before any of it is inflated. */
export function checkUnpackable(entries: ArchiveEntry[]): void {
  let size = 0;
  for (const { path, central } of entries) {
    size += central.uncompressedSize;
    if (size > MAX_UNPACKED_BYTES) {
      throw new ExplainedFailure('unsupported_archive', `${path} is too large`);
    }
    if (!central.canDecodeFileData() || (central.versionNeededToExtract & 0xff) > MAX_ZIP_VERSION) {
      const detail = `${path} has a password or an unusual compression`;
      throw new ExplainedFailure('unsupported_archive', detail);
    }
  }
}

function inflate(packed: Buffer, size: number): Buffer {
  const room = Math.max(size + 1, constants.Z_MIN_CHUNK);
  // With `info`, Node returns the engine too, which its types leave out.
  const result: unknown = inflateRawSync(packed, {
    maxOutputLength: room,
    chunkSize: room,
    info: true,
  });
  const { buffer, engine } = result as { buffer: Buffer; engine: Zlib };
  // A program that reads the ZIP as a stream would take what is left over for the next entry.
  ensure(engine.bytesWritten === packed.length, 'Data follows the compressed stream');
  return buffer;
}

/** Inflates no further than the entry's stated size. */
export function unpack({ path, central, packed }: ArchiveEntry): Buffer {
  const { compressionMethod, uncompressedSize } = central;
  try {
    const bytes = compressionMethod === METHOD.stored ? packed : inflate(packed, uncompressedSize);
    ensure(bytes.length === uncompressedSize, 'The sizes differ');
    ensure(crc32(bytes) === central.crc32, 'The checksums differ');
    return bytes;
  } catch (cause) {
    throw new Error(`${path} does not unpack to its stated size and checksum`, { cause });
  }
}
