import type { Translated } from '@core/locale';
import { readXlsx, type Sheet as Worksheet } from 'hucre/xlsx';
import { fromBufferPromise } from 'yauzl';
import { SHEET_FAULTS } from './faults';
import { ENOUGH_ROWS, hasContent, type Grid, type GridRow } from './grid';
import { workbookCell } from './workbook-cell';

/** Twice what 5,000 rows of 150 columns take. An archive that lies about it meets the worker's caps. */
const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;

async function archiveFault(bytes: Buffer): Promise<Translated | undefined> {
  let [unpacked, isWorkbook] = [0, false];
  for await (const entry of (await fromBufferPromise(bytes)).eachEntry()) {
    unpacked += entry.uncompressedSize;
    isWorkbook ||= /workbook\d*\.xml$/i.test(entry.fileName);
  }
  if (!isWorkbook) return SHEET_FAULTS.otherFormat;
  return unpacked > MAX_UNPACKED_BYTES ? SHEET_FAULTS.tooLarge : undefined;
}

function gridOf({ name, rows: values, cells: details, rowDefs, merges = [] }: Worksheet): Grid {
  const formulas = [...(details ?? [])].filter(([, cell]) => cell.formula !== undefined);
  const withFormulas = new Set(formulas.map(([place]) => Number.parseInt(place)));
  const rows = new Map<number, GridRow>();
  for (const [index, line] of values.entries()) {
    if (rows.size >= ENOUGH_ROWS) break;
    if (line.every(value => value === null) && !withFormulas.has(index)) continue;
    const cells = line.map((value, at) => workbookCell(value, details?.get(`${index},${at}`)));
    const fault = rowDefs?.get(index)?.hidden ? SHEET_FAULTS.hiddenRow : undefined;
    if (cells.some(hasContent)) rows.set(index, { row: index + 1, cells, fault });
  }

  // A cell that is merged down over several rows shows its value for all of them.
  for (const { startRow, endRow, startCol } of merges) {
    const cell = rows.get(startRow)?.cells[startCol];
    for (let index = startRow + 1; cell && index <= Math.min(endRow, values.length); index++)
      rows.get(index)?.cells.splice(startCol, 1, cell);
  }
  return { name, rows: [...rows.values()] };
}

/** The sheets that show. */
export async function readWorkbook(bytes: Buffer): Promise<Grid[] | Translated> {
  const fault = await archiveFault(bytes).catch(() => SHEET_FAULTS.damaged);
  if (fault) return fault;
  const workbook = await readXlsx(bytes, { readStyles: true }).catch(() => null);
  if (!workbook) return SHEET_FAULTS.damaged;
  return workbook.sheets.filter(({ hidden, veryHidden }) => !hidden && !veryHidden).map(gridOf);
}
