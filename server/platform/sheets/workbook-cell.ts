import { isScientific, readAmount } from '@core/fields/amount';
import type { Cell as StoredCell, CellValue } from 'hucre/xlsx';
import { dateToSerial, format, getFormatInfo } from 'numfmt';
import { SHEET_FAULTS } from './faults';
import type { Cell } from './grid';

const EXACT_DIGITS = 15;
/** Excel stores its usual date format with the month first, and shows it in the reader's order. */
const MONTH_FIRST = /\bmm?\\?[/-]dd?\\?[/-]y+/i;
/** A format that cannot be applied gives a row of #, which is then reported as an error cell. */
const IN_MEXICO = { locale: 'es-MX', throws: false };

function numberCell(value: number, pattern: string): Cell {
  const figure = String(Number(value.toPrecision(EXACT_DIGITS)));
  if (Math.abs(value) >= 10 ** EXACT_DIGITS)
    return { text: figure, fault: SHEET_FAULTS.longNumber };
  const shown = format(pattern, value, IN_MEXICO).trim();
  // With no format of its own, a number is rounded only to fit its column.
  const text = /^(?:general|@)$/i.test(pattern) || isScientific(shown) ? figure : shown;
  // A percentage or another currency is no amount in pesos, whatever number lies under it.
  if (readAmount(text.replace(/[\d.,]+/, '1')).fault && /[\d#]/.test(text)) return { text };

  // A formula's result that is shown to the cent is that amount. No other rounding counts.
  const { maxDecimals, scale } = getFormatInfo(pattern);
  const showsCents = text === shown && maxDecimals === 2 && scale === 1 && /\d/.test(text);
  // A fourth decimal tells 1.234 from a thousand and more.
  return { text, amount: showsCents ? text : figure.replace(/\.\d{3}$/, '$&0') };
}

function dateCell(value: Date, pattern = 'dd/mm/yyyy'): Cell {
  if (Number.isNaN(value.getTime())) return { text: '####' };
  const serial = dateToSerial(value, { ignoreTimezone: true });
  const text = format(pattern.replace(MONTH_FIRST, 'dd/mm/yyyy'), serial, IN_MEXICO);
  // A time of day, or a zero, is stored as a date at the start of Excel's calendar.
  return value.getUTCFullYear() > 1904
    ? { text, date: value.toISOString().slice(0, 10) }
    : { text };
}

/** A workbook's cell as Excel shows it in Mexico, with the exact date or amount under it. */
export function workbookCell(value: CellValue, details?: StoredCell): Cell {
  const pattern = details?.style?.numFmt;
  if (typeof value === 'number') return numberCell(value, pattern ?? 'General');
  if (value instanceof Date) return dateCell(value, pattern);
  if (typeof value === 'boolean') return { text: value ? 'VERDADERO' : 'FALSO' };
  if (value === null && details?.formula !== undefined)
    return { text: '', fault: SHEET_FAULTS.notCalculated };
  return { text: value ?? '' };
}
