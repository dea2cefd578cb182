import type { Clock } from '@core/clock';
import type { Authorities } from '@evidence/authorities/authorities';
import type { SealInput } from '@evidence/package/seal-input';
import { signLayoutOnce } from '@evidence/package/seal-once';
import type { SealTerms } from '@evidence/package/sign-layout';
import { ensure } from '@evidence/pki/ensure';
import { buyOnce } from '@evidence/proofs/buy-once';
import type { Ledger } from '@evidence/proofs/ledger';
import { isRevoked } from '@evidence/trust/trust-store';
import type { Seals } from '../seals/seals';
import type { Settings } from '../settings/settings';
import { withScratchPath } from '../storage/scratch';
import type { ScratchFile, Storage, StoredFile } from '../storage/storage';
import { withCheckedCopy, type StoredOriginal } from './checked-copy';
import { createLane } from './lane';
import { createProcessPool, LOADER_MB, workerEntry } from './process-pool';
import type { Layout, SealPaths, SealTasks } from './seal-worker';
import type { Caps } from './watchdog';

/** Far more room than inspecting has, so that whatever was let in can be sealed. */
const CAPS: Caps = { computeMs: 120_000, memoryMb: 1536 + LOADER_MB };

interface SealedFiles<File> {
  signed: File;
  evidence: File;
  testEvidence: boolean;
}

/**
 * Makes signed PDFs and evidence files. Workers handle the files, and get no key or credential.
 * This process signs and buys, and sees only digests.
 */
export interface Sealer {
  /** Checks the stored original's hash, seals it and stores both results. */
  seal(
    original: StoredOriginal,
    input: Omit<SealInput, 'original'>,
    ledger: Ledger,
  ): Promise<SealedFiles<StoredFile>>;
  close(): void;
}

interface SealerNeeds {
  settings: Settings;
  storage: Storage;
  authorities: Authorities;
  seals: Seals;
  clock: Clock;
}

export function createSealer({
  settings,
  storage,
  authorities,
  seals,
  clock,
}: SealerNeeds): Sealer {
  const pool = createProcessPool<SealTasks>(workerEntry('seal-worker', settings.workerFolder));
  const sealing = createLane(settings.pdfWorkers);

  async function makeFiles(
    paths: SealPaths,
    input: Omit<SealInput, 'original'>,
    ledger: Ledger,
  ): Promise<SealedFiles<ScratchFile>> {
    const [sealKey, trust] = [await seals.key(), await seals.trust()];
    const tools = { sealKey, authorities, trust, clock, ledger };
    const layOut = (terms: SealTerms): Promise<Layout> =>
      pool.run('layOut', { paths, input, terms }, CAPS);
    const { terms, layout, cms } = await signLayoutOnce(input, layOut, tools);
    const signed = await pool.run('insertSeal', { paths, layout, cms }, CAPS);
    const record = await buyOnce(authorities, trust, ledger).conserve(
      Buffer.from(signed.sha256, 'hex'),
    );
    const contents = { paths, layout, record: record.response, date: clock() };
    const evidence = await pool.run('zip', contents, CAPS);
    // A document is sealed once, so never with a key that was revoked meanwhile.
    ensure(!isRevoked(sealKey.certificate, await seals.trust()), 'The seal was revoked');
    return { signed, evidence, testEvidence: terms.testEvidence || record.testEvidence };
  }

  async function store(made: SealedFiles<ScratchFile>): Promise<SealedFiles<StoredFile>> {
    return {
      ...made,
      signed: await storage.keep(made.signed),
      evidence: await storage.keep(made.evidence),
    };
  }

  return {
    seal: (original, input, ledger) =>
      withCheckedCopy(storage, original, copy =>
        withScratchPath(settings, signed =>
          withScratchPath(settings, evidence => {
            const paths = { original: copy.path, signed, evidence };
            return sealing.run(copy.sizeBytes, () => makeFiles(paths, input, ledger)).then(store);
          }),
        ),
      ),

    close: pool.close,
  };
}
