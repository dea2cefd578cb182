import type { CertificateFacts } from './certificate';

export interface CredentialStatus {
  /** They spare most screens from parsing the certificate. */
  facts: CertificateFacts;
  /** A signature has been refused because SAT revoked it. */
  revoked: boolean;
}

/** An e.firma as a device keeps it. */
export interface LocalCredential extends CredentialStatus {
  certificateDer: Uint8Array;
  encryptedKey: Uint8Array;
}

export function credentialId({ facts }: Pick<CredentialStatus, 'facts'>): string {
  return `${facts.taxId} ${facts.serial}`;
}
