import { zipEvidence } from '@evidence/package/seal-document';
import type { SealInput } from '@evidence/package/seal-input';
import { layOutPdf } from '@evidence/package/seal-pdf';
import type { SealTerms } from '@evidence/package/sign-layout';
import type { FilePlace } from '@evidence/pdf/seal-syntax';
import { ensure } from '@evidence/pki/ensure';
import { createHash } from 'node:crypto';
import {
  closeSync,
  createWriteStream,
  openSync,
  readFileSync,
  readSync,
  writeFileSync,
  writeSync,
} from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type { ScratchFile } from '../storage/storage';
import { serveTasks } from './serve-tasks';

const PRIVATE = { mode: 0o600 };
const CHUNK_BYTES = 256 * 1024;

export type SealPaths = Record<'original' | 'signed' | 'evidence', string>;

/** What the later steps need to know of the PDF at `paths.signed`. */
export interface Layout {
  /** What the seal signs. */
  digest: Uint8Array;
  /** Where the zeros that await the seal's value start, and how many there are. */
  blank: { start: number; length: number };
  places: readonly FilePlace[];
}

interface LayoutTask {
  paths: SealPaths;
  input: Omit<SealInput, 'original'>;
  terms: SealTerms;
}

interface InsertTask {
  paths: SealPaths;
  layout: Layout;
  cms: Uint8Array;
}

interface ZipTask {
  paths: SealPaths;
  layout: Layout;
  record: Uint8Array;
  date: Date;
}

function measured(path: string, chunks: Iterable<Uint8Array>): ScratchFile {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  for (const chunk of chunks) {
    hash.update(chunk);
    sizeBytes += chunk.length;
  }
  return { path, sizeBytes, sha256: hash.digest('hex') };
}

/** One buffer serves every chunk: collecting a large file's garbage takes longer than its hash. */
function* chunksOf(descriptor: number): Generator<Uint8Array> {
  const buffer = Buffer.alloc(CHUNK_BYTES);
  for (let size; (size = readSync(descriptor, buffer)) > 0;) yield buffer.subarray(0, size);
}

// Files cross by path, so that the server never holds one in memory. Between these steps the
// server signs and buys, as no key or credential may enter a process that parses an upload.
const tasks = {
  async layOut({ paths, input, terms }: LayoutTask): Promise<Layout> {
    const original = readFileSync(paths.original);
    const { bytes, digest, seal } = await layOutPdf({ ...input, original }, terms);
    writeFileSync(paths.signed, bytes, PRIVATE);
    const blank = { start: seal.valueStart + 1, length: seal.valueEnd - seal.valueStart - 2 };
    return { digest, blank, places: seal.places };
  },

  async insertSeal({ paths, layout, cms }: InsertTask): Promise<ScratchFile> {
    const { start, length } = layout.blank;
    const value = Buffer.from(cms).toString('hex');
    ensure(value.length <= length, 'The seal does not fit in the room left for it');
    const descriptor = openSync(paths.signed, 'r+');
    try {
      ensure(writeSync(descriptor, value, start) === value.length, 'The seal was written in part');
      return measured(paths.signed, chunksOf(descriptor));
    } finally {
      closeSync(descriptor);
    }
  },

  async zip({ paths, layout, record, date }: ZipTask): Promise<ScratchFile> {
    const signed = { bytes: readFileSync(paths.signed), places: layout.places };
    const chunks = await zipEvidence(signed, record, date);
    await pipeline(chunks, createWriteStream(paths.evidence, PRIVATE));
    return measured(paths.evidence, chunks);
  },
};

export type SealTasks = typeof tasks;

serveTasks(tasks);
