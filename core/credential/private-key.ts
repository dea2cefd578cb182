import { Latin1 } from 'crypto-es';
import { childrenOf, octetsOf, readElement, TAG, unsignedIntegerOf } from '../encoding/der';
import type { RsaPublicKey } from './certificate';
import { CredentialError, readOr } from './credential-error';
import { decryptWith, readEncryptedKey } from './encrypted-key';
import { isLatin1, spellingsOf } from './password-spellings';

/** Named as in RFC 8017, section 3.2. */
export interface RsaPrivateKey extends RsaPublicKey {
  p: bigint;
  q: bigint;
  dP: bigint;
  dQ: bigint;
  qInv: bigint;
}

/** Every private key starts with a SEQUENCE, its length and version 0. Noise does not. */
function startsLikeKey([tag, length = 0, ...rest]: Uint8Array): boolean {
  const version = rest.slice(Math.max(length - 0x80, 0));
  return tag === TAG.sequence && version[0] === TAG.integer && version[1] === 1 && version[2] === 0;
}

function parsePrivateKey(der: Uint8Array): RsaPrivateKey {
  const outer = childrenOf(readElement(der));
  const isPkcs8 = outer[1]?.tag === TAG.sequence;
  const fields = isPkcs8 ? childrenOf(readElement(octetsOf(outer[2]))) : outer;
  const [, modulus, exponent, , p, q, dP, dQ, qInv] = fields;
  if (!qInv) throw new CredentialError('key_mismatch');
  return {
    modulus: unsignedIntegerOf(modulus),
    exponent: unsignedIntegerOf(exponent),
    p: unsignedIntegerOf(p),
    q: unsignedIntegerOf(q),
    dP: unsignedIntegerOf(dP),
    dQ: unsignedIntegerOf(dQ),
    qInv: unsignedIntegerOf(qInv),
  };
}

function isConsistent({ modulus, exponent, p, q, dP, dQ, qInv }: RsaPrivateKey): boolean {
  return (
    p * q === modulus &&
    (exponent * dP) % (p - 1n) === 1n &&
    (exponent * dQ) % (q - 1n) === 1n &&
    (q * qInv) % p === 1n
  );
}

export function decryptPrivateKey(keyFile: Uint8Array, password: string): RsaPrivateKey {
  const encrypted = readEncryptedKey(keyFile);
  const spellings = readOr('wrong_password', () => spellingsOf(password));
  for (const spelling of spellings.filter(isLatin1)) {
    const plain = readOr('key_damaged', () => decryptWith(encrypted, Latin1.parse(spelling)));
    if (!startsLikeKey(plain.subarray(0, 8))) continue;
    return readOr('key_damaged', () => {
      const key = parsePrivateKey(plain);
      if (!isConsistent(key)) throw new CredentialError('key_damaged');
      return key;
    });
  }
  throw new CredentialError('wrong_password');
}
