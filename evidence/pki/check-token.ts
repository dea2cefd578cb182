import { id_kp_timeStamping } from '@peculiar/asn1-x509';
import { anchorFor, checkChain, type Standing } from '../trust/chain';
import type { TrustStore } from '../trust/trust-store';
import { checkSignedAttributes, checkSigningCertificate } from './check-cms';
import { digestWith } from './digest';
import { ensure, UntrustedError, UntrustedPolicyError } from './ensure';
import type { Token } from './token';

function checkImprintAndSignature({ cms, info, imprint }: Token, digest: Uint8Array): void {
  ensure(imprint.equals(digest), 'It was issued over other data');
  checkSignedAttributes(cms, digestWith(cms.scheme.hash, info));
}

export function checkTimestamp(token: Token, digest: Uint8Array, trust: TrustStore): Standing {
  const { signer, certificates } = token.cms;
  checkImprintAndSignature(token, digest);
  checkSigningCertificate(token.cms);
  ensure(
    signer.extendedUsages.join() === id_kp_timeStamping,
    `“${signer.name}” is not a certificate for time stamps alone`,
  );
  return checkChain(signer, trust.timestamps, token.time, certificates);
}

/**
 * Real providers sign records with certificates that lack the time-stamping usage. So the
 * provider's own certificate must be pinned, or anyone under the same root could issue one.
 * And only its policy tells a record from any other token that the provider signs.
 */
export function checkRecord(token: Token, digest: Uint8Array, trust: TrustStore): Standing {
  const { signer, certificates } = token.cms;
  checkImprintAndSignature(token, digest);
  const provider = anchorFor(signer, trust.records);
  if (!provider) throw new UntrustedError(`“${signer.name}” is not a trusted record provider`);
  const isOwnRoot = signer.issuer.equals(signer.subject);
  const roots = trust.records.filter(anchor => isOwnRoot || anchor !== provider);
  const { testEvidence } = checkChain(signer, roots, token.time, certificates);
  if (!trust.recordPolicies.includes(token.policy)) {
    throw new UntrustedPolicyError(`${token.policy} is not a trusted policy for records`);
  }
  return { testEvidence: testEvidence || !provider.production };
}
