import { MANIFEST, ORIGINAL_PDF, SIGNED_PDF, SIGNED_PDF_RECORD } from '../package/layout';
import type { SealedPdf } from '../pdf/open-sealed-pdf';
import { ensure } from '../pki/ensure';
import type { Archive } from './archive';

/** What Finder and Explorer put in any folder that they show or compress. */
const SYSTEM_FILE = /^__MACOSX\/(.+\/)?\._[^/]*$|(^|\/)(\.DS_Store|Thumbs\.db|desktop\.ini)$/;

/** The archive as an evidence file, also after being unpacked and zipped again as a folder. */
export function asEvidenceFile(archive: Archive): Archive | null {
  const own = archive.files.filter(({ path }) => !SYSTEM_FILE.test(path));
  const folder = /^[^/]+\//.exec(own[0]?.path ?? '')?.[0] ?? '';
  const isInFolder = own.every(({ path }) => path.startsWith(folder));
  const files = own.map(entry =>
    isInFolder ? { ...entry, path: entry.path.slice(folder.length) } : entry,
  );
  const names = new Set(files.map(({ path }) => path.split('/').at(-1)));
  const landmarks = [ORIGINAL_PDF, SIGNED_PDF, SIGNED_PDF_RECORD, MANIFEST];
  return landmarks.filter(name => names.has(name)).length > 1 ? { ...archive, files } : null;
}

export function readEntry({ files }: Archive, wanted: string): Buffer {
  const entry = files.find(({ path }) => path === wanted);
  ensure(entry, `${wanted} is missing`);
  return entry.read();
}

/** Only the signed PDF is sealed, so the files beside it must be exactly its attachments. */
export function checkLooseFiles(archive: Archive, { attachments, original }: SealedPdf): void {
  const sealed = new Map([...attachments, [ORIGINAL_PDF, original]]);
  const seen = new Set<string>();
  for (const { path, size, read } of archive.files) {
    ensure(!seen.has(path), `${path} is there twice`);
    seen.add(path);
    if (path === SIGNED_PDF || path === SIGNED_PDF_RECORD) continue;
    const expected = sealed.get(path);
    ensure(expected, `${path} is not part of the sealed evidence`);
    ensure(size === expected.length && read().equals(expected), `${path} is not the sealed one`);
  }
  for (const path of sealed.keys()) ensure(seen.has(path), `${path} is missing`);
  ensure(!archive.hasHiddenParts, 'The ZIP holds data that is not among its files');
}
