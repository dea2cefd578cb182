import type { Report } from '@core/schemas/report';
import { checkAutograph } from '@evidence/pages/autograph';
import { inspectPdf, type PdfFacts } from '@evidence/pdf/inspect-pdf';
import type { TrustStore } from '@evidence/trust/trust-store';
import { verifyFile } from '@evidence/verify/verify-file';
import { readFileSync } from 'node:fs';
import { serveTasks } from './serve-tasks';

// Files cross by path, so that the server never holds one in memory.
const tasks = {
  inspect: (path: string): Promise<PdfFacts> => inspectPdf(readFileSync(path)),

  async verify({ path, trust }: { path: string; trust: TrustStore }): Promise<Report> {
    return (await verifyFile(readFileSync(path), trust)).report;
  },

  checkAutograph: async (png: Uint8Array): Promise<void> => checkAutograph(png),
};

export type PdfTasks = typeof tasks;

serveTasks(tasks);
