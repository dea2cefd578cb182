import type { Sheet, SheetLayout } from '@core/fields/sheet';
import { readFileSync } from 'node:fs';
import { readSheet } from '../sheets/read-sheet';
import { writeSample } from '../sheets/sample';
import { serveTasks } from './serve-tasks';

const tasks = {
  read: ({ path, layout }: { path: string; layout: SheetLayout }): Promise<Sheet> =>
    readSheet(readFileSync(path), layout),

  sample: writeSample,
};

export type SheetTasks = typeof tasks;

serveTasks(tasks);
