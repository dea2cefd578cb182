import {
  isRevoked,
  loadTrust,
  saveAnchor,
  saveRevocation,
  withRecordPolicy,
  type TrustSource,
  type TrustStore,
} from '@evidence/trust/trust-store';
import type { Log } from '../log';
import type { Settings } from '../settings/settings';
import { withStoredSeals, type StoredSeal } from './seal-table';

/** One signature asks for the folder dozens of times. */
const READ_EVERY_MS = 1000;

/**
 * The trust folder as it is now, so that a new certificate needs no restart. A file that is half
 * copied or unreadable must not stop all signing: until it is mended, the last reading holds.
 */
export function followTrustFolder({ trustFolder, authorities }: Settings, log: Log): TrustSource {
  let reading: Promise<TrustStore> | undefined;
  let readAt = 0;

  async function read(earlier?: Promise<TrustStore>): Promise<TrustStore> {
    try {
      return withRecordPolicy(await loadTrust(trustFolder), authorities.conservation.policy);
    } catch (err) {
      if (!earlier) throw err;
      log.error({ err }, 'Could not read the trust folder: its changes are not in effect');
      return earlier;
    }
  }

  return () => {
    if (!reading || performance.now() - readAt > READ_EVERY_MS) {
      reading = read(reading);
      readAt = performance.now();
    }
    return reading;
  };
}

/** Tells a trust folder of the install's seals, for `lacre verify`, which reads no database. */
export async function copySealsTo(trustFolder: string, stored: StoredSeal[]): Promise<void> {
  const folder = await loadTrust(trustFolder);
  const trust = withStoredSeals(folder, stored);
  for (const { certificate } of stored) {
    const isListed = folder.seals.some(({ der }) => certificate.equals(der));
    if (!isRevoked(certificate, trust)) {
      if (!isListed) await saveAnchor(trustFolder, 'seals', certificate);
    } else if (isListed || !isRevoked(certificate, folder)) {
      await saveRevocation(trustFolder, certificate);
    }
  }
}
