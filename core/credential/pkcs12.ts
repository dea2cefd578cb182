// node-forge's own reader spells the password one way for the whole file. A .pfx that OpenSSL 3
// made spells an ñ two ways, so the file is cut apart here and node-forge decrypts each part.
// Its MAC goes unchecked: the key is checked against the certificate, and that by the server.
import forge from 'node-forge';
import { childrenOf, octetsOf, readElement, TAG, withTag, type Element } from '../encoding/der';
import { CredentialError, readOr } from './credential-error';
import { MAX_KEY_ROUNDS } from './limits';
import { asUtf8, isLatin1, spellingsOf } from './password-spellings';
import type { RandomBytes } from './signing-key';

const { asn1, pki, util } = forge;
const { encode: toBinary, decode: fromBinary } = util.binary.raw;

/** As many rounds as SAT's own .key file has. */
const KEY_ENCRYPTION = { algorithm: 'aes256', prfAlgorithm: 'sha256', count: 2048 } as const;

// node-forge documents these, and its types leave them out.
const untyped = forge as unknown as {
  pbe: {
    maxIterations: number;
    getCipher(oid: string, parameters: forge.asn1.Asn1, password: string): forge.cipher.BlockCipher;
  };
  random: forge.random.Random;
};
untyped.pbe.maxIterations = MAX_KEY_ROUNDS;

interface Decrypted {
  plain: forge.asn1.Asn1;
  /** The spelling that opened it. */
  password: string;
}

function oidOf(element: Element | undefined): string {
  return asn1.derToOid(util.createBuffer(toBinary(withTag(TAG.oid, element).content)));
}

/** PKCS #12 wraps each thing in its type: RFC 7292, section 4. */
function unwrap(element: Element | undefined): { type?: string; value?: Element } {
  const [oid, wrapper] = childrenOf(element);
  return {
    type: pki.oids[oidOf(oid)],
    value: childrenOf(wrapper, TAG.context0)[0],
  };
}

function derOf(node: forge.asn1.Asn1): Uint8Array {
  return fromBinary(asn1.toDer(node).getBytes());
}

/** Null for the noise that a wrong password gives, whatever the parser makes of it. */
function sequenceIn(decrypted: forge.util.ByteStringBuffer): forge.asn1.Asn1 | null {
  try {
    return decrypted.at(0) === TAG.sequence ? asn1.fromDer(decrypted) : null;
  } catch {
    return null;
  }
}

function decrypt(scheme: Element | undefined, ciphertext: Uint8Array, typed: string): Decrypted {
  const [oid, parameters] = childrenOf(scheme);
  const settings = asn1.fromDer(toBinary(withTag(TAG.sequence, parameters).der));
  for (const password of spellingsOf(typed)) {
    const cipher = untyped.pbe.getCipher(oidOf(oid), settings, password);
    cipher.update(util.createBuffer(toBinary(ciphertext)));
    const plain = cipher.finish() && sequenceIn(cipher.output);
    if (plain) return { plain, password };
  }
  throw new CredentialError('wrong_password');
}

function bagsIn(part: Element, password: string): Element[] {
  const { type, value } = unwrap(part);
  if (type === 'data') return childrenOf(readElement(octetsOf(value)));
  const [, scheme, content] = childrenOf(childrenOf(value)[1]);
  // The ciphertext is an OCTET STRING under another tag, whole or in pieces.
  const tag = content?.tag === TAG.context0 ? TAG.splitOctetString : TAG.octetString;
  const { plain } = decrypt(scheme, octetsOf(content && { ...content, tag }), password);
  return childrenOf(readElement(derOf(plain)));
}

function filesIn(bag: Element, typed: string): Uint8Array[] {
  const { type, value } = unwrap(bag);
  if (type === 'certBag') return [octetsOf(unwrap(value).value)];
  if (type === 'keyBag') throw new CredentialError('key_unencrypted');
  if (type !== 'pkcs8ShroudedKeyBag') return [];
  const [scheme, ciphertext] = childrenOf(value);
  const { plain, password } = decrypt(scheme, octetsOf(ciphertext), typed);
  if (password === '') throw new CredentialError('key_unencrypted');
  const secret = isLatin1(password) ? password : asUtf8(password);
  return [derOf(pki.encryptPrivateKeyInfo(plain, secret, KEY_ENCRYPTION))];
}

/** The .cer and .key files that a .pfx stands for. Each key is encrypted under the same password. */
export function openBundle(
  bundle: Uint8Array,
  password: string,
  randomBytes: RandomBytes,
): Uint8Array[] {
  // On a phone node-forge finds no source of randomness by itself.
  untyped.random.seedFileSync = needed => toBinary(randomBytes(needed));
  return readOr('bundle_unreadable', () => {
    const [, contents] = childrenOf(readElement(bundle));
    return childrenOf(readElement(octetsOf(unwrap(contents).value)))
      .flatMap(part => bagsIn(part, password))
      .flatMap(bag => filesIn(bag, password));
  });
}
