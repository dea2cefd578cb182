import { LacreError } from '@core/errors';
import type { Report } from '@core/schemas/report';
import type { PdfFacts } from '@evidence/pdf/inspect-pdf';
import { withSeals, type TrustStore } from '@evidence/trust/trust-store';
import type { Seals } from '../seals/seals';
import type { Settings } from '../settings/settings';
import type { ScratchFile } from '../storage/storage';
import { createLane } from './lane';
import type { PdfTasks } from './pdf-worker';
import { createProcessPool, LOADER_MB, workerEntry } from './process-pool';
import type { Caps } from './watchdog';

const MAX_WAITING_VERIFICATIONS = 32;
const HALF_SHARE_NICENESS = 3;

const CAPS = {
  inspect: { computeMs: 4000, memoryMb: 512 + LOADER_MB },
  verify: { computeMs: 4000, memoryMb: 640 + LOADER_MB },
} satisfies Record<string, Caps>;

/** Opens the files that people bring, in other processes. A file that passes their caps is `pdf_too_complex`. */
export interface PdfWork {
  inspect(file: ScratchFile): Promise<PdfFacts>;
  verify(file: ScratchFile): Promise<Report>;
  close(): void;
}

export function createPdfWork({
  settings,
  trust,
  seals,
}: {
  settings: Settings;
  trust: TrustStore;
  seals: Seals;
}): PdfWork {
  const ownPool = createProcessPool<PdfTasks>(workerEntry('pdf-worker'));
  // Anyone may ask for a verification: it yields the processor.
  const openPool = createProcessPool<PdfTasks>(workerEntry('pdf-worker'), HALF_SHARE_NICENESS);
  const inspecting = createLane(settings.pdfWorkers);
  const verifying = createLane(settings.pdfWorkers);

  return {
    inspect: ({ path, sizeBytes }) =>
      inspecting.run(sizeBytes, () => ownPool.run('inspect', path, CAPS.inspect)),

    async verify({ path, sizeBytes }) {
      const task = { path, trust: withSeals(trust, await seals.certificates()) };
      if (verifying.waiting() >= MAX_WAITING_VERIFICATIONS) {
        throw new LacreError('rate_limited', { retryAfterSeconds: 10 });
      }
      return verifying.run(sizeBytes, () => openPool.run('verify', task, CAPS.verify));
    },

    close() {
      ownPool.close();
      openPool.close();
    },
  };
}
