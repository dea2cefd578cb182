import { sign, type KeyObject } from 'node:crypto';
import { SHA256_IDENTIFIER, signatureIdentifier } from './algorithms';
import type { Certificate } from './certificate';
import { ATTRIBUTE, CONTENT } from './cms-oids';
import { encode, sequence, TAG } from './der';
import { sha256 } from './digest';

export interface CmsSignature {
  signer: Certificate;
  signature: Uint8Array;
  /** Absent where the signature is directly over the content, as an e.firma's is. */
  signedAttributes?: Buffer[];
}

export interface CmsParts extends CmsSignature {
  chain: readonly Uint8Array[];
  /** Absent for a detached signature. */
  content?: { type: Buffer; bytes: Uint8Array };
  timestampToken?: Uint8Array;
}

function attribute(type: Buffer, value: Uint8Array): Buffer {
  return sequence(type, encode(TAG.set, value));
}

/** Signs the attributes that CAdES and RFC 3161 ask for. */
export function signAttributes(
  signer: Certificate,
  privateKey: KeyObject,
  contentType: Buffer,
  contentDigest: Uint8Array,
): CmsSignature {
  const certificateId = sequence(encode(TAG.octetString, sha256(signer.der)));
  const signedAttributes = [
    attribute(ATTRIBUTE.contentType, contentType),
    attribute(ATTRIBUTE.messageDigest, encode(TAG.octetString, contentDigest)),
    attribute(ATTRIBUTE.signingCertificateV2, sequence(sequence(certificateId))),
  ].sort(Buffer.compare);
  const signature = sign('sha256', encode(TAG.set, ...signedAttributes), privateKey);
  return { signer, signature, signedAttributes };
}

function signerInfo({ signer, signature, signedAttributes, timestampToken }: CmsParts): Buffer {
  const stamp = timestampToken && attribute(ATTRIBUTE.signatureTimestamp, timestampToken);
  return sequence(
    encode(TAG.integer, Buffer.of(1)),
    sequence(signer.issuer, encode(TAG.integer, signer.serial)),
    SHA256_IDENTIFIER,
    ...(signedAttributes ? [encode(TAG.context0, ...signedAttributes)] : []),
    signatureIdentifier(signer.publicKey),
    encode(TAG.octetString, signature),
    ...(stamp ? [encode(TAG.context1, stamp)] : []),
  );
}

/** CMS SignedData (RFC 5652) with one SHA-256 signer. */
export function writeCms(parts: CmsParts): Buffer {
  const { signer, chain, content } = parts;
  const signedData = sequence(
    encode(TAG.integer, Buffer.of(content ? 3 : 1)),
    encode(TAG.set, SHA256_IDENTIFIER),
    content
      ? sequence(content.type, encode(TAG.context0, encode(TAG.octetString, content.bytes)))
      : sequence(CONTENT.data),
    encode(TAG.context0, ...[signer.der, ...chain].sort(Buffer.compare)),
    encode(TAG.set, signerInfo(parts)),
  );
  return sequence(CONTENT.signedData, encode(TAG.context0, signedData));
}
