import { LacreError } from '@core/errors';
import type { ScratchFile, Storage, StoredFile } from '../storage/storage';

export type StoredOriginal = Pick<StoredFile, 'key' | 'sha256'>;

/** Brings a stored file to where a worker can read it, unless it is no longer what was stored. */
export async function withCheckedCopy<Result>(
  storage: Storage,
  { key, sha256 }: StoredOriginal,
  use: (copy: ScratchFile) => Promise<Result>,
): Promise<Result> {
  const { stream } = await storage.open(key);
  const useIfSame = (copy: ScratchFile): Promise<Result> => {
    if (copy.sha256 !== sha256) throw new LacreError('hash_mismatch');
    return use(copy);
  };
  return storage.receive(stream, useIfSame).finally(() => stream.destroy());
}
