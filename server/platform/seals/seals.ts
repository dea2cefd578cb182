import type { Clock } from '@core/clock';
import { toPem } from '@evidence/pki/certificate';
import { sameBytes } from '@evidence/pki/digest';
import type { SealKey } from '@evidence/pki/seal-key';
import { addTrustNotes } from '@evidence/trust/trust-notes';
import { isRevoked, type TrustSource, type TrustStore } from '@evidence/trust/trust-store';
import type { Database } from '../database/database';
import type { Log } from '../log';
import type { Settings } from '../settings/settings';
import { followOperatorsKey } from './operators-key';
import { ownKey } from './own-key';
import { listSeals, withStoredSeals } from './seal-table';
import { copySealsTo, followTrustFolder } from './trust-folder';

/**
 * Each call asks the database, so that a revocation holds at once on every server.
 * None may be made inside a transaction.
 */
export interface Seals {
  /** The key to seal with now. Throws while the operator's own is revoked or out of force. */
  key(): Promise<SealKey>;
  /** The trust folder, with every seal that any server of this install has used or revoked. */
  trust(): Promise<TrustStore>;
  /** Those of the install's seals that are not revoked, oldest first. */
  certificatesPem(): Promise<string>;
  /** Lets `lacre verify`, which reads only the folder, give the same verdicts as the server. */
  updateTrustFolder(): Promise<void>;
}

export async function openSeals(
  database: Database,
  settings: Settings,
  clock: Clock,
  log: Log,
  readFolder: TrustSource = followTrustFolder(settings, log),
): Promise<Seals> {
  const trust = async (): Promise<TrustStore> =>
    withStoredSeals(await readFolder(), await listSeals(database));
  const context = { database, trust, clock, log };
  const findKey = settings.seal
    ? followOperatorsKey(settings.seal, context)
    : () => ownKey(settings.publicUrl, context);
  let latest: SealKey | undefined;

  async function updateTrustFolder(): Promise<void> {
    const { trustFolder, authorities } = settings;
    await copySealsTo(trustFolder, await listSeals(database));
    await addTrustNotes(trustFolder, { recordPolicies: [authorities.conservation.policy] });
  }

  async function key(): Promise<SealKey> {
    const found = await findKey();
    if (!latest || !sameBytes(latest.certificate, found.certificate)) {
      // The server does without it, so the folder may be read-only.
      await updateTrustFolder().catch((err: unknown) =>
        log.warn({ err }, 'Could not update the trust folder'),
      );
    }
    latest = found;
    return found;
  }

  async function certificatesPem(): Promise<string> {
    // Whoever comes for the list just after a revocation must find the successor in it.
    if (!settings.seal) await key();
    const trusted = await trust();
    const all = (await listSeals(database)).map(seal => seal.certificate);
    return toPem(all.filter(certificate => !isRevoked(certificate, trusted)));
  }

  // A server that could seal nothing does not start.
  await key();
  return { key, trust, certificatesPem, updateTrustFolder };
}
