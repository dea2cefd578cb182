import { useState } from 'react';
import { isWrongPassword } from '@core/credential/credential-error';
import { haptics } from '@/device/haptics';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { ExplainedError } from '@/lang/explained-error';
import { useAppDispatch } from '@/store/hooks';
import { passwordAccepted, passwordRefused } from '@/store/key-lockout';
import type { UnlockedCredential } from './credential-crypto';
import type { Keyring, Locked } from './use-keyring';
import { useLockout, type Lockout } from './use-lockout';

export interface KeyPassword extends Lockout {
  typed: string;
  type: (text: string) => void;
  /** About these very files: it goes when others are picked or chosen. */
  error: unknown;
  unlocking: boolean;
  /** Null when the key stays locked; `error` or `secondsLeft` then says why. */
  unlock: () => Promise<UnlockedCredential | null>;
}

/** Every attempt at a key's password goes through here, so that all count towards the lockout. */
export function useKeyPassword(keyring: Keyring, locked: Locked): KeyPassword {
  const keyId = locked === 'bundle' ? locked : locked.id;
  const files = `${keyId} ${keyring.pickCount}`;
  const dispatch = useAppDispatch();
  const lockout = useLockout(keyId);
  const [entry, setEntry] = useState({ keyId, text: '' });
  const typed = entry.keyId === keyId ? entry.text : '';
  const [failure, setFailure] = useState<{ files: string; error: unknown } | null>(null);
  const [unlocking, setUnlocking] = useState(false);

  function type(text: string): void {
    setEntry({ keyId, text });
    setFailure(null);
  }

  // Not a mutation: the query cache would keep the password and the unlocked key.
  async function unlock(): Promise<UnlockedCredential | null> {
    if (unlocking || lockout.secondsLeft > 0) return null;
    setFailure(null);
    setUnlocking(true);
    try {
      if (!typed) throw new ExplainedError(CREDENTIAL_TEXTS.enterPassword);
      const unlocked = await keyring.unlock(locked, typed);
      dispatch(passwordAccepted({ keyId }));
      type('');
      return unlocked;
    } catch (error) {
      if (isWrongPassword(error)) dispatch(passwordRefused({ keyId, at: Date.now() }));
      haptics.failure();
      setFailure({ files, error });
      return null;
    } finally {
      setUnlocking(false);
    }
  }

  const error = failure?.files === files ? failure.error : null;
  return { ...lockout, typed, type, error, unlocking, unlock };
}
