import { LacreError } from '@core/errors';
import { serveTasks } from '@server/platform/pdf-work/serve-tasks';
import { setTimeout as sleep } from 'node:timers/promises';

const leftovers: Buffer[] = [];
let counted = 0;

serveTasks(
  {
    bloat: async () => leftovers.push(Buffer.alloc(260 * 2 ** 20, 1)),
    count: async () => ++counted,
    identify: async () => process.pid,
    listVariables: async () => Object.keys(process.env),
    wait: () => sleep(800, 'rested'),
    refuse: () => Promise.reject(new LacreError('pdf_damaged', { field: 'file' })),
    async spin() {
      for (;;);
    },
    async hoardBuffers() {
      const hoard = Array.from({ length: 40 }, () => Buffer.alloc(10 * 2 ** 20, 1));
      await sleep(30_000);
      return hoard.length;
    },
  },
  () => (counted = 0),
);
