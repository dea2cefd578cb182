import type { Clock } from '@core/clock';
import { LacreError } from '@core/errors';
import type { SealInput } from '@evidence/package/seal-input';
import type { TrustStore } from '@evidence/trust/trust-store';
import type { Seals } from '../seals/seals';
import type { Settings } from '../settings/settings';
import { withScratchPath } from '../storage/scratch';
import type { ScratchFile, Storage, StoredFile } from '../storage/storage';
import { createLane } from './lane';
import { createProcessPool, LOADER_MB, workerEntry } from './process-pool';
import type { SealFacts, SealTasks } from './seal-worker';
import type { Caps } from './watchdog';

/** Far more room than inspecting has, so that whatever was let in can be sealed. */
const CAPS: Caps = { computeMs: 120_000, memoryMb: 1536 + LOADER_MB };

/** Makes signed PDFs and evidence files, in processes of its own. */
export interface Sealer {
  /** Checks the stored original's hash, seals it and stores both results. */
  seal(
    original: Pick<StoredFile, 'key' | 'sha256'>,
    input: Omit<SealInput, 'original'>,
  ): Promise<SealFacts & { signed: StoredFile; evidence: StoredFile }>;
  close(): void;
}

interface SealerNeeds {
  settings: Settings;
  storage: Storage;
  trust: TrustStore;
  seals: Seals;
  clock: Clock;
}

export function createSealer({ settings, storage, trust, seals, clock }: SealerNeeds): Sealer {
  const pool = createProcessPool<SealTasks>(workerEntry('seal-worker'));
  const sealing = createLane(settings.pdfWorkers);

  async function sealAt(
    paths: Record<'original' | 'signed' | 'evidence', string>,
    sizeBytes: number,
    input: Omit<SealInput, 'original'>,
  ): ReturnType<Sealer['seal']> {
    const task = { paths, input, trust, sealKey: seals.current, authorities: settings.authorities };
    const sealed = await sealing.run(sizeBytes, () =>
      pool.run('seal', { ...task, clockOffsetMs: clock().getTime() - Date.now() }, CAPS),
    );
    return {
      ...sealed,
      signed: await storage.keep(sealed.signed),
      evidence: await storage.keep(sealed.evidence),
    };
  }

  return {
    async seal({ key, sha256 }, input) {
      const { stream } = await storage.open(key);
      const sealCopy = (copy: ScratchFile): ReturnType<Sealer['seal']> => {
        if (copy.sha256 !== sha256) throw new LacreError('hash_mismatch');
        return withScratchPath(settings, signed =>
          withScratchPath(settings, evidence =>
            sealAt({ original: copy.path, signed, evidence }, copy.sizeBytes, input),
          ),
        );
      };
      return storage.receive(stream, sealCopy).finally(() => stream.destroy());
    },

    close: pool.close,
  };
}
