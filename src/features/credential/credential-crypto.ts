import { readCertificate } from '@core/credential/certificate';
import type { LocalCredential } from '@core/credential/local-credential';
import { signEnvelope, type SigningTask } from '@core/credential/sign-envelope';
import { unlockAnyKey } from '@core/credential/unlock-key';
import type { SignRequest } from '@core/schemas/signature';
import { randomBytes, sha256 } from '@/device/crypto';
import type { Candidate } from './candidates';
import { letScreenDraw } from './let-screen-draw';

export { pbes2Cipher } from '@core/credential/pbes2';
export { sortFiles } from '@core/credential/sort-files';

export interface UnlockedCredential extends LocalCredential {
  id: string;
  saved: boolean;
  /** The key stays unlocked for as long as this function is held. */
  sign: (task: Omit<SigningTask, 'certificate' | 'key'>) => Promise<SignRequest>;
}

export async function unlockCandidate(
  { keyFiles, ...credential }: Candidate,
  password: string,
): Promise<UnlockedCredential> {
  const certificate = readCertificate(credential.certificateDer);
  const { keyFile, key } = await unlockAnyKey(keyFiles, password, certificate, letScreenDraw);
  const tools = { sha256, randomBytes, pause: () => letScreenDraw(0) };
  return {
    ...credential,
    encryptedKey: keyFile,
    sign: task => signEnvelope({ ...task, certificate, key }, tools),
  };
}
