import { LacreError } from '@core/errors';
import type { Report } from '@core/schemas/report';
import type { PdfFacts } from '@evidence/pdf/inspect-pdf';
import type { Seals } from '../seals/seals';
import type { Settings } from '../settings/settings';
import type { ScratchFile } from '../storage/storage';
import { createLane } from './lane';
import type { PdfTasks } from './pdf-worker';
import { createProcessPool, HALF_SHARE_NICENESS, LOADER_MB, workerEntry } from './process-pool';
import type { Caps } from './watchdog';

const CAPS: Record<keyof PdfTasks, Caps> = {
  inspect: { computeMs: 4000, memoryMb: 512 + LOADER_MB },
  verify: { computeMs: 4000, memoryMb: 640 + LOADER_MB },
  checkAutograph: { computeMs: 4000, memoryMb: 512 + LOADER_MB },
  makeLogo: { computeMs: 30_000, memoryMb: 1536 + LOADER_MB },
};

/** Opens the files that people bring, in other processes. A file that passes their caps is `pdf_too_complex`. */
export interface PdfWork {
  inspect(file: ScratchFile, accountId: string): Promise<PdfFacts>;
  verify(file: ScratchFile & { fileName: string }, network: string): Promise<Report>;
  checkAutograph(png: Uint8Array, accountId: string): Promise<void>;
  /** One small PNG, from a picture as people have it. */
  makeLogo(file: ScratchFile, accountId: string): Promise<Uint8Array>;
  close(): void;
}

export function createPdfWork({ settings, seals }: { settings: Settings; seals: Seals }): PdfWork {
  const ownPool = createProcessPool<PdfTasks>(workerEntry('pdf-worker', settings.workerFolder));
  // Anyone may ask for a verification: it yields the processor.
  const openPool = createProcessPool<PdfTasks>(
    workerEntry('pdf-worker', settings.workerFolder),
    HALF_SHARE_NICENESS,
  );
  // One file can keep a worker for seconds, so no party gets them all.
  const workersPerParty = Math.max(settings.pdfWorkers - 1, 1);
  const inspecting = createLane(settings.pdfWorkers, workersPerParty);
  const verifying = createLane(settings.pdfWorkers, workersPerParty);
  const checkingAutographs = createLane(1);
  const makingLogos = createLane(1);

  return {
    inspect: ({ path, sizeBytes }, accountId) =>
      inspecting.run(sizeBytes, () => ownPool.run('inspect', path, CAPS.inspect), accountId),

    async verify({ path, sizeBytes, fileName }, network) {
      const task = { path, fileName, trust: await seals.trust() };
      return verifying.run(sizeBytes, () => openPool.run('verify', task, CAPS.verify), network);
    },

    checkAutograph(png, accountId) {
      const check = (): Promise<void> => ownPool.run('checkAutograph', png, CAPS.checkAutograph);
      return checkingAutographs.run(png.length, check, accountId);
    },

    makeLogo({ path, sizeBytes }, accountId) {
      const make = (): Promise<Uint8Array> => ownPool.run('makeLogo', path, CAPS.makeLogo);
      return makingLogos.run(sizeBytes, make, accountId).catch((cause: unknown) => {
        const passedCaps = cause instanceof LacreError && cause.problem === 'pdf_too_complex';
        throw passedCaps ? new LacreError('logo_too_large', { cause }) : cause;
      });
    },

    close() {
      ownPool.close();
      openPool.close();
    },
  };
}
