import * as ocsp from '@peculiar/asn1-ocsp';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import { AlgorithmIdentifier } from '@peculiar/asn1-x509';
import { fromBER, GeneralizedTime } from 'asn1js';
import { schemeNamed, SHA1_OID, type SignatureScheme } from './algorithms';
import type { Certificate } from './certificate';
import {
  childrenOf,
  octetsOf,
  oid,
  readElement,
  serialize,
  TAG,
  withTag,
  type Element,
} from './der';
import { digestWith } from './digest';
import { ensure } from './ensure';
import { extension } from './issue-certificate';
import { readCertificates } from './read-cms';

const GENERALIZED_TIME = 0x18;

export const BASIC_RESPONSE = oid(ocsp.id_pkix_ocsp_basic);

/** An OCSP answer, read and not yet checked. */
export interface OcspAnswer {
  statuses: ocsp.SingleResponse[];
  producedAt: Date;
  /** The nonce extension's value. */
  nonce: Buffer | null;
  certificates: Certificate[];
  signed: { data: Buffer; scheme: SignatureScheme; signature: Buffer };
}

/** SAT's responder knows certificates by SHA-1 alone. */
export function certificateId(certificate: Certificate, issuer: Certificate): ocsp.CertID {
  return new ocsp.CertID({
    hashAlgorithm: new AlgorithmIdentifier({ algorithm: SHA1_OID, parameters: null }),
    issuerNameHash: new OctetString(digestWith('sha1', issuer.subject)),
    issuerKeyHash: new OctetString(digestWith('sha1', issuer.publicKeyBits)),
    serialNumber: Uint8Array.from(certificate.serial).buffer,
  });
}

export function writeOcspRequest(reqCert: ocsp.CertID, nonce: Uint8Array): Buffer {
  const tbsRequest = new ocsp.TBSRequest({
    requestList: [new ocsp.Request({ reqCert })],
    requestExtensions: [extension(ocsp.id_pkix_ocsp_nonce, new OctetString(nonce))],
  });
  return serialize(new ocsp.OCSPRequest({ tbsRequest }));
}

/** `successful`, or why the responder gives no status: `tryLater`, `unauthorized` and so on. */
export function ocspOutcome(response: Uint8Array): string {
  const [outcome] = childrenOf(readElement(response));
  const status = withTag(TAG.enumerated, outcome).content.readUInt8();
  return ocsp.OCSPResponseStatus[status] ?? String(status);
}

/** What is signed, the algorithm, the signature and any certificates. */
function partsOf(response: Uint8Array): Element[] {
  const outcome = ocspOutcome(response);
  ensure(outcome === 'successful', `The responder answered ${outcome}`);
  const [, wrapped] = childrenOf(readElement(response));
  const [type, basic] = childrenOf(childrenOf(wrapped, TAG.context0)[0]);
  ensure(type?.der.equals(BASIC_RESPONSE), 'It is not a basic OCSP answer');
  return childrenOf(readElement(octetsOf(basic)));
}

/** For an answer that has been checked: it reads this one field, and not the whole. */
export function producedAtOf(response: Uint8Array): Date {
  const time = childrenOf(partsOf(response)[0]).find(({ tag }) => tag === GENERALIZED_TIME);
  const { result } = fromBER(withTag(GENERALIZED_TIME, time).der);
  ensure(result instanceof GeneralizedTime, 'The OCSP answer is malformed');
  return result.toDate();
}

export function readOcspAnswer(response: Uint8Array): OcspAnswer {
  const [body, algorithm, signature, certificates] = partsOf(response);
  const data = withTag(TAG.sequence, body).der;
  const { responses, producedAt, responseExtensions } = AsnConvert.parse(data, ocsp.ResponseData);
  const nonce = responseExtensions?.find(({ extnID }) => extnID === ocsp.id_pkix_ocsp_nonce);
  return {
    statuses: responses,
    producedAt,
    nonce: nonce ? Buffer.from(nonce.extnValue.buffer) : null,
    certificates: certificates
      ? readCertificates(childrenOf(childrenOf(certificates, TAG.context0)[0]))
      : [],
    signed: {
      data,
      scheme: schemeNamed(algorithm),
      signature: withTag(TAG.bitString, signature).content.subarray(1),
    },
  };
}
