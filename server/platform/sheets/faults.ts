import { quoted } from '@core/fields/faults';
import { MAX_SHEET_ROWS, type Sheet } from '@core/fields/sheet';
import type { Translated } from '@core/locale';

const MAX_ROWS = MAX_SHEET_ROWS.toLocaleString('en-US');

/** Each says what to do about it. */
export const SHEET_FAULTS = {
  otherFormat: {
    en: 'This file is not CSV or XLSX. In your spreadsheet, save or export it as Excel (.xlsx)',
    es: 'Este archivo no es CSV ni XLSX. En tu hoja de cálculo, guárdalo o expórtalo como Excel (.xlsx)',
  },
  oldOrLocked: {
    en: 'This is an old Excel file (.xls) or has a password. Save it as .xlsx with no password',
    es: 'Este archivo es de un Excel antiguo (.xls) o tiene contraseña. Guárdalo como .xlsx sin contraseña',
  },
  damaged: {
    en: 'This file is damaged or incomplete. Open it in your spreadsheet and save it again',
    es: 'Este archivo está dañado o incompleto. Ábrelo en tu hoja de cálculo y guárdalo de nuevo',
  },
  tooLarge: {
    en: `This file holds too much. Copy only the rows to send, up to ${MAX_ROWS}, into a new one`,
    es: `Este archivo contiene demasiado. Copia a uno nuevo solo las filas por enviar, hasta ${MAX_ROWS}`,
  },
  tooManyRows: {
    en: `The sheet has more than ${MAX_ROWS} rows. Split it into several files`,
    es: `La hoja tiene más de ${MAX_ROWS} filas. Divídela en varios archivos`,
  },
  noRows: {
    en: 'The sheet has no rows to send. Add one for each envelope, under the headings',
    es: 'La hoja no tiene filas por enviar. Agrega una por cada sobre, debajo de los encabezados',
  },
  severalSheets: (names: string[]) => ({
    en: `Several sheets have these columns: ${names.map(quoted).join(', ')}. Keep only the one to send`,
    es: `Varias hojas tienen estas columnas: ${names.map(quoted).join(', ')}. Deja solo la que vas a enviar`,
  }),
  missingColumn: (heading: Translated) => ({
    en: `The column “${heading.en}” is missing. Add it, as in the sample sheet`,
    es: `Falta la columna “${heading.es}”. Agrégala, como en la hoja de ejemplo`,
  }),
  repeatedColumn: (letters: string[]) => ({
    en: `This heading is in columns ${letters.join(', ')}. Keep only one`,
    es: `Este encabezado está en las columnas ${letters.join(', ')}. Deja solo una`,
  }),
  hiddenRow: {
    en: 'This row is hidden or filtered out. Show it to send it, or delete it',
    es: 'Esta fila está oculta o filtrada. Muéstrala para enviarla, o elimínala',
  },
  strayQuote: {
    en: 'A quotation mark in this row is unclosed or misplaced. Correct it, or save the sheet as .xlsx',
    es: 'Esta fila tiene comillas sin cerrar o fuera de lugar. Corrígelas o guarda la hoja como .xlsx',
  },
  extraCells: {
    en: 'This row has more cells than there are headings. Put quotation marks around a value that holds the separator',
    es: 'Esta fila tiene más celdas que encabezados. Pon entre comillas el valor que contenga el separador',
  },
  errorCell: (shown: string) => ({
    en: `The cell shows the error ${quoted(shown)}. Correct its formula or type the value`,
    es: `La celda muestra el error ${quoted(shown)}. Corrige su fórmula o escribe el valor`,
  }),
  notCalculated: {
    en: 'This formula has no saved result. Open the file in your spreadsheet and save it again',
    es: 'Esta fórmula no tiene resultado guardado. Abre el archivo en tu hoja de cálculo y guárdalo de nuevo',
  },
  longNumber: {
    en: 'Excel keeps only 15 digits of a number. Format the cell as text and type it again',
    es: 'Excel solo conserva 15 dígitos de un número. Da formato de texto a la celda y escríbelo de nuevo',
  },
  garbled: (shown: string) => ({
    en: `The accents in ${quoted(shown)} are garbled. Correct them and save the sheet as .xlsx or CSV UTF-8`,
    es: `Los acentos de ${quoted(shown)} están dañados. Corrígelos y guarda la hoja como .xlsx o CSV UTF-8`,
  }),
  mixedDates: (shown: string, row: number) => ({
    en: `${quoted(shown)} is ambiguous, since row ${row} has the month first. Write the whole column with the day first`,
    es: `${quoted(shown)} es ambigua, porque la fila ${row} tiene el mes primero. Escribe toda la columna con el día primero`,
  }),
  mixedAmounts: (shown: string, row: number) => ({
    en: `${quoted(shown)} is ambiguous, since row ${row} has a decimal comma. Write it with cents`,
    es: `${quoted(shown)} es ambiguo, porque la fila ${row} usa coma decimal. Escríbelo con centavos`,
  }),
} satisfies Record<string, Translated | ((...details: never[]) => Translated)>;

export function refusedSheet(message: Translated): Sheet {
  const problems = [{ row: null, column: null, message }];
  return { rows: [], problems, headings: { people: {}, values: {} } };
}
