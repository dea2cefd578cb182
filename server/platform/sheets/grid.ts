import { MAX_SHEET_ROWS } from '@core/fields/sheet';
import type { Translated } from '@core/locale';

/** How many rows that are not empty may lead down to the header. */
export const HEADER_WITHIN = 50;
/** A reader may stop here: the sheet is then sure to have too many. */
export const ENOUGH_ROWS = HEADER_WITHIN + MAX_SHEET_ROWS + 1;

export interface Cell {
  /** What the spreadsheet shows. */
  text: string;
  /** What a workbook knows beyond that, for a field of each kind. */
  date?: string;
  amount?: string;
  fault?: Translated;
}

export interface GridRow {
  /** As the spreadsheet shows it. */
  row: number;
  cells: Cell[];
  fault?: Translated;
}

/** One sheet of a file, without its empty rows. */
export interface Grid {
  name: string;
  rows: GridRow[];
}

export function hasContent({ text, fault }: Cell): boolean {
  return fault !== undefined || /[^\s\p{C}]/u.test(text);
}
