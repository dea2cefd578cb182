import { LacreError } from '@core/errors';
import type { Report } from '@core/schemas/report';
import type { SealInput } from '@evidence/package/seal-input';
import type { PdfFacts } from '@evidence/pdf/inspect-pdf';
import { withSeals } from '@evidence/trust/trust-store';
import { extname, join } from 'node:path';
import type { Services } from '../services';
import { withScratchPath } from '../storage/scratch';
import type { ScratchFile, StoredFile } from '../storage/storage';
import { createLane } from './lane';
import type { PdfTasks, SealFacts } from './pdf-worker';
import { createProcessPool } from './process-pool';
import type { Caps } from './watchdog';

/** What the TypeScript loader takes, where the worker runs from source. */
const LOADER_MB = import.meta.url.endsWith('.ts') ? 200 : 0;

const WORKER_ENTRY = join(import.meta.dirname, `pdf-worker${extname(import.meta.filename)}`);
const MAX_WAITING_VERIFICATIONS = 32;
const HALF_SHARE_NICENESS = 3;

/** Sealing has far more room than inspecting, so that whatever was let in can be sealed. */
const CAPS: Record<keyof PdfTasks, Caps> = {
  inspect: { computeMs: 4000, memoryMb: 512 + LOADER_MB },
  verify: { computeMs: 4000, memoryMb: 640 + LOADER_MB },
  seal: { computeMs: 120_000, memoryMb: 1536 + LOADER_MB },
};

/** All work on PDFs, in other processes. A file that passes their caps is `pdf_too_complex`. */
export interface PdfWork {
  inspect(file: ScratchFile): Promise<PdfFacts>;
  verify(file: ScratchFile): Promise<Report>;
  /** Checks the stored original's hash, seals it and stores both results. */
  seal(
    original: Pick<StoredFile, 'key' | 'sha256'>,
    input: Omit<SealInput, 'original'>,
  ): Promise<SealFacts & { signed: StoredFile; evidence: StoredFile }>;
  close(): void;
}

export function createPdfWork({
  settings,
  storage,
  trust,
  seals,
  clock,
}: Pick<Services, 'settings' | 'storage' | 'trust' | 'seals' | 'clock'>): PdfWork {
  const ownPool = createProcessPool<PdfTasks>(WORKER_ENTRY);
  // Anyone may ask for a verification: it yields the processor, and never meets the seal's key.
  const openPool = createProcessPool<PdfTasks>(WORKER_ENTRY, HALF_SHARE_NICENESS);
  const inspecting = createLane(settings.pdfWorkers);
  const sealing = createLane(settings.pdfWorkers);
  const verifying = createLane(settings.pdfWorkers);

  async function sealAt(
    paths: Record<'original' | 'signed' | 'evidence', string>,
    sizeBytes: number,
    input: Omit<SealInput, 'original'>,
  ): ReturnType<PdfWork['seal']> {
    const task = { paths, input, trust, sealKey: seals.current, authorities: settings.authorities };
    const sealed = await sealing.run(sizeBytes, () =>
      ownPool.run('seal', { ...task, clockOffsetMs: clock().getTime() - Date.now() }, CAPS.seal),
    );
    return {
      ...sealed,
      signed: await storage.keep(sealed.signed),
      evidence: await storage.keep(sealed.evidence),
    };
  }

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

    async seal({ key, sha256 }, input) {
      const { stream } = await storage.open(key);
      const sealCopy = (copy: ScratchFile): ReturnType<PdfWork['seal']> => {
        if (copy.sha256 !== sha256) throw new LacreError('hash_mismatch');
        return withScratchPath(settings, signed =>
          withScratchPath(settings, evidence =>
            sealAt({ original: copy.path, signed, evidence }, copy.sizeBytes, input),
          ),
        );
      };
      return storage.receive(stream, sealCopy).finally(() => stream.destroy());
    },

    close() {
      ownPool.close();
      openPool.close();
    },
  };
}
