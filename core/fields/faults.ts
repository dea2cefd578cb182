import type { Translated } from '../locale';

const QUOTED_LENGTH = 40;

export function quoted(text: string): string {
  const characters = [...text];
  const rest = characters.length > QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, QUOTED_LENGTH).join('')}${rest}”`;
}

/** Why a value cannot be read or drawn. Whoever shows one names the field beside it. */
export const VALUE_FAULTS = {
  notDate: (typed: string) => ({
    en: `${quoted(typed)} is not a date. Write day, month and year, as in 31/01/2027`,
    es: `${quoted(typed)} no es una fecha. Escribe día, mes y año, como 31/01/2027`,
  }),
  noSuchDay: (typed: string) => ({
    en: `${quoted(typed)} is not on the calendar`,
    es: `${quoted(typed)} no existe en el calendario`,
  }),
  monthFirst: (typed: string) => ({
    en: `${quoted(typed)} has the month first. Write the day first, as in 31/01/2027`,
    es: `${quoted(typed)} tiene el mes primero. Escribe primero el día, como 31/01/2027`,
  }),
  shortYear: (typed: string) => ({
    en: `The century of ${quoted(typed)} is ambiguous. Write the year with four digits`,
    es: `El siglo de ${quoted(typed)} es ambiguo. Escribe el año con cuatro dígitos`,
  }),
  numberForDate: (typed: string) => ({
    en: `${quoted(typed)} is a number. Write a date such as 31/01/2027, or format the cell as a date`,
    es: `${quoted(typed)} es un número. Escribe una fecha como 31/01/2027 o da formato de fecha a la celda`,
  }),
  notAmount: (typed: string) => ({
    en: `${quoted(typed)} is not an amount in pesos. Write one such as $250,000.00`,
    es: `${quoted(typed)} no es un importe en pesos. Escribe uno como $250,000.00`,
  }),
  ambiguousAmount: (typed: string) => ({
    en: `${quoted(typed)} is ambiguous: its separator may mark thousands or decimals. Write it with cents, as in 1,234.00`,
    es: `${quoted(typed)} es ambiguo: el separador puede ser de miles o de decimales. Escríbelo con centavos, como 1,234.00`,
  }),
  pastCents: (typed: string) => ({
    en: `${quoted(typed)} has more than two decimals. Round it to cents`,
    es: `${quoted(typed)} tiene más de dos decimales. Redondéalo a centavos`,
  }),
  lostDigits: (typed: string) => ({
    en: `${quoted(typed)} is in scientific notation and may have lost digits. Write it in full, as text`,
    es: `${quoted(typed)} está en notación científica y pudo perder dígitos. Escríbelo completo, como texto`,
  }),
  tooManyCharacters: (limit: number) => ({
    en: `It does not fit: this field takes at most ${limit.toLocaleString('en-US')} characters`,
    es: `No cabe: este campo admite hasta ${limit.toLocaleString('en-US')} caracteres`,
  }),
  doesNotFit: (page: number) => ({
    en: `It does not fit its box on page ${page} at a readable size. Shorten it or enlarge the box`,
    es: `No cabe en su recuadro de la página ${page} con letra legible. Acórtalo o agranda el recuadro`,
  }),
  cannotBeDrawn(letter: string) {
    const points = Array.from(letter, character => character.codePointAt(0) ?? 0).slice(0, 4);
    const codes = points.map(point => `U+${point.toString(16).toUpperCase().padStart(4, '0')}`);
    const named = `${quoted(letter)} (${codes.join(' ')})`;
    return {
      en: `The character ${named} cannot be drawn in the document. Remove or replace it`,
      es: `El carácter ${named} no se puede escribir en el documento. Quítalo o cámbialo`,
    };
  },
} satisfies Record<string, (detail: never) => Translated>;
