import { toLine } from '@core/text';
import { stringify } from 'csv-stringify/sync';

/** Without it, Excel reads the file as Windows-1252. */
export const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA = /^['=+\-@＝＋－＠]/;
/** Excel shows a longer one with an exponent. */
const PLAIN_NUMBER = /^(0|[1-9]\d{0,10})$/;
const MONTH_NAME =
  /ene(ro)?|jan(uary)?|feb(rero|ruary)?|mar(zo|ch)?|a[bp]r(il)?|mayo?|jun(io|e)?|jul(io|y)?|ago(sto)?|aug(ust)?|sep(tiembre|tember|t)?|oct(ubre|ober)?|nov(iembre|ember)?|dic(iembre)?|dec(ember)?/i;
const NUMBER_OR_DATE = /^(?=.*\d)[\d\s.,:/$%()-]+(e[+-]?\d+|[ap]\.? ?m?\.?)?$/i;

function wouldBeMisread(text: string): boolean {
  if (FORMULA.test(text)) return true;
  return !PLAIN_NUMBER.test(text) && NUMBER_OR_DATE.test(text.replace(MONTH_NAME, ' '));
}

/**
 * Anyone's text as a cell. An apostrophe goes before what a spreadsheet would run as a formula, or
 * turn into a number or a date, as it does with 00142 and 3-12. Quotation marks prevent neither.
 */
export function textCell(text: string): string {
  const line = toLine(text);
  return wouldBeMisread(line) ? `'${line}` : line;
}

export function textOfCell(cell: string): string {
  return cell.replace(/^'/, '');
}

/** Mexico's Excel parts cells at commas. */
export function csvLines(rows: (string | number)[][]): string {
  return stringify(rows, { record_delimiter: 'windows', quoted_match: /;/ });
}
