import { credentialId, type CredentialStatus } from './local-credential';
import {
  isUnnamedCompany,
  signerProblem,
  validityProblem,
  type ExpectedSigner,
} from './signer-checks';

export function isUsable({ facts, revoked }: CredentialStatus, now: Date): boolean {
  return !revoked && validityProblem(facts, now) === null;
}

/** Usable ones first, and of those the last issued: renewing an e.firma revokes the one before. */
export function bestFirst<C extends CredentialStatus>(credentials: readonly C[], now: Date): C[] {
  return [...credentials].sort(
    (a, b) =>
      Number(isUsable(b, now)) - Number(isUsable(a, now)) ||
      b.facts.notBefore.getTime() - a.facts.notBefore.getTime(),
  );
}

export function fittingCredentials<C extends CredentialStatus>(
  credentials: readonly C[],
  signer: ExpectedSigner,
  now: Date,
): C[] {
  return bestFirst(credentials, now).filter(({ facts }) => signerProblem(facts, signer) === null);
}

/** That of the company which the sender named, or else the signer's own. Never another company's. */
export function expectedCredential<C extends CredentialStatus>(
  credentials: readonly C[],
  signer: ExpectedSigner,
  now: Date,
): C | undefined {
  const fitting = fittingCredentials(credentials, signer, now);
  return (
    fitting.find(each => each.facts.taxId === signer.representedTaxId && isUsable(each, now)) ??
    fitting.find(({ facts }) => !isUnnamedCompany(signer, facts.taxId))
  );
}

/** The expected one or, failing that, that of the only company which names the signer. */
export function suggestedCredential<C extends CredentialStatus>(
  credentials: readonly C[],
  signer: ExpectedSigner,
  now: Date,
): C | undefined {
  const fitting = fittingCredentials(credentials, signer, now);
  const holders = new Set(fitting.map(({ facts }) => facts.taxId));
  return holders.size === 1 ? fitting[0] : expectedCredential(fitting, signer, now);
}

/** Of those just picked, the one to show. Where none fits, the person should see whose they are. */
export function meantCredential<C extends CredentialStatus>(
  picked: readonly C[],
  signer: ExpectedSigner | undefined,
  now: Date,
): C | undefined {
  return signer && fittingCredentials(picked, signer, now).length > 0
    ? suggestedCredential(picked, signer, now)
    : bestFirst(picked, now)[0];
}

/**
 * What a device keeps once `added` is saved. Only its holder's expired ones make way. A revoked one
 * stays, since nothing in its files would show that it is revoked if they were picked again.
 */
export function withCredential<C extends CredentialStatus>(
  saved: readonly C[],
  added: C,
  now: Date,
): C[] {
  const isRenewed = ({ facts }: C): boolean =>
    isUsable(added, now) && facts.taxId === added.facts.taxId && facts.notAfter < now;
  const kept = saved.filter(each => credentialId(each) !== credentialId(added) && !isRenewed(each));
  return [...kept, added];
}
