// Streaming ZIP libraries put each file's size after its data. A reader must then guess where an
// uncompressed file ends, and guesses wrong when that file is itself a ZIP, as evidence files are.
import { Readable } from 'node:stream';
import { crc32 } from 'node:zlib';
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
  /** Text, or a function that gives the same bytes each time that it is called. */
  content: string | (() => Promise<Chunks> | Chunks);
}

interface MeasuredEntry extends ZipEntry {
  size: number;
  crc: number;
  held: Uint8Array[] | null;
}

async function open({ content }: ZipEntry): Promise<Chunks> {
  return typeof content === 'string' ? [Buffer.from(content)] : content();
}

async function measure(entry: ZipEntry): Promise<MeasuredEntry> {
  const measured: MeasuredEntry = { ...entry, size: 0, crc: 0, held: [] };
  for await (const chunk of await open(entry)) {
    // zlib takes no bytes as a request to start the checksum again.
    if (chunk.length === 0) continue;
    measured.size += chunk.length;
    measured.crc = crc32(chunk, measured.crc);
    if (measured.size > MAX_HELD_BYTES) measured.held = null;
    measured.held?.push(chunk);
  }
  return measured;
}

async function* measureAhead(
  entries: AsyncIterable<ZipEntry> | Iterable<ZipEntry>,
): AsyncGenerator<MeasuredEntry> {
  const ahead: Promise<MeasuredEntry>[] = [];
  for await (const entry of entries) {
    const measuring = measure(entry);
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
    for await (const chunk of entry.held ?? (await open(entry))) {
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
 * fails, the stream does so before the directory, without which no program takes it for a ZIP.
 */
export function writeZip(
  entries: AsyncIterable<ZipEntry> | Iterable<ZipEntry>,
  modifiedAt: Date,
): Readable {
  return Readable.from(chunksOf(measureAhead(entries), modifiedAt));
}
