// node-forge's own reader spells the password one way for the whole file. A .pfx that OpenSSL 3
// made spells an ñ two ways, so the file is cut apart here and each part is decrypted alone.
// Its MAC goes unchecked: the key is checked against the certificate, and that by the server.
import forge from 'node-forge';
import { childrenOf, octetsOf, readElement, TAG, withTag, type Element } from '../encoding/der';
import { CredentialError, readOr } from './credential-error';
import { MAX_KEY_ROUNDS } from './limits';
import { asUtf8, isLatin1, spellingsOf } from './password-spellings';
import type { pbes2Cipher } from './pbes2';
import type { RandomBytes } from './signing-key';

const { asn1, pki, util } = forge;
const { encode: toBinary, decode: fromBinary } = util.binary.raw;

/** As many as SAT's own .key file has. */
const KEY_ROUNDS = 2048;

export interface BundleTools {
  /** Handed in: code that two lazy parts import would be part of the browser's start. */
  pbes2Cipher: typeof pbes2Cipher;
  randomBytes: RandomBytes;
}

// node-forge documents these, and its types leave them out.
const untyped = forge as unknown as {
  pbe: {
    maxIterations: number;
    getCipher(oid: string, parameters: forge.asn1.Asn1, password: string): forge.cipher.BlockCipher;
  };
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
function sequenceIn(decrypted: Uint8Array): forge.asn1.Asn1 | null {
  try {
    return decrypted[0] === TAG.sequence ? asn1.fromDer(toBinary(decrypted)) : null;
  } catch {
    return null;
  }
}

/** For PKCS #12's own ciphers, and rare ones. Its PBKDF2 takes several times as long as ours. */
function decryptWithForge(
  scheme: Element | undefined,
  ciphertext: Uint8Array,
  password: string,
): Uint8Array | null {
  const [oid, parameters] = childrenOf(scheme);
  const settings = asn1.fromDer(toBinary(withTag(TAG.sequence, parameters).der));
  const cipher = untyped.pbe.getCipher(oidOf(oid), settings, password);
  cipher.update(util.createBuffer(toBinary(ciphertext)));
  return cipher.finish() ? fromBinary(cipher.output.getBytes()) : null;
}

function decrypt(
  scheme: Element | undefined,
  ciphertext: Uint8Array,
  typed: string,
  tools: BundleTools,
): Decrypted {
  const cipher = tools.pbes2Cipher(scheme);
  for (const password of spellingsOf(typed).filter(each => !cipher || isLatin1(each))) {
    const bytes = cipher
      ? cipher.decrypt(ciphertext, password)
      : decryptWithForge(scheme, ciphertext, password);
    const plain = bytes && sequenceIn(bytes);
    if (plain) return { plain, password };
  }
  throw new CredentialError('wrong_password');
}

/** A .key file under AES-256, with PBKDF2 over SHA-256: RFC 8018, appendix A.4. */
function encryptKey(plain: Uint8Array, password: string, tools: BundleTools): Uint8Array {
  type Node = forge.asn1.Asn1;
  const node = (type: forge.asn1.Type, value: string | Node[]): Node =>
    asn1.create(asn1.Class.UNIVERSAL, type, Array.isArray(value), value);
  const sequence = (...parts: Node[]): Node => node(asn1.Type.SEQUENCE, parts);
  const octets = (bytes: Uint8Array): Node => node(asn1.Type.OCTETSTRING, toBinary(bytes));
  const algorithm = (name: string, parameters: Node): Node =>
    sequence(node(asn1.Type.OID, asn1.oidToDer(pki.oids[name] ?? '').getBytes()), parameters);

  const derivation = sequence(
    octets(tools.randomBytes(16)),
    node(asn1.Type.INTEGER, asn1.integerToDer(KEY_ROUNDS).getBytes()),
    algorithm('hmacWithSHA256', node(asn1.Type.NULL, '')),
  );
  const scheme = algorithm(
    'pkcs5PBES2',
    sequence(
      algorithm('pkcs5PBKDF2', derivation),
      algorithm('aes256-CBC', octets(tools.randomBytes(16))),
    ),
  );
  const cipher = tools.pbes2Cipher(readElement(derOf(scheme)));
  if (!cipher) throw new CredentialError('key_unsupported');
  return derOf(sequence(scheme, octets(cipher.encrypt(plain, password))));
}

function bagsIn(part: Element, password: string, tools: BundleTools): Element[] {
  const { type, value } = unwrap(part);
  if (type === 'data') return childrenOf(readElement(octetsOf(value)));
  const [, scheme, content] = childrenOf(childrenOf(value)[1]);
  // The ciphertext is an OCTET STRING under another tag, whole or in pieces.
  const tag = content?.tag === TAG.context0 ? TAG.splitOctetString : TAG.octetString;
  const { plain } = decrypt(scheme, octetsOf(content && { ...content, tag }), password, tools);
  return childrenOf(readElement(derOf(plain)));
}

function filesIn(bag: Element, typed: string, tools: BundleTools): Uint8Array[] {
  const { type, value } = unwrap(bag);
  if (type === 'certBag') return [octetsOf(unwrap(value).value)];
  if (type === 'keyBag') throw new CredentialError('key_unencrypted');
  if (type !== 'pkcs8ShroudedKeyBag') return [];
  const [scheme, ciphertext] = childrenOf(value);
  const { plain, password } = decrypt(scheme, octetsOf(ciphertext), typed, tools);
  if (password === '') throw new CredentialError('key_unencrypted');
  const secret = isLatin1(password) ? password : asUtf8(password);
  return [encryptKey(derOf(plain), secret, tools)];
}

/** The .cer and .key files that a .pfx stands for. Each key is encrypted under the same password. */
export function openBundle(bundle: Uint8Array, password: string, tools: BundleTools): Uint8Array[] {
  return readOr('bundle_unreadable', () => {
    const [, contents] = childrenOf(readElement(bundle));
    return childrenOf(readElement(octetsOf(unwrap(contents).value)))
      .flatMap(part => bagsIn(part, password, tools))
      .flatMap(bag => filesIn(bag, password, tools));
  });
}
