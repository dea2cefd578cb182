import { createPrivateKey, type KeyObject } from 'node:crypto';
import type { Authorities } from '../authorities/authorities';
import { isInForce, parseCertificate } from './certificate';
import { CONTENT } from './cms-oids';
import { sameBytes, sha256 } from './digest';
import { ensure } from './ensure';
import type { SealKey } from './seal-key';
import { MAX_TIMESTAMP_BYTES } from './token';
import { signAttributes, writeCms } from './write-cms';

const SIGNER_INFO_BYTES = 2 * 1024;

export interface Seal {
  cms: Uint8Array;
  time: Date;
  testEvidence: boolean;
}

/** The room that a PDF must leave for the seal, before the seal can be made. */
export function sealCapacity({ certificate, chain }: SealKey): number {
  return Buffer.concat([certificate, ...chain]).length + SIGNER_INFO_BYTES + MAX_TIMESTAMP_BYTES;
}

export function checkSealInForce({ certificate }: Pick<SealKey, 'certificate'>, time: Date): void {
  ensure(
    isInForce(parseCertificate(certificate), time),
    'The seal’s certificate is not in force: replace it',
  );
}

let lastImport: { pkcs8: Buffer; key: KeyObject } | undefined;

/** A server has one key at a time, and importing it takes longer than signing with it. */
function importKey(bytes: Uint8Array): KeyObject {
  if (!lastImport || !sameBytes(lastImport.pkcs8, bytes)) {
    const pkcs8 = Buffer.from(bytes);
    lastImport = { pkcs8, key: createPrivateKey({ key: pkcs8, format: 'der', type: 'pkcs8' }) };
  }
  return lastImport.key;
}

/** A PAdES B-T signature over the SHA-256 digest of a PDF's byte range. */
export async function signSeal(
  digest: Uint8Array,
  { certificate, chain, privateKey }: SealKey,
  authorities: Pick<Authorities, 'timestamp'>,
): Promise<Seal> {
  const key = importKey(privateKey);
  const signed = signAttributes(parseCertificate(certificate), key, CONTENT.data, digest);
  const { token, time, testEvidence } = await authorities.timestamp(sha256(signed.signature));
  checkSealInForce({ certificate }, time);
  return { cms: writeCms({ ...signed, chain, timestampToken: token }), time, testEvidence };
}
