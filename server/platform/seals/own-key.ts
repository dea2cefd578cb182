import type { Clock } from '@core/clock';
import { parseCertificate } from '@evidence/pki/certificate';
import { makeSealKey, type SealKey } from '@evidence/pki/seal-key';
import { isRevoked, type TrustSource, type TrustStore } from '@evidence/trust/trust-store';
import type { Database } from '../database/database';
import { lockName } from '../database/lock-name';
import type { Log } from '../log';
import { isDueForRenewal } from './expiry';
import { listSeals, recordSeal } from './seal-table';

export interface KeyContext {
  database: Database;
  trust: TrustSource;
  clock: Clock;
  log: Log;
}

async function keptKey(database: Database, trust: TrustStore, now: Date): Promise<SealKey | null> {
  const { certificate, privateKey } =
    (await listSeals(database)).find(seal => seal.privateKey) ?? {};
  if (!certificate || !privateKey) return null;
  const isSpent =
    isRevoked(certificate, trust) || isDueForRenewal(parseCertificate(certificate), now);
  return isSpent ? null : { certificate, privateKey, chain: [] };
}

/**
 * The key that Lacre makes itself, and makes again once it is revoked or near its end.
 * It is kept in the database, so that every server and every backup has the same one.
 */
export async function ownKey(
  publicUrl: string,
  { database, trust, clock }: KeyContext,
): Promise<SealKey> {
  const trusted = await trust();
  const renew = async (transaction: Database): Promise<SealKey> => {
    await lockName(transaction, 'seals');
    const anotherServers = await keptKey(transaction, trusted, clock());
    if (anotherServers) return anotherServers;
    const made = await makeSealKey(`Lacre (${new URL(publicUrl).hostname})`, clock());
    await recordSeal(transaction, made, clock());
    return made;
  };
  return (await keptKey(database, trusted, clock())) ?? database.transaction().execute(renew);
}
