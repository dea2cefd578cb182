import { readCertificate } from '@core/credential/certificate';
import { CredentialError } from '@core/credential/credential-error';
import { extractEncryptedKey } from '@core/credential/encrypted-key';
import type { LocalCredential } from '@core/credential/local-credential';
import { signEnvelope, type SigningTask } from '@core/credential/sign-envelope';
import { unlockKey } from '@core/credential/unlock-key';
import type { SignRequest } from '@core/schemas/signature';
import { randomBytes, sha256 } from '@/device/crypto';

export type Signer = (task: Omit<SigningTask, 'certificate' | 'key'>) => Promise<SignRequest>;

const FRAME_MS = 16;

function wait(milliseconds: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, milliseconds));
}

export function readCertificateFile(file: Uint8Array): Omit<LocalCredential, 'encryptedKey'> {
  const { der, publicKey, ...facts } = readCertificate(file);
  if (!facts.isEfirma) throw new CredentialError('invoice_seal');
  return { facts, certificateDer: der };
}

export function readKeyFile(file: Uint8Array): Pick<LocalCredential, 'encryptedKey'> {
  return { encryptedKey: extractEncryptedKey(file) };
}

/** The key stays unlocked for as long as the returned function is held. */
export async function unlockSigner(credential: LocalCredential, password: string): Promise<Signer> {
  // Deriving the key holds the thread, so the busy button is drawn first.
  await wait(FRAME_MS);
  const certificate = readCertificate(credential.certificateDer);
  const key = unlockKey(credential.encryptedKey, password, certificate);
  return task =>
    signEnvelope({ ...task, certificate, key }, { sha256, randomBytes, pause: () => wait(0) });
}
