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

const HALF_SHARE_NICENESS = 3;

const CAPS = {
  inspect: { computeMs: 4000, memoryMb: 512 + LOADER_MB },
  verify: { computeMs: 4000, memoryMb: 640 + LOADER_MB },
} satisfies Record<string, Caps>;

/** Opens the files that people bring, in other processes. A file that passes their caps is `pdf_too_complex`. */
export interface PdfWork {
  inspect(file: ScratchFile, accountId: string): Promise<PdfFacts>;
  verify(file: ScratchFile, network: string): Promise<Report>;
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
    inspect: ({ path, sizeBytes }, accountId) =>
      inspecting.run(sizeBytes, () => ownPool.run('inspect', path, CAPS.inspect), accountId),

    async verify({ path, sizeBytes }, network) {
      const task = { path, trust: withSeals(trust, await seals.certificates()) };
      return verifying.run(sizeBytes, () => openPool.run('verify', task, CAPS.verify), network);
    },

    close() {
      ownPool.close();
      openPool.close();
    },
  };
}
