import { isInForce, parseCertificate } from '@evidence/pki/certificate';
import { readSealKey } from '@evidence/pki/pkcs12';
import type { SealKey } from '@evidence/pki/seal-key';
import { isRevoked, type TrustStore } from '@evidence/trust/trust-store';
import { readFile } from 'node:fs/promises';
import { lockName } from '../database/lock-name';
import type { Settings } from '../settings/settings';
import { SetupError } from '../setup-error';
import type { KeyContext } from './own-key';
import { recordSeal } from './seal-table';

export function openOperatorsKey(pkcs12: Uint8Array, password: string): SealKey {
  try {
    return readSealKey(pkcs12, password);
  } catch (cause) {
    throw new SetupError('LACRE_SEAL_P12 does not open with LACRE_SEAL_PASSWORD', { cause });
  }
}

export function checkOperatorsKey({ certificate }: SealKey, trust: TrustStore, now: Date): void {
  if (isRevoked(certificate, trust)) {
    throw new SetupError('The key in LACRE_SEAL_P12 was revoked: replace it with a new key.');
  }
  if (!isInForce(parseCertificate(certificate), now)) {
    throw new SetupError('The certificate in LACRE_SEAL_P12 is not in force: it can seal nothing.');
  }
}

/**
 * The key in the operator's file, which may be replaced at any time and is never stored.
 * While a replacement is unfit, the key before it goes on sealing, if that one is still fit.
 */
export function followOperatorsKey(
  { path, password }: NonNullable<Settings['seal']>,
  { database, trust, clock, log }: KeyContext,
): () => Promise<SealKey> {
  let adopted: { pkcs12: Buffer; key: SealKey } | undefined;

  async function adopt(): Promise<SealKey> {
    const pkcs12 = await readFile(path);
    if (adopted?.pkcs12.equals(pkcs12)) return adopted.key;
    const key = openOperatorsKey(pkcs12, password);
    checkOperatorsKey(key, await trust(), clock());
    await database.transaction().execute(async transaction => {
      await lockName(transaction, 'seals');
      await recordSeal(transaction, { certificate: key.certificate }, clock());
    });
    adopted = { pkcs12, key };
    return key;
  }

  return async () => {
    const key = await adopt().catch((err: unknown) => {
      if (!adopted) throw err;
      log.error({ err }, 'Could not take the new LACRE_SEAL_P12');
      return adopted.key;
    });
    checkOperatorsKey(key, await trust(), clock());
    return key;
  };
}
