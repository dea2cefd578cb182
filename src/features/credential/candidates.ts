import {
  credentialId,
  type CredentialStatus,
  type LocalCredential,
} from '@core/credential/local-credential';
import type { PickedCredential } from '@core/credential/picked-files';

/** An e.firma that a screen can offer: a saved one, or one whose files were just picked. */
export interface Candidate extends CredentialStatus {
  id: string;
  certificateDer: Uint8Array;
  /** One of them should be the certificate's. */
  keyFiles: Uint8Array[];
  saved: boolean;
}

export function savedCandidate({ encryptedKey, ...credential }: LocalCredential): Candidate {
  return { ...credential, id: credentialId(credential), keyFiles: [encryptedKey], saved: true };
}

export function pickedCandidate(
  { certificate, keys }: PickedCredential,
  saved: readonly LocalCredential[],
): Candidate {
  const id = credentialId(certificate);
  return {
    id,
    facts: certificate.facts,
    revoked: saved.some(each => each.revoked && credentialId(each) === id),
    certificateDer: certificate.bytes,
    keyFiles: keys.map(key => key.bytes),
    saved: false,
  };
}

/** Of those with one id, the first. */
export function withoutRepeats(candidates: readonly Candidate[]): Candidate[] {
  return candidates.filter(
    ({ id }, index) => candidates.findIndex(each => each.id === id) === index,
  );
}
