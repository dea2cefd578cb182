import type { Reason, Report, Verdict } from '@core/schemas/report';
import { toLine } from '@core/text';
import {
  openFolder,
  openZip,
  type CollectedFile,
  type Collection,
} from '@evidence/collection/open-collection';
import type { TrustStore } from '@evidence/trust/trust-store';
import { isArchive, MAX_UNPACKED_BYTES } from '@evidence/verify/archive';
import { isEvidenceFile } from '@evidence/verify/check-archive';
import { verifyFile } from '@evidence/verify/verify-file';
import { stat } from 'node:fs/promises';
import { isIndex, readExportIndex, type IndexedFacts, type ListedFile } from './read-export-index';

export type Fault = 'missing' | 'extra' | 'swapped' | 'misdescribed' | 'unreadable' | 'damaged';

export interface CollectionProblem {
  /** Empty for the ZIP itself. */
  path: string;
  /** A fault of the whole, or a file's own verdict. */
  problem: Fault | Exclude<Verdict, 'valid'>;
  reason?: Reason | null;
  reasonFile?: string | null;
  /** The technical cause, in English. */
  detail?: string;
}

export interface CollectionReport {
  verdict: Verdict;
  /** Without an index, nothing shows whether a file is missing. */
  hasIndex: boolean;
  files: number;
  validFiles: number;
  testEvidence: boolean;
  problems: CollectionProblem[];
}

function failure(path: string, problem: Fault, error: unknown): CollectionProblem {
  return { path, problem, detail: error instanceof Error ? error.message : String(error) };
}

/** A folder or an export. Null for any other file, which gets a report of its own. */
export async function openCollection(place: string): Promise<Collection | null> {
  const facts = await stat(place);
  if (facts.isDirectory()) return openFolder(place);
  if (!facts.isFile() || /\.pdf$/i.test(place)) return null;

  let refusal: unknown = new Error('It has no index');
  const zip = await openZip(place).catch((error: unknown) => void (refusal = error));
  if (zip?.files.some(isIndex) && !isEvidenceFile(zip.files.map(({ path }) => path))) return zip;
  zip?.close?.();
  // What is too large to be one signed file is never read whole. Most likely it is a cut export.
  if (facts.size <= MAX_UNPACKED_BYTES) return null;
  return { files: [], checkUnambiguous: () => Promise.reject(refusal) };
}

function differenceFrom(listed: ListedFile, report: Report, bytes: Buffer): Fault | null {
  const { document, seal, checks } = report;
  const isEvidence = checks.some(({ name }) => name === 'file_record');
  const isRightKind = listed.isEvidence ? isEvidence : !isArchive(bytes);
  if (!document || !isRightKind || seal?.signedSha256 !== listed.facts.signedSha256) {
    return 'swapped';
  }
  const sealed: IndexedFacts = {
    envelopeId: document.envelopeId,
    title: document.envelopeTitle,
    document: document.fileName,
    originalSha256: document.originalSha256,
    signedSha256: seal.signedSha256,
  };
  const names = Object.keys(sealed) as (keyof IndexedFacts)[];
  return names.every(name => toLine(sealed[name]) === listed.facts[name]) ? null : 'misdescribed';
}

function verdictOf({ problems, files }: CollectionReport): Verdict {
  const found = new Set(problems.map(({ problem }) => problem));
  const nothingSigned = problems.filter(({ problem }) => problem === 'unsigned').length === files;
  if (nothingSigned && problems.length === files) return 'unsigned';
  if (found.size === 0) return 'valid';
  return found.size === 1 && found.has('untrusted') ? 'untrusted' : 'invalid';
}

/** Checks every file, one at a time, and any index against the files. */
export async function verifyCollection(
  collection: Collection,
  trust: TrustStore,
  onProgress?: (checked: number, total: number) => void,
): Promise<CollectionReport> {
  const indexes = collection.files.filter(isIndex);
  const files = collection.files.filter(file => !isIndex(file));
  const problems: CollectionProblem[] = [];
  const report: CollectionReport = {
    verdict: 'invalid',
    hasIndex: indexes.length > 0,
    files: files.length,
    validFiles: 0,
    testEvidence: false,
    problems,
  };
  await collection.checkUnambiguous?.().catch((error: unknown) => {
    problems.push(failure('', 'damaged', error));
  });

  const unseen = new Map<string, ListedFile>();
  async function readIndex({ path, read }: CollectedFile): Promise<void> {
    for (const listed of readExportIndex(path, await read())) {
      if (unseen.has(listed.path)) problems.push({ path: listed.path, problem: 'misdescribed' });
      unseen.set(listed.path, listed);
    }
  }

  async function check({ path, read }: CollectedFile): Promise<void> {
    const listed = unseen.get(path);
    unseen.delete(path);
    if (report.hasIndex && !listed) return void problems.push({ path, problem: 'extra' });

    const bytes = await read();
    const { report: own } = await verifyFile(bytes, trust, path);
    const { verdict, reason, reasonFile } = own;
    report.testEvidence ||= own.testEvidence;
    const isUnbroken = verdict === 'valid' || verdict === 'untrusted';
    const difference = listed && isUnbroken && differenceFrom(listed, own, bytes);
    if (difference) problems.push({ path, problem: difference });
    else if (verdict !== 'valid') problems.push({ path, problem: verdict, reason, reasonFile });
    else report.validFiles++;
  }

  for (const [position, file] of [...indexes, ...files].entries()) {
    await (isIndex(file) ? readIndex : check)(file).catch((error: unknown) => {
      problems.push(failure(file.path, 'unreadable', error));
    });
    onProgress?.(position + 1, collection.files.length);
  }
  for (const path of unseen.keys()) problems.push({ path, problem: 'missing' });
  return { ...report, verdict: verdictOf(report) };
}
