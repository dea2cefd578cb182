import { useState } from 'react';
import { CredentialError } from '@core/credential/credential-error';
import type { LocalCredential } from '@core/credential/local-credential';
import { haptics } from '@/device/haptics';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { ExplainedError } from '@/lang/explained-error';
import { useAppDispatch } from '@/store/hooks';
import { passwordAccepted, passwordRefused } from '@/store/key-lockout';
import type { Signer } from './credential-crypto';
import { loadCredentialCrypto } from './load-credential-crypto';
import { useLockout, type Lockout } from './use-lockout';

export interface KeyPassword extends Lockout {
  typed: string;
  type: (text: string) => void;
  error: unknown;
  unlocking: boolean;
  /** Null when the key stays locked; `error` or `secondsLeft` then says why. */
  unlock: (credential: LocalCredential) => Promise<Signer | null>;
}

/** Every attempt at a key's password goes through here, so that all count towards one lockout. */
export function useKeyPassword(): KeyPassword {
  const dispatch = useAppDispatch();
  const lockout = useLockout();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<unknown>(null);
  const [unlocking, setUnlocking] = useState(false);

  function type(text: string): void {
    setTyped(text);
    setError(null);
  }

  // Not a mutation: the query cache would keep the password and the unlocked key.
  async function unlock(credential: LocalCredential): Promise<Signer | null> {
    if (unlocking || lockout.secondsLeft > 0) return null;
    setError(null);
    setUnlocking(true);
    try {
      if (!typed) throw new ExplainedError(CREDENTIAL_TEXTS.enterPassword);
      const signer = await (await loadCredentialCrypto()).unlockSigner(credential, typed);
      dispatch(passwordAccepted());
      setTyped('');
      return signer;
    } catch (failure) {
      if (failure instanceof CredentialError && failure.problem === 'wrong_password') {
        dispatch(passwordRefused({ at: Date.now() }));
      }
      haptics.failure();
      setError(failure);
      return null;
    } finally {
      setUnlocking(false);
    }
  }

  return { ...lockout, typed, type, error, unlocking, unlock };
}
