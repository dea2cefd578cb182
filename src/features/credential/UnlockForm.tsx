import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { LocalCredential } from '@core/credential/local-credential';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useErrorText, useTexts } from '@/contexts/language';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { LOCKOUT_SECONDS } from '@/store/key-lockout';
import type { Signer } from './credential-crypto';
import { useKeyPassword } from './use-key-password';

const FEW_ATTEMPTS = 2;

interface Props {
  /** Null until its files are chosen. */
  credential: LocalCredential | null;
  label: string;
  icon: IconName;
  busy?: boolean;
  disabledReason?: string | null;
  onUnlocked: (signer: Signer, credential: LocalCredential) => void;
}

/** The key's password and the button that uses it, for a screen's footer. */
export function UnlockForm({ credential, busy, onUnlocked, ...button }: Props): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const errorText = useErrorText();
  const { secondsLeft, attemptsLeft, ...password } = useKeyPassword();
  const locked = secondsLeft > 0;

  async function submit(): Promise<void> {
    if (!credential || busy || button.disabledReason) return;
    const signer = await password.unlock(credential);
    if (!signer) return;
    Keyboard.dismiss();
    onUnlocked(signer, credential);
  }

  return (
    <>
      <TextField
        secureTextEntry
        label={t.password}
        value={password.typed}
        error={password.error ? errorText(password.error) : null}
        editable={!locked}
        autoComplete="off"
        returnKeyType="go"
        submitBehavior="submit"
        onChangeText={password.type}
        onSubmitEditing={submit}
      />
      {(locked || attemptsLeft <= FEW_ATTEMPTS) && (
        <Text variant="label" tone="waiting" center>
          {locked ? t.locked(secondsLeft) : t.attemptsLeft(attemptsLeft, LOCKOUT_SECONDS)}
        </Text>
      )}
      <Button {...button} busy={busy || password.unlocking} disabled={locked} onPress={submit} />
    </>
  );
}
