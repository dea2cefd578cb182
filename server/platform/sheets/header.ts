import { toLine } from '@core/text';
import type { Column } from './columns';
import { HEADER_WITHIN, type GridRow } from './grid';

export interface Header extends GridRow {
  /** For each column that was found, the cells that name it. */
  places: Map<Column, number[]>;
}

const withoutCase = (heading: string): string => toLine(heading).toLowerCase();

/** From the strictest, so that fields named "Año" and "ano" each find their own. */
const COMPARISONS: ((heading: string) => string)[] = [
  toLine,
  withoutCase,
  heading => withoutCase(heading.normalize('NFKD').replace(/\p{M}|^'/gu, '')),
  heading => withoutCase(heading.normalize('NFKD').replace(/[^\p{L}\p{N}]/gu, '')),
];

/** Gives the columns that a heading names. It names several only if they are spelled alike. */
function matcherOf(columns: readonly Column[]): (heading: string) => Column[] {
  const spelled = columns.flatMap(column => column.spellings.map(text => ({ column, text })));
  const indexes = COMPARISONS.map(keyOf => {
    const index = new Map<string, typeof spelled>();
    for (const each of spelled) {
      const key = keyOf(each.text);
      if (key) index.set(key, [...(index.get(key) ?? []), each]);
    }
    return { keyOf, index };
  });
  return heading => {
    const found = indexes.map(({ keyOf, index }) => index.get(keyOf(heading))).find(Boolean) ?? [];
    const areAlike = new Set(found.map(({ text }) => withoutCase(text))).size === 1;
    return areAlike ? found.map(({ column }) => column) : [];
  };
}

/** A field named "Cliente nombre" gives the slot its name only if no other column does. */
function preferOwnCells(places: Header['places']): void {
  const ofFields = new Set([...places].flatMap(([{ part }, cells]) => (part ? [] : cells)));
  for (const [column, cells] of places) {
    const own = cells.filter(place => !ofFields.has(place));
    if (own.length > 0) places.set(column, own);
  }
}

/** The first of the rows that name the most columns. What lies above it is a title. */
export function findHeader(rows: readonly GridRow[], columns: readonly Column[]): Header {
  const columnsNamed = matcherOf(columns);
  let best: Header = { row: 1, cells: [], ...rows[0], places: new Map() };
  for (const row of rows.slice(0, HEADER_WITHIN)) {
    const places = new Map<Column, number[]>();
    for (const [place, { text }] of row.cells.entries()) {
      for (const column of text ? columnsNamed(text) : [])
        places.set(column, [...(places.get(column) ?? []), place]);
    }
    if (places.size > best.places.size) best = { ...row, places };
  }
  preferOwnCells(best.places);
  return best;
}
