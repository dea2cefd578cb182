import { dependsOnSeparator, hasDecimalComma, isScientific } from '@core/fields/amount';
import { dependsOnOrder, hasMonthFirst } from '@core/fields/date';
import { VALUE_FAULTS } from '@core/fields/faults';
import type { Reading } from '@core/fields/reading';
import { readValue, type FieldRules } from '@core/fields/value';
import type { Translated } from '@core/locale';
import { toLine } from '@core/text';
import { SHEET_FAULTS } from './faults';
import type { Cell, GridRow } from './grid';

/** As Excel and LibreOffice write them in English and Spanish, and a column too narrow to show. */
const ERROR = /^(?:#N\/[AD]|#[¡¿]?\p{Lu}[\p{Lu}_ /0]+[!?]|#GETTING_DATA|#{3,}|Err:\d{3})$/u;
/** Spanish letters that were once read in the wrong encoding: UTF-8's, then DOS's or an old Mac's. */
const GARBLED = /\uFFFD|Ã[¡©\u00AD³º±¼‘“‰š]|\p{L}[¢£¤¥‚‡]\p{L}|\p{L}Ž\p{Ll}|\p{Ll}Ž/u;

/** One value in a foreign style casts doubt on each in its column that reads both ways. */
const FOREIGN_STYLES = {
  date: { isIn: hasMonthFirst, mayBeIn: dependsOnOrder, fault: SHEET_FAULTS.mixedDates },
  amount: { isIn: hasDecimalComma, mayBeIn: dependsOnSeparator, fault: SHEET_FAULTS.mixedAmounts },
  text: undefined,
};

const EMPTY: Cell = { text: '' };

/** What a spreadsheet may have done to a value. */
function damageTo(cell: Cell, { kind }: FieldRules): Translated | undefined {
  const shown = cell.text.trim();
  if (cell.fault) return cell.fault;
  if (ERROR.test(shown)) return SHEET_FAULTS.errorCell(shown);
  if (GARBLED.test(shown)) return SHEET_FAULTS.garbled(toLine(shown));
  return kind === 'text' && isScientific(shown) ? VALUE_FAULTS.lostDigits(shown) : undefined;
}

/** Reads one column's cell of any of these rows. A column that the sheet lacks is blank. */
export function columnReader(
  rules: FieldRules,
  place: number | undefined,
  rows: readonly GridRow[],
): (row: GridRow) => Reading {
  const cellIn = ({ cells }: GridRow): Cell => cells[place ?? -1] ?? EMPTY;
  const typedIn = (row: GridRow): string => cellIn(row)[rules.kind] ?? cellIn(row).text;
  const style = FOREIGN_STYLES[rules.kind];
  const foreign = style && rows.find(row => style.isIn(toLine(typedIn(row))));

  return row => {
    const [fault, typed] = [damageTo(cellIn(row), rules), typedIn(row)];
    if (fault) return { fault };
    if (foreign && style.mayBeIn(toLine(typed)))
      return { fault: style.fault(toLine(typed), foreign.row) };
    return readValue(rules, typed);
  };
}
