import { LacreError } from '@core/errors';
import { randomBytes } from 'node:crypto';
import { parseCertificate, type Certificate } from '../pki/certificate';
import { checkResponder, statusIn, type CertificateStatus } from '../pki/check-ocsp';
import { encode, readElement, TAG } from '../pki/der';
import { ensure } from '../pki/ensure';
import { certificateId, ocspOutcome, readOcspAnswer, writeOcspRequest } from '../pki/ocsp';
import { checkChain, type Chain, type Standing } from '../trust/chain';
import { checkFreshness, type AuthorityContext } from './context';
import { post } from './http';

/** A certificate under a trusted authority, with a fresh and authentic "good" for it. */
export interface SignerStanding extends Standing {
  chain: Uint8Array[];
  ocspResponse: Uint8Array;
  ocspAt: Date;
}

async function askResponder(
  certificate: Certificate,
  issuer: Certificate,
  { settings }: AuthorityContext,
): Promise<{ response: Buffer; nonce: Buffer }> {
  const nonce = randomBytes(16);
  const body = writeOcspRequest(certificateId(certificate, issuer), nonce);
  const message = { contentType: 'application/ocsp-request', body };
  const reply = await post(settings.ocsp, message, settings.timeoutMs);
  return { response: readElement(reply).der, nonce: encode(TAG.octetString, nonce) };
}

async function requestStatus(
  certificate: Certificate,
  issuer: Certificate,
  context: AuthorityContext,
): Promise<CertificateStatus & Standing & { response: Buffer }> {
  const { response, nonce } = await askResponder(certificate, issuer, context);
  const answer = readOcspAnswer(response);
  const standing = checkResponder(answer, issuer, context.trust);
  ensure(!answer.nonce || answer.nonce.equals(nonce), 'The answer is to another request');
  const found = statusIn(answer, certificate, issuer);
  ensure(found.status !== 'unknown', 'The responder does not know the certificate');
  if (found.status === 'good') checkFreshness(found.knownAt, context.clock);
  return { ...found, ...standing, response };
}

function trustedChain(
  certificate: Certificate,
  { trust, clock }: AuthorityContext,
): Chain & { issuer: Certificate } {
  try {
    const chain = checkChain(certificate, trust.signers, clock());
    const [issuer] = chain.issuers;
    ensure(issuer, 'The certificate has no issuer to answer for it');
    return { ...chain, issuer };
  } catch (cause) {
    throw new LacreError('certificate_untrusted', { cause });
  }
}

export async function checkSigner(
  der: Uint8Array,
  context: AuthorityContext,
): Promise<SignerStanding> {
  const certificate = parseCertificate(der);
  const chain = trustedChain(certificate, context);
  const answer = await requestStatus(certificate, chain.issuer, context).catch((cause: unknown) => {
    throw new LacreError('certificate_status_unavailable', { cause });
  });
  if (answer.status !== 'good') throw new LacreError('certificate_revoked');
  return {
    chain: chain.issuers.map(issuer => issuer.der),
    ocspResponse: answer.response,
    ocspAt: answer.knownAt,
    testEvidence: chain.testEvidence || answer.testEvidence,
  };
}

/** With no signer at hand, all that can be learned is that the responder does not turn us away. */
export async function probeResponder(context: AuthorityContext): Promise<void> {
  const newestFirst = context.trust.signers
    .map(({ der }) => parseCertificate(der))
    .sort((a, b) => b.notAfter.getTime() - a.notAfter.getTime());
  // A responder answers for the authorities that issue to people, and may refuse a root.
  const authority = newestFirst.find(each => !each.issuer.equals(each.subject)) ?? newestFirst[0];
  ensure(authority, 'No authority is trusted for signers');
  const { response } = await askResponder(authority, authority, context);
  // The question is about no real certificate, which SAT answers with tryLater.
  if (ocspOutcome(response) !== 'tryLater') readOcspAnswer(response);
}
