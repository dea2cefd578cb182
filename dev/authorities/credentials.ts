import { COMMON_NAME_OID } from '@evidence/pki/certificate';
import { encode, oid, sequence, TAG } from '@evidence/pki/der';
import {
  distinguishedName,
  extension,
  issueCertificate,
  type NamePart,
} from '@evidence/pki/issue-certificate';
import { BitString } from '@peculiar/asn1-schema';
import {
  id_kp_clientAuth,
  id_kp_emailProtection,
  KeyUsageFlags,
  type Name,
} from '@peculiar/asn1-x509';
import { createCipheriv, pbkdf2Sync, randomBytes, randomInt, type KeyObject } from 'node:crypto';
import { extendedUsage, keyUsage, newRsaKey, NOT_AN_AUTHORITY, type Identity } from './identity';

export const CREDENTIAL_KINDS = ['good', 'expired', 'revoked', 'unknown', 'csd'] as const;
export type CredentialKind = (typeof CREDENTIAL_KINDS)[number];

export interface CredentialRequest {
  taxId: string;
  name: string;
  password: string;
  representativeTaxId?: string | null;
  kind?: CredentialKind;
  /** An RSA key to use again, where making one for each of many signers would take too long. */
  privateKey?: KeyObject;
}

/** The contents of a .cer and a .key file. */
export interface IssuedCredential {
  certificate: Buffer;
  key: Buffer;
}

const DAY_MS = 24 * 60 * 60 * 1000;
const LIFETIME_DAYS = 4 * 365;
const SERIAL_PREFIX = '3000100';
const KEY_ROUNDS = 2048;

const SIGNING = KeyUsageFlags.digitalSignature | KeyUsageFlags.nonRepudiation;
const INVOICE_SEAL_EXTENSIONS = [NOT_AN_AUTHORITY, keyUsage(SIGNING, false)];
const EFIRMA_EXTENSIONS = [
  NOT_AN_AUTHORITY,
  keyUsage(SIGNING | KeyUsageFlags.dataEncipherment | KeyUsageFlags.keyAgreement, false),
  // Netscape's certificate type: SSL client and S/MIME.
  extension('2.16.840.1.113730.1.1', new BitString(Uint8Array.of(0xa0), 5)),
  extendedUsage([id_kp_emailProtection, id_kp_clientAuth]),
];

/** Twenty ASCII digits. One of them is the kind, so the responder has no list to keep. */
function newSerial(kind: CredentialKind): Buffer {
  const unique = String(randomInt(1e12)).padStart(12, '0');
  return Buffer.from(`${SERIAL_PREFIX}${CREDENTIAL_KINDS.indexOf(kind)}${unique}`);
}

export function kindOfSerial(serial: Buffer): CredentialKind {
  const digit = new RegExp(`^${SERIAL_PREFIX}(\\d)`).exec(serial.toString())?.[1];
  return CREDENTIAL_KINDS[Number(digit)] ?? 'unknown';
}

function isLatin1(text: string): boolean {
  return Buffer.from(text, 'latin1').toString('latin1') === text;
}

function asSatWrites(text: string): NamePart[1] {
  if (/^[A-Za-z0-9 '()+,./:=?-]*$/.test(text)) return { printableString: text };
  return isLatin1(text) ? { teletexString: text } : { utf8String: text };
}

function subjectOf({ name, taxId, representativeTaxId }: CredentialRequest): Name {
  const curp = `${(representativeTaxId ?? taxId).slice(0, 10).replace(/[Ñ&]/g, 'X')}HDFXXX00`;
  return distinguishedName([
    [COMMON_NAME_OID, asSatWrites(name)],
    ['2.5.4.41', asSatWrites(name)],
    ['2.5.4.10', asSatWrites(name)],
    ['2.5.4.6', asSatWrites('MX')],
    ['1.2.840.113549.1.9.1', { ia5String: 'pruebas@example.com' }],
    ['2.5.4.45', asSatWrites(representativeTaxId ? `${taxId} / ${representativeTaxId}` : taxId)],
    ['2.5.4.5', asSatWrites(representativeTaxId ? ` / ${curp}` : curp)],
  ]);
}

/** PKCS#8 under PBES2, with PBKDF2-HMAC-SHA1 left implicit and triple DES. */
function encryptKey(privateKey: KeyObject, password: string): Buffer {
  const [salt, iv] = [randomBytes(8), randomBytes(8)];
  const secret = Buffer.from(password, isLatin1(password) ? 'latin1' : 'utf8');
  const cipher = createCipheriv(
    'des-ede3-cbc',
    pbkdf2Sync(secret, salt, KEY_ROUNDS, 24, 'sha1'),
    iv,
  );
  const plain = privateKey.export({ format: 'der', type: 'pkcs8' });
  const rounds = encode(TAG.integer, Buffer.of(KEY_ROUNDS >> 8, KEY_ROUNDS & 0xff));
  const derivation = sequence(
    oid('1.2.840.113549.1.5.12'),
    sequence(encode(TAG.octetString, salt), rounds),
  );
  const encryption = sequence(oid('1.2.840.113549.3.7'), encode(TAG.octetString, iv));
  return sequence(
    sequence(oid('1.2.840.113549.1.5.13'), sequence(derivation, encryption)),
    encode(TAG.octetString, cipher.update(plain), cipher.final()),
  );
}

export async function issueCredential(
  request: CredentialRequest,
  issuer: Identity,
  now: Date,
): Promise<IssuedCredential> {
  const { kind = 'good', privateKey = await newRsaKey() } = request;
  const ageDays = kind === 'expired' ? LIFETIME_DAYS + 30 : 1;
  const notBefore = new Date(now.getTime() - ageDays * DAY_MS);
  const certificate = issueCertificate({ name: subjectOf(request), privateKey }, issuer, {
    serial: newSerial(kind),
    notBefore,
    notAfter: new Date(notBefore.getTime() + LIFETIME_DAYS * DAY_MS),
    extensions: kind === 'csd' ? INVOICE_SEAL_EXTENSIONS : EFIRMA_EXTENSIONS,
  });
  return { certificate, key: encryptKey(privateKey, request.password) };
}
