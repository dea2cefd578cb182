import { MAX_SHEET_ROWS, type SheetLayout } from '@core/fields/sheet';
import type { Locale, Translated } from '@core/locale';
import type { FieldKind } from '@core/schemas/template-field';
import { stringify } from 'csv-stringify/sync';
import { writeXlsx, type Cell } from 'hucre/xlsx';
import { columnsOf } from './columns';

export type SheetFormat = 'xlsx' | 'csv';

interface Sample {
  layout: SheetLayout;
  locale: Locale;
  format: SheetFormat;
}

const SHEET_NAME: Translated = { en: 'Envelopes', es: 'Sobres' };
/** In a text cell, Excel leaves a postal code's zeros and all 18 digits of an account alone. */
const FORMATS: Record<FieldKind, string> = { text: '@', date: 'dd/mm/yyyy', amount: '"$"#,##0.00' };
/** The library formats cells and not columns, so a very wide sheet gets fewer rows of them. */
const MAX_FORMATTED_CELLS = 60_000;

function workbookOf(kinds: ReadonlyMap<string, FieldKind>, name: string): Promise<Uint8Array> {
  const headings = [...kinds.keys()];
  const rowCount = Math.min(MAX_SHEET_ROWS, Math.floor(MAX_FORMATTED_CELLS / kinds.size));
  const cells = new Map<string, Partial<Cell>>();
  for (const [column, [value, kind]] of [...kinds].entries()) {
    cells.set(`0,${column}`, { value, style: { numFmt: FORMATS.text, font: { bold: true } } });
    const blank = { value: null, style: { numFmt: FORMATS[kind] } };
    for (let row = 1; row <= rowCount; row++) cells.set(`${row},${column}`, blank);
  }
  const columns = headings.map(({ length }) => ({ width: Math.min(Math.max(length + 4, 24), 60) }));
  return writeXlsx({
    sheets: [{ name, rows: [headings], cells, columns, freezePane: { rows: 1 } }],
  });
}

export async function writeSample({ layout, locale, format }: Sample): Promise<Uint8Array> {
  // A field named as a slot's column shares it.
  const kinds = new Map(
    columnsOf(layout).map(({ heading, rules }) => [heading[locale], rules.kind]),
  );
  if (format === 'xlsx') return workbookOf(kinds, SHEET_NAME[locale]);
  // Without the mark, Excel reads UTF-8 as Windows-1252.
  const options = { bom: true, escape_formulas: true, record_delimiter: 'windows' };
  return Buffer.from(stringify([[...kinds.keys()]], options));
}
