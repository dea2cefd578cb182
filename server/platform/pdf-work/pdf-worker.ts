import type { Report } from '@core/schemas/report';
import { checkAutograph } from '@evidence/pages/autograph';
import { inspectPdf, type PdfFacts } from '@evidence/pdf/inspect-pdf';
import type { TrustStore } from '@evidence/trust/trust-store';
import { verifyFile } from '@evidence/verify/verify-file';
import { readFileSync } from 'node:fs';
import { makeLogo } from '../logos/make-logo';
import { serveTasks } from './serve-tasks';

interface VerifyTask {
  path: string;
  fileName: string;
  trust: TrustStore;
}

// Files cross by path, so that the server never holds one in memory.
const tasks = {
  inspect: (path: string): Promise<PdfFacts> => inspectPdf(readFileSync(path)),

  async verify({ path, fileName, trust }: VerifyTask): Promise<Report> {
    return (await verifyFile(readFileSync(path), trust, fileName)).report;
  },

  checkAutograph: async (png: Uint8Array): Promise<void> => checkAutograph(png),

  makeLogo: async (path: string): Promise<Uint8Array> => makeLogo(readFileSync(path)),
};

export type PdfTasks = typeof tasks;

serveTasks(tasks);
