import { LOCALES } from '@core/locale';
import { INDEX_COLUMNS, INDEX_NAME, type IndexColumn } from '@core/messages/export-index';
import { ensure } from '@evidence/pki/ensure';
import { textOfCell } from '@server/platform/csv';
import { isUtf8 } from 'node:buffer';
import { posix } from 'node:path';
import Papa from 'papaparse';

const FACTS = ['envelopeId', 'title', 'document', 'originalSha256', 'signedSha256'] as const;
const PATHS = ['signedPath', 'evidencePath'] as const;

/** What the index says of a document that its seal says too. */
export type IndexedFacts = Record<(typeof FACTS)[number], string>;

export interface ListedFile {
  path: string;
  isEvidence: boolean;
  facts: IndexedFacts;
}

export function isIndex({ path }: { path: string }): boolean {
  return Object.values(INDEX_NAME).includes(posix.basename(path));
}

/** The files that an index lists, in either language, also after Excel has saved it again. */
export function readExportIndex(indexPath: string, bytes: Buffer): ListedFile[] {
  const text = new TextDecoder(isUtf8(bytes) ? 'utf-8' : 'windows-1252').decode(bytes);
  const delimiter = /[,;]/.exec(text)?.[0];
  const [titles = [], ...rows] = Papa.parse<string[]>(text, { delimiter }).data;
  const placeOf = (column: IndexColumn): number =>
    titles.findIndex(title => LOCALES.some(locale => INDEX_COLUMNS[column][locale] === title));
  for (const column of [...FACTS, ...PATHS]) {
    ensure(placeOf(column) >= 0, `It has no column "${INDEX_COLUMNS[column].en}"`);
  }

  return rows.flatMap(row => {
    const cell = (column: IndexColumn): string => textOfCell(row[placeOf(column)] ?? '');
    if (!cell('signedSha256') && !PATHS.some(cell)) return [];
    const facts = Object.fromEntries(FACTS.map(fact => [fact, cell(fact)])) as IndexedFacts;
    return PATHS.map(column => ({
      path: posix.join(posix.dirname(indexPath), cell(column)).normalize('NFC'),
      isEvidence: column === 'evidencePath',
      facts,
    }));
  });
}
