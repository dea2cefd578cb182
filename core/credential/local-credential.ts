import type { CertificateFacts } from './certificate';

/** An e.firma as a device keeps it. The facts spare most screens from parsing the certificate. */
export interface LocalCredential {
  facts: CertificateFacts;
  certificateDer: Uint8Array;
  encryptedKey: Uint8Array;
}
