import { publicDecrypt, type KeyObject } from 'node:crypto';
import { hashNamed, isSignedBy, SHA256_IDENTIFIER } from './algorithms';
import { ATTRIBUTE } from './cms-oids';
import { childrenOf, encode, octetsOf, sequence, TAG } from './der';
import { digestWith } from './digest';
import { ensure } from './ensure';
import { attributeIn, type Cms } from './read-cms';

/** RSASSA-PKCS1-v1_5 over a SHA-256 digest, so that a document is hashed once for all signers. */
export function isSignatureOver(
  digest: Uint8Array,
  signature: Uint8Array,
  publicKey: KeyObject,
): boolean {
  // Other verifiers refuse a value whose leading zeros were dropped.
  const modulusBits = publicKey.asymmetricKeyDetails?.modulusLength ?? 0;
  if (signature.length !== Math.ceil(modulusBits / 8)) return false;
  try {
    const digestInfo = sequence(SHA256_IDENTIFIER, encode(TAG.octetString, digest));
    return publicDecrypt(publicKey, signature).equals(digestInfo);
  } catch {
    return false;
  }
}

/** Checks a signature that is over attributes, which in turn name the content. */
export function checkSignedAttributes(cms: Cms, contentDigest: Uint8Array): void {
  const { signedAttributes, signer, scheme, signature } = cms;
  ensure(signedAttributes, 'The signature has no signed attributes');
  ensure(
    attributeIn(signedAttributes, ATTRIBUTE.contentType)?.der.equals(cms.contentType),
    'The signature is over another type of content',
  );
  ensure(
    octetsOf(attributeIn(signedAttributes, ATTRIBUTE.messageDigest)).equals(contentDigest),
    'The content has changed since it was signed',
  );
  ensure(
    isSignedBy(signer.publicKey, scheme, encode(TAG.set, signedAttributes.content), signature),
    'The signature was not made with its certificate’s key',
  );
}

/** The signer named its own certificate (RFC 5035), so no other with that key can stand in. */
export function checkSigningCertificate({ signedAttributes, signer }: Cms): void {
  const current = attributeIn(signedAttributes, ATTRIBUTE.signingCertificateV2);
  const named = current ?? attributeIn(signedAttributes, ATTRIBUTE.signingCertificate);
  ensure(named, 'The signature does not name its certificate');
  const fields = childrenOf(childrenOf(childrenOf(named)[0])[0]);
  const defaultHash = current ? 'sha256' : 'sha1';
  const hash = fields[0]?.tag === TAG.sequence ? hashNamed(fields.shift()) : defaultHash;
  ensure(
    octetsOf(fields[0]).equals(digestWith(hash, signer.der)),
    'The signature names another certificate',
  );
}

export function timestampTokenOf({ unsignedAttributes }: Cms): Buffer {
  const token = attributeIn(unsignedAttributes, ATTRIBUTE.signatureTimestamp);
  ensure(token, 'The signature has no time stamp');
  return token.der;
}
