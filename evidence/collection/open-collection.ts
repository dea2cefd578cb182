import { readdir, readFile, stat } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { ensure } from '../pki/ensure';
import { END_RECORD_BYTES, MAX_UNPACKED_BYTES, toPath, type ArchiveEntry } from '../verify/archive';
import { centralHeaderSize, checkIsPlain, checkLocalHeader } from '../verify/archive-layout';
import { checkNames } from '../verify/archive-names';
import { isUsersFile } from '../verify/check-archive';

const HAS_DESCRIPTOR = 0b1000;
const DESCRIPTOR_SIZES = [12, 16, 20, 24];
const ZIP64_END_BYTES = 76;

export interface CollectedFile {
  /** With forward slashes, and accents as one character each, which macOS may have undone. */
  path: string;
  read(): Promise<Buffer>;
}

/** Many files, which are read one at a time. */
export interface Collection {
  files: CollectedFile[];
  /** Throws where programs could find different files in it. */
  checkUnambiguous?(): Promise<void>;
  close?(): void;
}

function ensureFits(size: number): void {
  ensure(size <= MAX_UNPACKED_BYTES, 'It is larger than any signed file');
}

export async function openFolder(folder: string): Promise<Collection> {
  const found = await readdir(folder, { recursive: true, withFileTypes: true });
  const files = found.flatMap((entry): CollectedFile[] => {
    const place = join(entry.parentPath, entry.name);
    const path = relative(folder, place).replaceAll(sep, '/').normalize('NFC');
    async function read(): Promise<Buffer> {
      const facts = await stat(place);
      ensure(facts.isFile(), 'It is not a plain file');
      ensureFits(facts.size);
      return readFile(place);
    }
    return isUsersFile({ path, isFolder: entry.isDirectory() }) ? [{ path, read }] : [];
  });
  return { files: files.sort((a, b) => (a.path < b.path ? -1 : 1)) };
}

/** A program that reads the ZIP as a stream would find any entry that lay between the listed ones. */
function checkNoGaps(entries: ArchiveEntry[], fileSize: number): void {
  const directorySize = entries.reduce((sum, entry) => sum + centralHeaderSize(entry), 0);
  let mayStartAt = [0];
  for (const { path, central, local } of entries.toSorted(
    (a, b) => a.local.fileDataStart - b.local.fileDataStart,
  )) {
    const start = central.relativeOffsetOfLocalHeader;
    ensure(mayStartAt.includes(start), `The ZIP holds data that is not a file, before ${path}`);
    const after = central.generalPurposeBitFlag & HAS_DESCRIPTOR ? DESCRIPTOR_SIZES : [0];
    mayStartAt = after.map(size => local.fileDataStart + central.compressedSize + size);
  }
  const spare = mayStartAt.map(start => fileSize - start - directorySize - END_RECORD_BYTES);
  ensure(
    spare.includes(0) || spare.includes(ZIP64_END_BYTES),
    'The ZIP ends with data that is not among its files',
  );
}

export async function openZip(file: string): Promise<Collection> {
  const zip = await yauzl.openPromise(file, { autoClose: false });
  const listed: Pick<ArchiveEntry, 'path' | 'isFolder' | 'central'>[] = [];
  try {
    for await (const central of zip.eachEntry()) {
      const { fileName } = central;
      listed.push({ path: toPath(fileName), isFolder: fileName.endsWith('/'), central });
    }
  } catch (error) {
    zip.close();
    throw error;
  }

  async function read(central: yauzl.Entry): Promise<Buffer> {
    ensureFits(central.uncompressedSize);
    const bytes = Buffer.alloc(central.uncompressedSize);
    let filled = 0;
    for await (const chunk of await zip.openReadStreamPromise(central)) {
      filled += (chunk as Buffer).copy(bytes, filled);
    }
    ensure(crc32(bytes) === central.crc32, 'It does not unpack to its stated checksum');
    return bytes;
  }

  return {
    files: listed
      .filter(isUsersFile)
      .map(({ path, central }) => ({ path: path.normalize('NFC'), read: () => read(central) })),
    async checkUnambiguous() {
      const entries: ArchiveEntry[] = [];
      for (const each of listed) {
        const header = await zip.readLocalFileHeaderPromise(each.central);
        const local = { ...header, extraFields: yauzl.parseExtraFields(header.extraField) };
        const entry = { ...each, local, packed: Buffer.alloc(0) };
        checkIsPlain(entry);
        checkLocalHeader(entry);
        entries.push(entry);
      }
      checkNames(entries);
      checkNoGaps(entries, zip.fileSize);
    },
    close: () => zip.close(),
  };
}
