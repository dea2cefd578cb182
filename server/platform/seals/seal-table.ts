import { sha256Hex } from '@evidence/pki/digest';
import { isRevoked, type TrustStore } from '@evidence/trust/trust-store';
import { compiledOnce } from '../database/compiled-once';
import type { Database } from '../database/database';

declare module '../database/platform-tables' {
  interface Tables {
    revokedSeals: { fingerprint: string; revokedAt: string };
  }
}

/** A seal that some server of this install has used. */
export interface StoredSeal {
  fingerprint: string;
  certificate: Buffer;
  /** Only for the seal that Lacre made itself, until it is retired. */
  privateKey: Buffer | null;
  createdAt: string;
  revokedAt: string | null;
}

/** Oldest first. */
export const listSeals: (database: Database) => Promise<StoredSeal[]> = compiledOnce(database =>
  database
    .selectFrom('seals')
    .leftJoin('revokedSeals', 'revokedSeals.fingerprint', 'seals.fingerprint')
    .selectAll('seals')
    .select('revokedAt')
    .orderBy('createdAt'),
);

export async function recordSeal(
  database: Database,
  { certificate, privateKey }: { certificate: Uint8Array; privateKey?: Uint8Array },
  now: Date,
): Promise<void> {
  // Only the newest seal is used, so no earlier key is left to be stolen.
  await database.updateTable('seals').set({ privateKey: null }).execute();
  await database
    .insertInto('seals')
    .values({
      fingerprint: sha256Hex(certificate),
      certificate: Buffer.from(certificate),
      privateKey: privateKey ? Buffer.from(privateKey) : null,
      createdAt: now.toISOString(),
    })
    .onConflict(conflict => conflict.column('fingerprint').doNothing())
    .execute();
}

export async function recordRevocation(
  database: Database,
  fingerprint: string,
  now: Date,
): Promise<void> {
  await database
    .insertInto('revokedSeals')
    .values({ fingerprint, revokedAt: now.toISOString() })
    .onConflict(conflict => conflict.column('fingerprint').doNothing())
    .execute();
}

/** What a trust folder and the database say together. A revocation in either one holds. */
export function withStoredSeals(folder: TrustStore, stored: StoredSeal[]): TrustStore {
  const revoked = stored.filter(seal => seal.revokedAt).map(seal => seal.certificate);
  const trust = { ...folder, revokedSeals: [...folder.revokedSeals, ...revoked] };
  const own = stored.map(({ certificate }) => ({ der: certificate, production: true }));
  return { ...trust, seals: [...folder.seals, ...own].filter(({ der }) => !isRevoked(der, trust)) };
}
