import { VALUE_FAULTS } from './faults';
import type { Reading } from './reading';

const PESOS_BEFORE = /^(-?) ?(?:mxn?)? ?\$? ?/;
const PESOS_AFTER = / ?\$?(?: ?pesos)?(?: ?(?:mxn|m\.? ?n\.?))?$/;

/** In Mexico an apostrophe may set off the millions. */
const WITH_POINT = /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.(\d+))?$/;
const WITH_COMMA = /^(\d+|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d{1,2}))?$/;
const ONE_SEPARATOR = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** As a spreadsheet shortens a long number. */
export function isScientific(typed: string): boolean {
  return /^-?\d(?:[.,]\d+)?e[+-]\d+$/i.test(typed);
}

/** Scientific notation in plain digits, if it has them all down to the cents. */
function writtenOut(figure: string): string {
  const [, first, rest = '', exponent] = /^(\d)[.,](\d+)e\+(\d+)$/.exec(figure) ?? [];
  const places = Number(exponent);
  if (!first || rest.length < places + 2) return figure;
  return `${first}${rest.slice(0, places)}.${rest.slice(places)}00`;
}

function figureOf(typed: string): { figure: string; isNegative: boolean } {
  const signed = typed
    .toLowerCase()
    .replace(/[−–]/g, '-')
    .replace(/[’´]/g, "'")
    .replace(/^\$? ?\((.+)\)$/, '-$1')
    .replace(PESOS_BEFORE, '$1')
    .replace(PESOS_AFTER, '');
  return { figure: writtenOut(signed.replace(/^- ?/, '')), isNegative: signed.startsWith('-') };
}

/** Reads pesos and writes them as "$250,000.00". It works on the digits, so none is ever rounded. */
export function readAmount(typed: string): Reading {
  // Excel's accounting format shows zero as a dash.
  if (/^\$ ?-$/.test(typed)) return { text: '$0.00' };
  const { figure, isNegative } = figureOf(typed);
  if (isScientific(figure)) return { fault: VALUE_FAULTS.lostDigits(typed) };
  if (ONE_SEPARATOR.test(figure) && figure.includes('.'))
    return { fault: VALUE_FAULTS.ambiguousAmount(typed) };

  const match = figure ? (WITH_POINT.exec(figure) ?? WITH_COMMA.exec(figure)) : null;
  if (!match) return { fault: VALUE_FAULTS.notAmount(typed) };
  const [, whole = '', decimals = ''] = match;
  if (/[1-9]/.test(decimals.slice(2))) return { fault: VALUE_FAULTS.pastCents(typed) };

  const pesos = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const cents = decimals.slice(0, 2).padEnd(2, '0');
  const sign = isNegative && /[1-9]/.test(pesos + cents) ? '-' : '';
  return { text: `${sign}$${pesos.replace(/\B(?=(?:\d{3})+$)/g, ',')}.${cents}` };
}

/** Such as 1.234,50, which is an amount only where a comma marks the decimals. */
export function hasDecimalComma(typed: string): boolean {
  const { figure } = figureOf(typed);
  return WITH_COMMA.test(figure) && !WITH_POINT.test(figure);
}

/** Such as 1,234, which is another amount where a comma marks the decimals. */
export function dependsOnSeparator(typed: string): boolean {
  return ONE_SEPARATOR.test(figureOf(typed).figure);
}
