// Streaming ZIP libraries put each file's size after its data. A reader must then guess where an
// uncompressed file ends, and guesses wrong when that file is itself a ZIP, as evidence files are.
import { crc32 } from 'node:zlib';
import { CHUNK_BYTES } from '../storage/file-store';
import { centralHeader, endRecords, localHeader } from './zip-records';

/** A file's checksum goes before it, so one that is too large to hold is read twice. */
export const MAX_HELD_BYTES = 4 * 1024 * 1024;
/** The next files are read while one is sent, which hides a bucket's round trips. */
const READ_AHEAD = 2;
const HEADERS_PER_CHUNK = 256;

type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export interface ZipEntry {
  /** With forward slashes. `createNamer` makes its parts safe and distinct. */
  path: string;
  /**
   * Text, or a function that gives the same bytes each time that it is called. Its chunks may be
   * lent, and lie in `spare`.
   */
  content: string | ((spare: Buffer) => Chunks);
}

/** The memory that one entry uses, and then hands on to a later one. */
interface Room {
  spare: Buffer;
  held: Buffer;
}

interface MeasuredEntry {
  path: string;
  size: number;
  crc: number;
  open(): Chunks;
}

function newRoom(): Room {
  return {
    spare: Buffer.allocUnsafeSlow(CHUNK_BYTES),
    held: Buffer.allocUnsafeSlow(MAX_HELD_BYTES),
  };
}

async function measure({ path, content }: ZipEntry, { spare, held }: Room): Promise<MeasuredEntry> {
  const read = (): Chunks =>
    typeof content === 'string' ? [Buffer.from(content)] : content(spare);
  let size = 0;
  let crc = 0;
  for await (const chunk of read()) {
    // zlib takes no bytes as a request to start the checksum again.
    if (chunk.length === 0) continue;
    if (size + chunk.length <= held.length) held.set(chunk, size);
    size += chunk.length;
    crc = crc32(chunk, crc);
  }
  return { path, size, crc, open: size > held.length ? read : () => [held.subarray(0, size)] };
}

async function* measureAhead(
  entries: AsyncIterable<ZipEntry> | Iterable<ZipEntry>,
): AsyncGenerator<MeasuredEntry> {
  const ahead: Promise<MeasuredEntry>[] = [];
  const rooms: Room[] = [];
  let count = 0;
  for await (const entry of entries) {
    // The entry that last had this room has been sent.
    const measuring = measure(entry, (rooms[count++ % (READ_AHEAD + 1)] ??= newRoom()));
    // Its failure is thrown when its turn comes.
    measuring.catch(() => undefined);
    if (ahead.push(measuring) > READ_AHEAD) yield* ahead.splice(0, 1);
  }
  yield* ahead;
}

async function* chunksOf(
  entries: AsyncIterable<MeasuredEntry>,
  modifiedAt: Date,
): AsyncGenerator<Uint8Array> {
  const directory: Buffer[] = [];
  const latest: Buffer[] = [];
  let count = 0;
  let offset = 0;
  for await (const entry of entries) {
    const file = { name: Buffer.from(entry.path), size: entry.size, crc: entry.crc, modifiedAt };
    const header = localHeader(file);
    yield header;
    let written = 0;
    for await (const chunk of entry.open()) {
      written += chunk.length;
      yield chunk;
    }
    if (written !== file.size) throw new Error('A file changed while it was being zipped');

    // Joined as they come, since each small buffer keeps a much larger pool alive.
    latest.push(centralHeader(file, offset));
    if (++count % HEADERS_PER_CHUNK === 0) directory.push(Buffer.concat(latest.splice(0)));
    offset += header.length + file.size;
  }
  directory.push(Buffer.concat(latest));
  yield* directory;
  const size = directory.reduce((sum, chunk) => sum + chunk.length, 0);
  yield endRecords(count, size, offset);
}

/**
 * A ZIP of any size, made as it is read. Nothing is compressed, since PDFs already are. If an entry
 * fails, it does so before the directory, without which no program takes it for a ZIP.
 * The chunks are lent: one's memory may be used again once the next is asked for.
 */
export function writeZip(
  entries: AsyncIterable<ZipEntry> | Iterable<ZipEntry>,
  modifiedAt: Date,
): AsyncIterable<Uint8Array> {
  return chunksOf(measureAhead(entries), modifiedAt);
}
