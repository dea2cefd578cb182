import { systemClock } from '@core/clock';
import { isRevoked, loadTrust } from '@evidence/trust/trust-store';
import {
  listSeals,
  recordRevocation,
  withStoredSeals,
  type StoredSeal,
} from '@server/platform/seals/seal-table';
import { copySealsTo } from '@server/platform/seals/trust-folder';
import type { DataSettings } from '@server/platform/settings/settings';
import { SetupError } from '@server/platform/setup-error';
import { openInstall } from './open-install';

export type ListedSeal = Pick<StoredSeal, 'certificate' | 'createdAt'> & { revoked: boolean };

export async function readStoredSeals(settings: DataSettings): Promise<StoredSeal[]> {
  const database = await openInstall(settings);
  return listSeals(database).finally(() => database.destroy());
}

export async function sealsOf(settings: DataSettings): Promise<ListedSeal[]> {
  const stored = await readStoredSeals(settings);
  const trust = withStoredSeals(await loadTrust(settings.trustFolder), stored);
  return stored.map(({ certificate, createdAt }) => ({
    certificate,
    createdAt,
    revoked: isRevoked(certificate, trust),
  }));
}

/** Doing it again changes nothing. */
export async function revokeSeal(settings: DataSettings, fingerprint: string): Promise<void> {
  const database = await openInstall(settings);
  try {
    if (!(await listSeals(database)).some(seal => seal.fingerprint === fingerprint)) {
      throw new SetupError('No seal of this install has that fingerprint: see `lacre seal list`');
    }
    await recordRevocation(database, fingerprint, systemClock());
    await copySealsTo(settings.trustFolder, await listSeals(database)).catch((cause: unknown) => {
      throw new SetupError(
        'The servers no longer trust the seal, but `lacre verify` does until you run this again with a trust folder that can be written',
        { cause },
      );
    });
  } finally {
    await database.destroy();
  }
}
