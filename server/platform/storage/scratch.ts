import { randomUUID } from 'node:crypto';
import { readdir, rm, stat, unlink } from 'node:fs/promises';
import { join } from 'node:path';
import type { Log } from '../log';
import type { DataSettings } from '../settings/settings';

const HOUR_MS = 60 * 60 * 1000;

/** Beside the stored files where those are on disk, so that keeping one is a link and no copy. */
export function scratchFolder({ storage, dataDir }: DataSettings): string {
  return join(storage.kind === 'disk' ? storage.folder : dataDir, 'scratch');
}

export async function withScratchPath<Result>(
  settings: DataSettings,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = join(scratchFolder(settings), randomUUID());
  try {
    return await use(path);
  } finally {
    // The work may have committed: a file that will not go is left to the sweep.
    await unlink(path).catch(() => undefined);
  }
}

async function sweep(settings: DataSettings): Promise<void> {
  const folder = scratchFolder(settings);
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const file = await stat(path).catch(() => null);
    if (file && Date.now() - file.mtimeMs > HOUR_MS) await rm(path, { force: true });
  }
}

/**
 * Removes what a crash left half uploaded or half sealed, until the returned function is called.
 * It is not a job, as every server has a folder of its own.
 */
export function startScratchSweep(settings: DataSettings, log: Log): () => void {
  const run = (): void => {
    sweep(settings).catch((err: unknown) => log.warn({ err }, 'Could not sweep temporary files'));
  };
  const timer = setInterval(run, HOUR_MS);
  run();
  return () => clearInterval(timer);
}
