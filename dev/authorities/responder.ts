import { signatureIdentifier } from '@evidence/pki/algorithms';
import type { Certificate } from '@evidence/pki/certificate';
import { bitString, encode, oid, sequence, serialize, TAG } from '@evidence/pki/der';
import { digestWith } from '@evidence/pki/digest';
import { BASIC_RESPONSE } from '@evidence/pki/ocsp';
import * as ocsp from '@peculiar/asn1-ocsp';
import { AsnConvert } from '@peculiar/asn1-schema';
import { sign } from 'node:crypto';
import { kindOfSerial, type CredentialKind } from './credentials';
import type { Identities } from './identities';
import type { Identity } from './identity';

const SHA1_WITH_RSA = sequence(oid('1.2.840.113549.1.1.5'), encode(TAG.null));
const ANSWER_LIFETIME_MS = 60_000;

function outcome(status: ocsp.OCSPResponseStatus, ...body: Buffer[]): Buffer {
  return sequence(encode(TAG.enumerated, Buffer.of(status)), ...body);
}

/** RFC 6960's answer to a client that the responder does not admit. It comes with HTTP 200. */
export const UNAUTHORIZED = outcome(ocsp.OCSPResponseStatus.unauthorized);

function statusOf(kind: CredentialKind, revocationTime: Date): ocsp.CertStatus {
  if (kind === 'revoked') {
    return new ocsp.CertStatus({ revoked: new ocsp.RevokedInfo({ revocationTime }) });
  }
  return new ocsp.CertStatus(kind === 'unknown' ? { unknown: null } : { good: null });
}

/** Like SAT's: SHA-1 with RSA, the responder embedded, the nonce echoed, good for a minute. */
export function writeOcspAnswer(
  request: Uint8Array,
  responder: Identity,
  now: Date,
  kindOf: (serial: Buffer) => CredentialKind = () => 'good',
): Buffer {
  const { requestList, requestExtensions } = AsnConvert.parse(request, ocsp.OCSPRequest).tbsRequest;
  const thisUpdate = new Date(now.getTime() - now.getUTCMilliseconds());
  const responses = requestList.map(
    ({ reqCert }) =>
      new ocsp.SingleResponse({
        certID: reqCert,
        certStatus: statusOf(kindOf(Buffer.from(reqCert.serialNumber)), thisUpdate),
        thisUpdate,
        nextUpdate: new Date(thisUpdate.getTime() + ANSWER_LIFETIME_MS),
      }),
  );
  const data = serialize(
    new ocsp.ResponseData({
      responderID: new ocsp.ResponderID({ byName: responder.name }),
      producedAt: thisUpdate,
      responses,
      responseExtensions: requestExtensions,
    }),
  );
  const { privateKey, certificate } = responder;
  const isRsa = privateKey.asymmetricKeyType === 'rsa';
  const basic = sequence(
    data,
    isRsa ? SHA1_WITH_RSA : signatureIdentifier(privateKey),
    bitString(sign(isRsa ? 'sha1' : 'sha256', data, privateKey)),
    encode(TAG.context0, sequence(certificate.der)),
  );
  const body = encode(TAG.context0, sequence(BASIC_RESPONSE, encode(TAG.octetString, basic)));
  return outcome(ocsp.OCSPResponseStatus.successful, body);
}

export function answerOcsp(
  request: Buffer,
  identities: Identities,
  otherIssuers: Certificate[],
  now: Date,
): Buffer {
  const [asked] = AsnConvert.parse(request, ocsp.OCSPRequest).tbsRequest.requestList;
  if (!asked) return outcome(ocsp.OCSPResponseStatus.malformedRequest);
  const keyHash = Buffer.from(asked.reqCert.issuerKeyHash.buffer);
  const isAsked = (issuer: Certificate): boolean =>
    digestWith('sha1', issuer.publicKeyBits).equals(keyHash);
  if (isAsked(identities.signerIssuer.certificate)) {
    return writeOcspAnswer(request, identities.delegatedResponder, now, kindOfSerial);
  }
  if (otherIssuers.some(isAsked)) return writeOcspAnswer(request, identities.directResponder, now);
  // What SAT answers about an issuer that is not its own.
  return outcome(ocsp.OCSPResponseStatus.tryLater);
}
