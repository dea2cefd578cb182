import type { Translated } from '@core/locale';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import type { Column } from './columns';
import { SHEET_FAULTS } from './faults';
import { ENOUGH_ROWS, hasContent, HEADER_WITHIN, type Cell, type Grid, type GridRow } from './grid';
import { findHeader } from './header';

const DELIMITERS = [',', ';', '\t', '|'];
/** Excel obeys this line, and neither shows nor counts it. */
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
const NOT_A_TABLE = /^[^]{0,16}\0|^\s*(?:%PDF-|<[?!a-z]|\{\\rtf)/i;
/** How programs keep Excel off a number's zeros, and quotes after a separator and a space. */
const WRAPPED = /^="(.*)"$|^'(\d+)$|^ +"(.*)" *$/;

function cellOf(written: string): Cell {
  return { text: written.replace(WRAPPED, '$1$2$3') };
}

function rowsOf(text: string, delimiter: string, limit: number): GridRow[] {
  const rows: GridRow[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text, however little of it is wanted.
    fastMode: false,
    step({ data, errors }, parser) {
      row++;
      const cells = data.map(cellOf);
      const fault = errors.length > 0 ? SHEET_FAULTS.strayQuote : undefined;
      if (cells.some(hasContent)) rows.push({ row, cells, fault });
      if (rows.length >= limit) parser.abort();
    },
  });
  return rows;
}

/** An unquoted "250,000.00" is two cells, and moves each value after it into another's column. */
function markShifted(rows: GridRow[], header: GridRow): void {
  const body = rows.filter(({ row }) => row > header.row);
  const width = header.cells.findLastIndex(hasContent) + 1;
  const isPadded = width < header.cells.length;
  const usual = Math.max(header.cells.length, Math.min(...body.map(({ cells }) => cells.length)));
  for (const row of body) {
    // A spreadsheet pads every row alike, so there a cell with no heading is only a note.
    const spills = !isPadded && row.cells.slice(width).some(hasContent);
    if (spills || row.cells.length > (isPadded ? header.cells.length : usual))
      row.fault ??= SHEET_FAULTS.extraCells;
  }
}

export function readCsv(bytes: Buffer, columns: readonly Column[]): Grid[] | Translated {
  const decoded = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (NOT_A_TABLE.test(decoded)) return SHEET_FAULTS.otherFormat;
  const lines = decoded.replace(/\r*\n|\r/g, '\n');
  const text = lines.replace(SEPARATOR_LINE, '').trimEnd();

  // Amounts and titles are full of commas, so the separator is the one that brings out the header.
  const stated = SEPARATOR_LINE.exec(lines)?.[1];
  const { delimiter, header } = (stated ? [stated] : DELIMITERS)
    .map(each => ({
      delimiter: each,
      header: findHeader(rowsOf(text, each, HEADER_WITHIN), columns),
    }))
    .reduce((best, next) => (next.header.places.size > best.header.places.size ? next : best));
  const rows = rowsOf(text, delimiter, ENOUGH_ROWS);
  markShifted(rows, header);
  return [{ name: '', rows }];
}
