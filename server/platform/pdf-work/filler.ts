import type { FieldValues } from '@core/schemas/template-field';
import type { PdfField } from '@evidence/fill/find-fields';
import type { Misfit, PlacedBox } from '@evidence/fill/prepare-template';
import type { PdfFacts } from '@evidence/pdf/inspect-pdf';
import type { Settings } from '../settings/settings';
import { withScratchPath } from '../storage/scratch';
import type { ScratchFile, Storage, StoredFile } from '../storage/storage';
import { withCheckedCopy, type StoredOriginal } from './checked-copy';
import type { FillTasks, TemplateFile } from './fill-worker';
import { createLane } from './lane';
import { createProcessPool, HALF_SHARE_NICENESS, LOADER_MB, workerEntry } from './process-pool';
import type { Caps } from './watchdog';

/** The first row reads, copies and twice inspects a file that may have only just been let in. */
const CAPS: Caps = { computeMs: 20_000, memoryMb: 1024 + LOADER_MB };
const ROWS_A_CHECK = 250;

/** A stored PDF, and the boxes that were placed on it. */
export interface FillDocument extends StoredOriginal {
  boxes: readonly PlacedBox[];
}

export interface RowMisfit extends Misfit {
  /** Among the rows given. */
  index: number;
}

/** Fills templates' documents in workers of its own, so that no upload or seal waits for a batch. */
export interface Filler {
  findFields(file: StoredOriginal, accountId: string): Promise<PdfField[]>;
  /** What `fill` would refuse. Even with no rows, it throws if the document cannot be filled. */
  check(
    document: FillDocument,
    rows: readonly FieldValues[],
    accountId: string,
  ): Promise<RowMisfit[]>;
  /** Stores the filled file. A document with no field keeps its own key. */
  fill(
    document: FillDocument,
    values: FieldValues,
    accountId: string,
  ): Promise<StoredFile & PdfFacts>;
  /** The very file that `fill` would store. It lasts until `use` has finished. */
  preview<Result>(
    document: FillDocument,
    values: FieldValues,
    accountId: string,
    use: (file: ScratchFile) => Promise<Result>,
  ): Promise<Result>;
  close(): void;
}

export function createFiller({
  settings,
  storage,
}: {
  settings: Settings;
  storage: Storage;
}): Filler {
  const entry = workerEntry('fill-worker', settings.workerFolder);
  const pool = createProcessPool<FillTasks>(entry, HALF_SHARE_NICENESS);
  // Accounts take turns a row at a time, and none has more than one worker.
  const lane = createLane(settings.pdfWorkers, 1);

  function withTemplate<Result>(
    { boxes, ...original }: FillDocument,
    use: (template: TemplateFile) => Promise<Result>,
  ): Promise<Result> {
    return withCheckedCopy(storage, original, copy => use({ ...copy, boxes }));
  }

  function withFilled<Result>(
    document: FillDocument,
    values: FieldValues,
    accountId: string,
    use: (file: ScratchFile & PdfFacts) => Promise<Result>,
  ): Promise<Result> {
    return withTemplate(document, template =>
      withScratchPath(settings, async path => {
        const task = { template, values, path };
        return use(
          await lane.run(template.sizeBytes, () => pool.run('fill', task, CAPS), accountId),
        );
      }),
    );
  }

  return {
    findFields: (file, accountId) =>
      withCheckedCopy(storage, file, ({ path, sizeBytes }) =>
        lane.run(sizeBytes, () => pool.run('findFields', path, CAPS), accountId),
      ),

    check: (document, rows, accountId) =>
      withTemplate(document, async template => {
        const checked: Misfit[][] = [];
        do {
          const task = {
            template,
            rows: rows.slice(checked.length, checked.length + ROWS_A_CHECK),
          };
          const check = (): Promise<Misfit[][]> => pool.run('check', task, CAPS);
          checked.push(...(await lane.run(template.sizeBytes, check, accountId)));
        } while (checked.length < rows.length);
        return checked.flatMap((misfits, index) => misfits.map(misfit => ({ ...misfit, index })));
      }),

    fill: (document, values, accountId) =>
      withFilled(document, values, accountId, async file => {
        const { path, ...facts } = file;
        const { key } = file.sha256 === document.sha256 ? document : await storage.keep(file);
        return { ...facts, key };
      }),

    preview: withFilled,

    close: pool.close,
  };
}
