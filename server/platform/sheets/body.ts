import { SHEET_FAULTS } from './faults';
import { hasContent, type Cell, type GridRow } from './grid';
import type { Header } from './header';

const TOTAL = /^\s*(?:gran |sub)?(?:total(?:es|s| general)?|sumas?):?\s*$/i;

function filledCells({ cells }: GridRow, places: number[]): Cell[] {
  return places.flatMap(place => cells[place] ?? []).filter(hasContent);
}

/** The rows to send: not one that has only a running number or a note, nor a row of totals. */
export function bodyOf(rows: readonly GridRow[], header: Header): GridRow[] {
  const wanted = [...header.places.values()].flat();
  const ofPeople = [...header.places].flatMap(([{ part }, places]) => (part ? places : []));
  const saysTotal = ({ text }: Cell): boolean => TOTAL.test(text);
  const isTotals = (line: GridRow): boolean =>
    ofPeople.length > 0 &&
    line.cells.some(saysTotal) &&
    filledCells(line, ofPeople).every(saysTotal);

  return rows.filter(line => {
    if (line.row <= header.row) return false;
    // Someone's row that has slipped out of its columns must be reported, and not lost.
    const hasAddress = line.cells.some(({ text }) => text.includes('@'));
    if (hasAddress || line.fault === SHEET_FAULTS.strayQuote) return true;
    return filledCells(line, wanted).length > 0 && !isTotals(line);
  });
}
