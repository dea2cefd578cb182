// The ASN.1, cipher, ZIP and PKCS #12 libraries stay out of the app's start. A browser fetches each
// when it is first needed.
import { explainMissingCode } from '@/api/fetch-code';

export function loadCredentialCrypto(): Promise<typeof import('./credential-crypto')> {
  return import('./credential-crypto').catch(explainMissingCode);
}

export function loadZip(): Promise<typeof import('@core/credential/zip')> {
  return import('@core/credential/zip').catch(explainMissingCode);
}

export function loadPkcs12(): Promise<typeof import('@core/credential/pkcs12')> {
  return import('@core/credential/pkcs12').catch(explainMissingCode);
}
