import { MANIFEST, ORIGINAL_PDF, SIGNED_PDF, SIGNED_PDF_RECORD } from '../package/layout';
import type { SealedPdf } from '../pdf/open-sealed-pdf';
import { checkUnpackable, unpack, type ArchiveEntry } from './archive';
import { checkLayout } from './archive-layout';
import { checkNames } from './archive-names';
import { ExplainedFailure } from './reasons';

/** What Finder and Explorer put in any folder that they show or compress. */
const SYSTEM_FILE = /^__MACOSX\/(.+\/)?\._[^/]*$|(^|\/)(\.DS_Store|Thumbs\.db|desktop\.ini)$/;

/** The files of a ZIP, by their paths within the folder that holds them all. */
export type LooseFiles = ReadonlyMap<string, Buffer>;

export function isUsersFile({ path, isFolder }: Pick<ArchiveEntry, 'path' | 'isFolder'>): boolean {
  return !isFolder && !SYSTEM_FILE.test(path);
}

export function isEvidenceFile(paths: string[]): boolean {
  const names = new Set(paths.map(path => path.split('/').at(-1)));
  const landmarks = [ORIGINAL_PDF, SIGNED_PDF, SIGNED_PDF_RECORD, MANIFEST];
  return landmarks.filter(name => names.has(name)).length > 1;
}

function sharedFolderOf(paths: string[]): string {
  let shared = '';
  for (const part of paths[0]?.match(/[^/]+\//g) ?? []) {
    if (!paths.every(path => path.startsWith(shared + part))) break;
    shared += part;
  }
  return shared;
}

/** Throws unless every program would unpack these same files: a verdict must be about those. */
export function unpackUnambiguous(file: Buffer, entries: ArchiveEntry[]): LooseFiles {
  checkUnpackable(entries);
  checkLayout(file, entries);
  checkNames(entries);
  const folder = sharedFolderOf(entries.filter(isUsersFile).map(({ path }) => path));
  const files = new Map<string, Buffer>();
  for (const entry of entries) {
    // What is passed over is unpacked too, since another entry could hide in its data.
    const contents = unpack(entry);
    if (isUsersFile(entry)) files.set(entry.path.slice(folder.length), contents);
  }
  return files;
}

export function looseFile(files: LooseFiles, path: string): Buffer {
  const contents = files.get(path);
  if (!contents) throw new ExplainedFailure('missing_file', `${path} is missing`, path);
  return contents;
}

/** Only the signed PDF is sealed, so the files beside it must be exactly its attachments. */
export function checkLooseFiles(files: LooseFiles, { attachments, original }: SealedPdf): void {
  const sealed = new Map([[ORIGINAL_PDF, original], ...attachments]);
  for (const [path, contents] of sealed) {
    if (looseFile(files, path).equals(contents)) continue;
    throw new ExplainedFailure('changed_file', `${path} is not the sealed one`, path);
  }
  for (const path of files.keys()) {
    if (sealed.has(path) || path === SIGNED_PDF || path === SIGNED_PDF_RECORD) continue;
    throw new ExplainedFailure('extra_file', `${path} is not part of the sealed evidence`, path);
  }
}
