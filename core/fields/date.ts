import { VALUE_FAULTS } from './faults';
import type { Reading } from './reading';

const MONTHS = {
  es: 'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  en: 'january february march april may june july august september october november december',
};
const [SPANISH_MONTHS, ENGLISH_MONTHS] = [MONTHS.es.split(' '), MONTHS.en.split(' ')];

/** A later two-digit year could as well be someone's birth as a loan's end. */
const LAST_SHORT_YEAR = 39;

const WEEKDAY = /^(?:lunes|martes|mi[eé]rcoles|jueves|viernes|s[aá]bado|domingo|[a-z]+day),? /;
/** Any other time with a zone may fall on another day in Mexico. */
const TIME = /(?:t|,? )(?:\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]\.? ?m\.?)?|00:00:00(?:\.0+)?z)$/;
const ORDINAL = /(\d)(?:\.?[°º]|ro|o|st|nd|rd|th)(?=[ ,.])/;

interface Parts {
  day: string;
  month: string;
  year: string;
  /** Only custom says which of the first two numbers is the day. */
  isByCustom: boolean;
}

function partsOf(typed: string): Parts | undefined {
  const words = typed
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(ORDINAL, '$1')
    .replace(/^((?:19|20)\d\d)([01]\d)(\d\d)$/, '$1-$2-$3')
    .split(/[ ,./\u2010-\u2015-]+/)
    .filter(word => !['', 'de', 'del'].includes(word));
  if (words.length !== 3) return undefined;
  const [first = '', second = '', third = ''] = words;
  if (/^\d{4}$/.test(first)) return { year: first, month: second, day: third, isByCustom: false };
  if (/^\D/.test(first)) return { month: first, day: second, year: third, isByCustom: false };
  return { day: first, month: second, year: third, isByCustom: /^\d+$/.test(second) };
}

function monthNumber(word: string): number | undefined {
  if (/^\d\d?$/.test(word)) return Number(word);
  const start = word.replace(/^set/, 'sept');
  const index = [...SPANISH_MONTHS, ...ENGLISH_MONTHS].findIndex(name => name.startsWith(start));
  return word.length >= 3 && index >= 0 ? (index % 12) + 1 : undefined;
}

function isOnCalendar(year: number, month: number, day: number): boolean {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
}

/** Reads a date with the day first, as in Mexico, and writes it as "31 de enero de 2027". */
export function readDate(typed: string): Reading {
  const parts = partsOf(typed);
  const month = parts && monthNumber(parts.month);
  if (
    !parts ||
    month === undefined ||
    !/^\d\d? (?:[12]\d)?\d\d$/.test(`${parts.day} ${parts.year}`)
  )
    return {
      fault: VALUE_FAULTS[/^\d{5}(\.\d+)?$/.test(typed) ? 'numberForDate' : 'notDate'](typed),
    };

  const isShort = parts.year.length === 2;
  if (isShort && Number(parts.year) > LAST_SHORT_YEAR)
    return { fault: VALUE_FAULTS.shortYear(typed) };
  const [day, year] = [Number(parts.day), Number(parts.year) + (isShort ? 2000 : 0)];
  if (isOnCalendar(year, month, day))
    return { text: `${day} de ${SPANISH_MONTHS[month - 1]} de ${year}` };
  return { fault: VALUE_FAULTS[hasMonthFirst(typed) ? 'monthFirst' : 'noSuchDay'](typed) };
}

/** Such as 01/31/2027, which is a date only in that order. */
export function hasMonthFirst(typed: string): boolean {
  const parts = partsOf(typed);
  if (!parts?.isByCustom || Number(parts.month) <= 12) return false;
  return isOnCalendar(Number(parts.year), Number(parts.day), Number(parts.month));
}

/** Such as 01/02/2027, which is another date with the month first. */
export function dependsOnOrder(typed: string): boolean {
  const parts = partsOf(typed);
  const [day, month] = [Number(parts?.day), Number(parts?.month)];
  return parts?.isByCustom === true && day !== month && Math.max(day, month) <= 12;
}
