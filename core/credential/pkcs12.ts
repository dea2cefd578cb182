// node-forge's own reader spells the password one way for the whole file. A .pfx that OpenSSL 3
// made spells an ñ two ways, so the file is cut apart here and node-forge decrypts each part.
// Its MAC goes unchecked: the key is checked against the certificate, and that by the server.
import forge from 'node-forge';
import { childrenOf, octetsOf, readElement, TAG, type Element } from '../encoding/der';
import { CredentialError, readOr } from './credential-error';
import { MAX_KEY_ROUNDS } from './limits';
import { asUtf8, isLatin1, spellingsOf } from './password-spellings';
import type { RandomBytes } from './signing-key';

const { asn1, pki, util } = forge;
const { encode: toBinary, decode: fromBinary } = util.binary.raw;

/** As many rounds as SAT's own .key file has. */
const KEY_ENCRYPTION = { algorithm: 'aes256', prfAlgorithm: 'sha256', count: 2048 } as const;

// node-forge documents these two settings, and its types leave them out.
const settings = forge as unknown as {
  pbe: { maxIterations: number };
  random: forge.random.Random;
};
settings.pbe.maxIterations = MAX_KEY_ROUNDS;

interface Decrypted {
  plain: forge.asn1.Asn1;
  /** The spelling that opened it. */
  password: string;
}

/** PKCS #12 wraps each thing in its type: RFC 7292, section 4. */
function unwrap(element: Element | undefined): { type?: string; value?: Element } {
  const [oid, wrapper] = childrenOf(element);
  return {
    type: oid && pki.oids[asn1.derToOid(util.createBuffer(toBinary(oid.content)))],
    value: childrenOf(wrapper, TAG.context0)[0],
  };
}

function derOf(node: forge.asn1.Asn1): Uint8Array {
  return fromBinary(asn1.toDer(node).getBytes());
}

function decrypt(scheme: Element | undefined, ciphertext: Uint8Array, typed: string): Decrypted {
  if (!scheme) throw new CredentialError('bundle_unreadable');
  const encrypted = asn1.create(asn1.Class.UNIVERSAL, asn1.Type.SEQUENCE, true, [
    asn1.fromDer(toBinary(scheme.der)),
    asn1.create(asn1.Class.UNIVERSAL, asn1.Type.OCTETSTRING, false, toBinary(ciphertext)),
  ]);
  for (const password of spellingsOf(typed)) {
    try {
      const plain = pki.decryptPrivateKeyInfo(encrypted, password) as forge.asn1.Asn1 | null;
      if (plain?.type === asn1.Type.SEQUENCE) return { plain, password };
    } catch (error) {
      // Any other error comes from parsing the noise that a wrong password gives.
      if (/support|iteration/i.test(String(error))) throw new CredentialError('bundle_unreadable');
    }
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
  settings.random.seedFileSync = needed => toBinary(randomBytes(needed));
  return readOr('bundle_unreadable', () => {
    const [, contents] = childrenOf(readElement(bundle));
    return childrenOf(readElement(octetsOf(unwrap(contents).value)))
      .flatMap(part => bagsIn(part, password))
      .flatMap(bag => filesIn(bag, password));
  });
}
