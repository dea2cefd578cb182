import { zipEvidence } from '@evidence/package/seal-document';
import type { SealInput } from '@evidence/package/seal-input';
import { layOutPdf, type SealTerms } from '@evidence/package/seal-pdf';
import type { FilePlace } from '@evidence/pdf/seal-syntax';
import { ensure } from '@evidence/pki/ensure';
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, readFileSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { ScratchFile } from '../storage/storage';
import { serveTasks } from './serve-tasks';

const PRIVATE = { mode: 0o600 };
const READ_BYTES = 1024 * 1024;

export type SealPaths = Record<'original' | 'signed' | 'evidence', string>;

/** What the later steps need to know of the PDF at `paths.signed`. */
export interface Layout {
  /** What the seal signs. */
  digest: Uint8Array;
  /** Where the zeros that await the seal's value start, and how many there are. */
  blank: { start: number; length: number };
  places: readonly FilePlace[];
}

type Task<Fields> = { paths: SealPaths } & Fields;

async function measure(path: string): Promise<ScratchFile> {
  const [file, hash] = [
    createReadStream(path, { highWaterMark: READ_BYTES }),
    createHash('sha256'),
  ];
  await pipeline(file, hash);
  return { path, sizeBytes: file.bytesRead, sha256: hash.digest('hex') };
}

// Files cross by path, so that the server never holds one in memory. Between these steps the
// server signs and buys, as no key or credential may enter a process that parses an upload.
const tasks = {
  async layOut({
    paths,
    input,
    terms,
  }: Task<{ input: Omit<SealInput, 'original'>; terms: SealTerms }>): Promise<Layout> {
    const original = readFileSync(paths.original);
    const { bytes, digest, seal } = await layOutPdf({ ...input, original }, terms);
    writeFileSync(paths.signed, bytes, PRIVATE);
    const blank = { start: seal.valueStart + 1, length: seal.valueEnd - seal.valueStart - 2 };
    return { digest, blank, places: seal.places };
  },

  async insertSeal({
    paths,
    layout,
    cms,
  }: Task<{ layout: Layout; cms: Uint8Array }>): Promise<ScratchFile> {
    const { start, length } = layout.blank;
    const value = Buffer.from(cms).toString('hex');
    ensure(value.length <= length, 'The seal does not fit in the room left for it');
    await pipeline([value], createWriteStream(paths.signed, { flags: 'r+', start }));
    return measure(paths.signed);
  },

  async zip({
    paths,
    layout,
    record,
    date,
  }: Task<{ layout: Layout; record: Uint8Array; date: Date }>): Promise<ScratchFile> {
    const signed = { bytes: readFileSync(paths.signed), places: layout.places };
    await writeFile(paths.evidence, zipEvidence(signed, record, date), PRIVATE);
    return measure(paths.evidence);
  },
};

export type SealTasks = typeof tasks;

serveTasks(tasks);
