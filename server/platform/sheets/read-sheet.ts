import {
  MAX_SHEET_ROWS,
  type Sheet,
  type SheetLayout,
  type SheetProblem,
  type SheetRow,
} from '@core/fields/sheet';
import type { Translated } from '@core/locale';
import { toLine } from '@core/text';
import { colToLetter } from 'hucre/xlsx';
import { bodyOf } from './body';
import { columnsOf, gather, type Column } from './columns';
import { refusedSheet, SHEET_FAULTS } from './faults';
import type { Grid, GridRow } from './grid';
import { findHeader, type Header } from './header';
import { columnReader } from './read-column';
import { readCsv } from './read-csv';
import { readWorkbook } from './read-workbook';

interface Table {
  name: string;
  header: Header;
  body: GridRow[];
}

const [ZIP, COMPOUND_FILE] = ['504b0304', 'd0cf11e0'];

/** By its contents: programs give a CSV the name .xls, and phones give a file no name at all. */
async function gridsOf(bytes: Buffer, columns: readonly Column[]): Promise<Grid[] | Translated> {
  const start = bytes.toString('hex', 0, 4);
  if (start === COMPOUND_FILE) return SHEET_FAULTS.oldOrLocked;
  return start === ZIP ? readWorkbook(bytes) : readCsv(bytes, columns);
}

function headingOf({ cells, places }: Header, column: Column): string {
  return toLine(cells[places.get(column)?.[0] ?? -1]?.text ?? column.heading.es);
}

function headerProblems(header: Header, columns: readonly Column[]): SheetProblem[] {
  if (header.fault === SHEET_FAULTS.strayQuote)
    return [{ row: header.row, column: null, message: header.fault }];
  return columns.flatMap(column => {
    const places = header.places.get(column) ?? [];
    const where = { row: header.row, column: headingOf(header, column) };
    if (places.length > 1)
      return { ...where, message: SHEET_FAULTS.repeatedColumn(places.map(colToLetter)) };
    const isMissing = places.length === 0 && column.isNeeded;
    return isMissing ? { ...where, message: SHEET_FAULTS.missingColumn(column.heading) } : [];
  });
}

function readTable({ header, body }: Table, columns: readonly Column[]): Sheet {
  const headings = gather(columns, column => headingOf(header, column));
  const problems = headerProblems(header, columns);
  if (problems.length > 0) return { rows: [], problems, headings };
  if (body.length === 0) return refusedSheet(SHEET_FAULTS.noRows);
  if (body.length > MAX_SHEET_ROWS) return refusedSheet(SHEET_FAULTS.tooManyRows);

  const readers = new Map(
    columns.map(each => [each, columnReader(each.rules, header.places.get(each)?.[0], body)]),
  );
  function readRow(line: GridRow): SheetRow {
    const { row } = line;
    if (line.fault) problems.push({ row, column: null, message: line.fault });
    const cells = gather(columns, column => {
      const { text = '', fault } = readers.get(column)?.(line) ?? {};
      if (fault && !line.fault)
        problems.push({ row, column: headingOf(header, column), message: fault });
      return text;
    });
    return { row, ...cells };
  }
  return { rows: body.map(readRow), problems, headings };
}

/** Reads a CSV or XLSX file. Of a workbook's sheets, it takes the one that has the columns. */
export async function readSheet(bytes: Buffer, layout: SheetLayout): Promise<Sheet> {
  const columns = columnsOf(layout);
  const grids = await gridsOf(bytes, columns);
  if (!Array.isArray(grids)) return refusedSheet(grids);

  const tables = grids
    .filter(({ rows }) => rows.length > 0)
    .map(({ name, rows }): Table => {
      const header = findHeader(rows, columns);
      return { name, header, body: bodyOf(rows, header) };
    })
    .sort((a, b) => b.header.places.size - a.header.places.size);
  const complete = tables.filter(
    ({ header, body }) =>
      body.length > 0 && columns.every(column => !column.isNeeded || header.places.has(column)),
  );
  if (complete.length > 1)
    return refusedSheet(SHEET_FAULTS.severalSheets(complete.map(({ name }) => toLine(name))));
  const table = complete[0] ?? tables[0];
  return table ? readTable(table, columns) : refusedSheet(SHEET_FAULTS.noRows);
}
