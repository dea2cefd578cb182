import { LacreError } from '@core/errors';
import { MAX_SHEET_BYTES, type Sheet, type SheetLayout } from '@core/fields/sheet';
import type { Locale } from '@core/locale';
import { createLane } from '../pdf-work/lane';
import {
  createProcessPool,
  HALF_SHARE_NICENESS,
  LOADER_MB,
  workerEntry,
} from '../pdf-work/process-pool';
import type { SheetTasks } from '../pdf-work/sheet-worker';
import type { Caps } from '../pdf-work/watchdog';
import type { Settings } from '../settings/settings';
import type { ScratchFile } from '../storage/storage';
import { refusedSheet, SHEET_FAULTS } from './faults';
import type { SheetFormat } from './sample';

const CAPS: Caps = { computeMs: 15_000, memoryMb: 768 + LOADER_MB };

/** Reads and writes spreadsheets in workers of its own. */
export interface Sheets {
  /** Whatever is wrong with the file is among the result's problems. */
  read(file: ScratchFile, layout: SheetLayout, accountId: string): Promise<Sheet>;
  /** The headings alone: an example row could be sent by mistake. */
  sample(
    layout: SheetLayout,
    locale: Locale,
    format: SheetFormat,
    accountId: string,
  ): Promise<Uint8Array>;
  close(): void;
}

export function createSheets(settings: Pick<Settings, 'pdfWorkers' | 'workerFolder'>): Sheets {
  const entry = workerEntry('sheet-worker', settings.workerFolder);
  const pool = createProcessPool<SheetTasks>(entry, HALF_SHARE_NICENESS);
  const lane = createLane(settings.pdfWorkers, 1);

  return {
    async read({ path, sizeBytes }, layout, accountId) {
      if (sizeBytes > MAX_SHEET_BYTES) return refusedSheet(SHEET_FAULTS.tooLarge);
      try {
        return await lane.run(sizeBytes, () => pool.run('read', { path, layout }, CAPS), accountId);
      } catch (error) {
        const passedCaps = error instanceof LacreError && error.problem === 'pdf_too_complex';
        if (passedCaps) return refusedSheet(SHEET_FAULTS.tooLarge);
        throw error;
      }
    },

    sample: (layout, locale, format, accountId) =>
      lane.run(0, () => pool.run('sample', { layout, locale, format }, CAPS), accountId),

    close: pool.close,
  };
}
