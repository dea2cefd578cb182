import type { Clock } from '@core/clock';
import { isInForce, parseCertificate } from '@evidence/pki/certificate';
import { sha256Hex } from '@evidence/pki/digest';
import { toPem } from '@evidence/pki/pem';
import { readSealKey } from '@evidence/pki/pkcs12';
import { makeSealKey, type SealKey } from '@evidence/pki/seal-key';
import type { Database } from '../database/database';
import { lockName } from '../database/lock-name';
import type { Settings } from '../settings/settings';
import { SetupError } from '../setup-error';

export interface Seals {
  current: SealKey;
  /** Every seal that any server of this install has used, oldest first. */
  certificates(): Promise<Uint8Array[]>;
  certificatesPem(): Promise<string>;
}

async function record(
  database: Database,
  { certificate, privateKey }: { certificate: Uint8Array; privateKey?: Uint8Array },
  now: Date,
): Promise<void> {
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

export async function openOperatorsKey(seal: NonNullable<Settings['seal']>): Promise<SealKey> {
  try {
    return await readSealKey(seal.pkcs12, seal.password);
  } catch (cause) {
    throw new SetupError('LACRE_SEAL_P12 does not open with LACRE_SEAL_PASSWORD', { cause });
  }
}

/** The operator's key is never stored, and it retires the one that Lacre made. */
async function adopt(transaction: Database, key: SealKey, now: Date): Promise<SealKey> {
  if (!isInForce(parseCertificate(key.certificate), now)) {
    throw new SetupError('The certificate in LACRE_SEAL_P12 is not in force: it can seal nothing.');
  }
  await transaction.updateTable('seals').set({ privateKey: null }).execute();
  await record(transaction, { certificate: key.certificate }, now);
  return key;
}

/** Kept in the database, so that every server and every backup has the same one. */
async function ownKey(transaction: Database, publicUrl: string, now: Date): Promise<SealKey> {
  const kept = await transaction
    .selectFrom('seals')
    .select(['certificate', 'privateKey'])
    .where('privateKey', 'is not', null)
    .$narrowType<{ privateKey: Buffer }>()
    .executeTakeFirst();
  if (kept) return { ...kept, chain: [] };
  const made = await makeSealKey(`Lacre (${new URL(publicUrl).hostname})`, now);
  await record(transaction, made, now);
  return made;
}

export async function sealCertificates(database: Database): Promise<Uint8Array[]> {
  const rows = await database
    .selectFrom('seals')
    .select('certificate')
    .orderBy('createdAt')
    .execute();
  return rows.map(row => row.certificate);
}

export async function openSeals(
  database: Database,
  settings: Settings,
  clock: Clock,
): Promise<Seals> {
  const operatorsKey = settings.seal && (await openOperatorsKey(settings.seal));
  const current = await database.transaction().execute(async transaction => {
    await lockName(transaction, 'seals');
    return operatorsKey
      ? adopt(transaction, operatorsKey, clock())
      : ownKey(transaction, settings.publicUrl, clock());
  });
  return {
    current,
    certificates: () => sealCertificates(database),
    certificatesPem: async () => toPem(await sealCertificates(database)),
  };
}
