import { AsnParser } from '@peculiar/asn1-schema';
import { AlgorithmIdentifier } from '@peculiar/asn1-x509';
import { base64, hex } from '@scure/base';
import {
  AES,
  CipherParams,
  EvpKDF,
  NoPadding,
  SHA1Algo,
  SHA256Algo,
  TripleDES,
  WordArray,
} from 'crypto-es';
import {
  childrenOf,
  octetsOf,
  readElement,
  TAG,
  unsignedIntegerOf,
  withTag,
  type Element,
} from '../encoding/der';
import type { EncodedBlock } from '../encoding/pem';
import { CredentialError, readOr } from './credential-error';
import { findInFile } from './credential-file';
import { MAX_KEY_ROUNDS } from './limits';
import { pbkdf2, type Hash } from './pbkdf2';

const PBES2 = '1.2.840.113549.1.5.13';
const PBKDF2_OID = '1.2.840.113549.1.5.12';
const HMAC_SHA1 = '1.2.840.113549.2.7';
const HMAC_SHA256 = '1.2.840.113549.2.9';

const HASHES = new Map<string, Hash>([
  [HMAC_SHA1, SHA1Algo],
  [HMAC_SHA256, SHA256Algo],
]);

// crypto-es counts key sizes in 32-bit words.
const CIPHERS = [
  { name: 'DES-EDE3-CBC', oid: '1.2.840.113549.3.7', engine: TripleDES, keySize: 6 },
  { name: 'AES-128-CBC', oid: '2.16.840.1.101.3.4.1.2', engine: AES, keySize: 4 },
  { name: 'AES-192-CBC', oid: '2.16.840.1.101.3.4.1.22', engine: AES, keySize: 6 },
  { name: 'AES-256-CBC', oid: '2.16.840.1.101.3.4.1.42', engine: AES, keySize: 8 },
];

export interface KeyScheme {
  engine: typeof AES;
  iv: Uint8Array;
  deriveKey: (password: WordArray) => WordArray;
}

export interface EncryptedKey extends KeyScheme {
  ciphertext: Uint8Array;
}

function unsupported(): never {
  throw new CredentialError('key_unsupported');
}

function algorithmOf(node: Element | undefined): { oid: string; parameters?: Element } {
  const { algorithm } = AsnParser.parse(withTag(TAG.sequence, node).der, AlgorithmIdentifier);
  return { oid: algorithm, parameters: childrenOf(node)[1] };
}

function parametersOf(node: Element | undefined, expectedOid: string): Element[] {
  const { oid, parameters } = algorithmOf(node);
  return oid === expectedOid ? childrenOf(parameters) : unsupported();
}

export function readScheme(scheme: Element | undefined): KeyScheme {
  const [derivation, encryption] = parametersOf(scheme, PBES2);
  const [saltNode, count, ...optional] = parametersOf(derivation, PBKDF2_OID);
  const { oid, parameters: iv } = algorithmOf(encryption);

  const { engine, keySize } = CIPHERS.find(cipher => cipher.oid === oid) ?? unsupported();
  const prf = optional.find(({ tag }) => tag === TAG.sequence);
  const hash = HASHES.get(prf ? algorithmOf(prf).oid : HMAC_SHA1) ?? unsupported();
  const salt = new WordArray(octetsOf(saltNode));
  const rounds = Number(unsignedIntegerOf(count));
  if (rounds > MAX_KEY_ROUNDS) unsupported();

  return {
    engine,
    iv: octetsOf(iv),
    deriveKey: password => pbkdf2(password, { hash, salt, rounds, keySize }),
  };
}

function readPkcs8(der: Uint8Array): EncryptedKey {
  const [scheme, ciphertext] = childrenOf(readElement(der));
  return { ...readScheme(scheme), ciphertext: octetsOf(ciphertext) };
}

function readTraditional({ der, encryption }: Required<EncodedBlock>): EncryptedKey {
  const { cipherName, ivHex } = encryption;
  const { engine, keySize } = CIPHERS.find(({ name }) => name === cipherName) ?? unsupported();
  const iv = hex.decode(ivHex);
  const salt = new WordArray(iv.subarray(0, 8));
  return { engine, iv, ciphertext: der, deriveKey: secret => EvpKDF(secret, salt, { keySize }) };
}

function readKeyBlock({ der, encryption }: EncodedBlock): EncryptedKey {
  return readOr('not_key', () =>
    encryption ? readTraditional({ der, encryption }) : readPkcs8(der),
  );
}

/** All that can be checked in a key file without its password. */
export function readEncryptedKey(file: Uint8Array): EncryptedKey {
  return readKeyBlock(findInFile(file, 'key'));
}

/** A wrong password gives noise, not an error. The padding stays on: DER knows its own length. */
export function decryptWith(key: EncryptedKey, password: WordArray): Uint8Array {
  const plain = key.engine.decrypt(
    new CipherParams({ ciphertext: new WordArray(key.ciphertext) }),
    key.deriveKey(password),
    { iv: new WordArray(key.iv), padding: NoPadding },
  );
  return hex.decode(plain.toString());
}

/** A file with this readable key alone: the one that it came in may hold an unencrypted copy. */
export function keyFileOf(block: EncodedBlock): Uint8Array {
  readKeyBlock(block);
  if (!block.encryption) return block.der;
  const pem = [
    '-----BEGIN RSA PRIVATE KEY-----',
    'Proc-Type: 4,ENCRYPTED',
    `DEK-Info: ${block.encryption.cipherName},${block.encryption.ivHex}`,
    '',
    base64.encode(block.der),
    '-----END RSA PRIVATE KEY-----',
  ];
  return Uint8Array.from(pem.join('\n'), character => character.charCodeAt(0));
}
