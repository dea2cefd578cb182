import { hashNamed, schemeNamed, type SignatureScheme } from './algorithms';
import { parseCertificate, type Certificate } from './certificate';
import { CONTENT } from './cms-oids';
import { childrenOf, octetsOf, readElement, TAG, withTag, type Element } from './der';
import { ensure } from './ensure';

const MAX_CERTIFICATES = 16;

/** CMS SignedData with one signer, read and not yet checked. */
export interface Cms {
  contentType: Buffer;
  content: Buffer | null;
  certificates: Certificate[];
  signer: Certificate;
  scheme: SignatureScheme & { hash: string };
  signature: Buffer;
  signedAttributes: Element | undefined;
  unsignedAttributes: Element | undefined;
}

export function readCertificates(elements: Element[]): Certificate[] {
  ensure(elements.length <= MAX_CERTIFICATES, 'It carries too many certificates');
  return elements.filter(({ tag }) => tag === TAG.sequence).map(({ der }) => parseCertificate(der));
}

function isNamedBy(identifier: Element | undefined, certificate: Certificate): boolean {
  if (identifier && identifier.tag !== TAG.sequence) {
    return certificate.keyIdentifier?.equals(identifier.content) ?? false;
  }
  const [issuer, serial] = childrenOf(identifier);
  return (
    certificate.serial.equals(withTag(TAG.integer, serial).content) &&
    certificate.issuer.equals(withTag(TAG.sequence, issuer).der)
  );
}

export function readCms(bytes: Uint8Array): Cms {
  const [type, wrapped] = childrenOf(readElement(bytes));
  ensure(type?.der.equals(CONTENT.signedData), 'It is not a CMS signature');
  const [, , encapsulated, ...rest] = childrenOf(childrenOf(wrapped, TAG.context0)[0]);
  const [contentType, content] = childrenOf(encapsulated);
  const certificates = readCertificates(childrenOf(rest[0], TAG.context0));

  const signerInfos = childrenOf(rest.at(-1), TAG.set);
  ensure(signerInfos.length === 1, 'It must have exactly one signer');
  const [, identifier, digestAlgorithm, ...fields] = childrenOf(signerInfos[0]);
  const signedAttributes = fields[0]?.tag === TAG.context0 ? fields.shift() : undefined;
  const [signatureAlgorithm, signature, unsignedAttributes] = fields;
  const signer = certificates.find(certificate => isNamedBy(identifier, certificate));
  ensure(signer, 'It does not carry its signer’s certificate');

  return {
    contentType: withTag(TAG.oid, contentType).der,
    content: content ? octetsOf(childrenOf(content, TAG.context0)[0]) : null,
    certificates,
    signer,
    scheme: { ...schemeNamed(signatureAlgorithm), hash: hashNamed(digestAlgorithm) },
    signature: octetsOf(signature),
    signedAttributes,
    unsignedAttributes,
  };
}

export function attributeIn(attributes: Element | undefined, type: Buffer): Element | undefined {
  const values = (attributes ? childrenOf(attributes, attributes.tag) : [])
    .map(attribute => childrenOf(attribute))
    .filter(([id]) => id?.der.equals(type))
    .flatMap(([, set]) => childrenOf(set, TAG.set));
  ensure(values.length <= 1, 'An attribute of the signature is repeated');
  return values[0];
}
