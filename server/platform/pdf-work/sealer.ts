import type { Clock } from '@core/clock';
import type { Authorities } from '@evidence/authorities/authorities';
import type { ZipFrame } from '@evidence/package/evidence-zip';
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
import { createLane } from './lane';
import { createProcessPool, LOADER_MB, workerEntry, type RunTask } from './process-pool';
import type { SealTasks } from './seal-worker';
import type { Caps } from './watchdog';

/** Far more room than inspecting has, so that whatever was let in can be sealed. */
const CAPS: Caps = { computeMs: 120_000, memoryMb: 1536 + LOADER_MB };
/** V8 would grow the space for new objects to 48 MB, which makes sealing no faster. */
const SMALL_NURSERY = ['--max-semi-space-size=4'];

export interface SealedFiles<File = StoredFile> extends Omit<ZipFrame, 'tail'> {
  signed: File;
  tail: File;
  testEvidence: boolean;
}

/**
 * Makes signed PDFs and evidence files. Workers handle the files, and get no key or credential.
 * This process signs and buys, and sees only digests.
 */
export interface Sealer {
  /** Seals the original, if it still has its hash. Stores the signed PDF and the ZIP's tail. */
  seal(
    originalKey: string,
    input: Omit<SealInput, 'original'>,
    ledger: Ledger,
  ): Promise<SealedFiles>;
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
  const pool = createProcessPool<SealTasks>(
    workerEntry('seal-worker', settings.workerFolder),
    0,
    SMALL_NURSERY,
  );
  const sealing = createLane(settings.pdfWorkers);

  async function makeFiles(
    run: RunTask<SealTasks>,
    paths: Record<'original' | 'signed' | 'tail', string>,
    input: Omit<SealInput, 'original'>,
    ledger: Ledger,
  ): Promise<SealedFiles<ScratchFile>> {
    const [sealKey, trust] = [await seals.key(), await seals.trust()];
    const tools = { sealKey, authorities, trust, clock, ledger };
    const layOut = (terms: SealTerms): Promise<{ digest: Uint8Array }> =>
      run('layOut', { path: paths.original, input, terms }, CAPS);
    const { terms, cms } = await signLayoutOnce(input, layOut, tools);
    const digest = Buffer.from(await run('insertSeal', cms, CAPS));
    const record = await buyOnce(authorities, trust, ledger).conserve(digest);
    const contents = { paths, record: record.response, date: clock() };
    const { signedSizeBytes, ...frame } = await run('save', contents, CAPS);
    // A document is sealed once, so never with a key that was revoked meanwhile.
    ensure(!isRevoked(sealKey.certificate, await seals.trust()), 'The seal was revoked');
    return {
      ...frame,
      signed: { path: paths.signed, sizeBytes: signedSizeBytes, sha256: digest.toString('hex') },
      testEvidence: terms.testEvidence || record.testEvidence,
    };
  }

  async function store(made: SealedFiles<ScratchFile>): Promise<SealedFiles> {
    const [signed, tail] = await Promise.all([storage.keep(made.signed), storage.keep(made.tail)]);
    return { ...made, signed, tail };
  }

  return {
    seal: (originalKey, input, ledger) =>
      storage.withLocalFile(originalKey, original =>
        withScratchPath(settings, signed =>
          withScratchPath(settings, tail => {
            const make = (): Promise<SealedFiles<ScratchFile>> =>
              pool.hold(run => makeFiles(run, { original, signed, tail }, input, ledger));
            return sealing.run(input.document.sizeBytes, make).then(store);
          }),
        ),
      ),

    close: pool.close,
  };
}
