import { frameEvidence, type ZipFrame } from '@evidence/package/evidence-zip';
import type { SealInput } from '@evidence/package/seal-input';
import { layOutPdf, type LaidOutPdf } from '@evidence/package/seal-pdf';
import type { SealTerms } from '@evidence/package/sign-layout';
import { sha256Hex } from '@evidence/pki/digest';
import { appendFileSync } from 'node:fs';
import type { ScratchFile } from '../storage/storage';
import { createPdfReader } from './pdf-reader';
import { serveTasks } from './serve-tasks';

interface LayoutTask {
  /** The original's. */
  path: string;
  input: Omit<SealInput, 'original'>;
  terms: SealTerms;
}

interface SaveTask {
  paths: Record<'signed' | 'tail', string>;
  record: Uint8Array;
  date: Date;
}

export interface SavedFiles extends Omit<ZipFrame, 'tail'> {
  signedSizeBytes: number;
  tail: ScratchFile;
}

const readPdf = createPdfReader();
/** The document in hand. It stays in memory between the steps, so it is read and hashed once. */
let held: LaidOutPdf | undefined;

function inHand(): LaidOutPdf {
  if (!held) throw new Error('No document has been laid out');
  return held;
}

function save(path: string, parts: readonly Uint8Array[]): number {
  for (const part of parts) appendFileSync(path, part, { mode: 0o600 });
  return parts.reduce((sum, { length }) => sum + length, 0);
}

// Files cross by path, so that the server never holds one in memory. Between these steps the
// server signs and buys, as no key or credential may enter a process that parses an upload.
const tasks = {
  /** Gives what the seal signs. */
  async layOut({ path, input, terms }: LayoutTask): Promise<{ digest: Uint8Array }> {
    // Its bytes are about to be overwritten.
    held = undefined;
    held = await layOutPdf({ ...input, original: readPdf(path) }, terms);
    return { digest: held.digest };
  },

  /** Gives the signed PDF's SHA-256. */
  insertSeal: async (cms: Uint8Array): Promise<Uint8Array> => inHand().finish(cms),

  async save({ paths, record, date }: SaveTask): Promise<SavedFiles> {
    const { tail, ...headers } = await frameEvidence(inHand(), record, date);
    return {
      ...headers,
      signedSizeBytes: save(paths.signed, inHand().parts),
      tail: { path: paths.tail, sizeBytes: save(paths.tail, [tail]), sha256: sha256Hex(tail) },
    };
  },
};

export type SealTasks = typeof tasks;

serveTasks(tasks, () => (held = undefined));
