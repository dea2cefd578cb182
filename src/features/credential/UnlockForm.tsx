import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { CredentialError, isWrongPassword } from '@core/credential/credential-error';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useErrorText, useTexts } from '@/contexts/language';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { LOCKOUT_SECONDS } from '@/store/key-lockout';
import type { UnlockedCredential } from './credential-crypto';
import { CredentialDrop } from './CredentialDrop';
import { PickPrompt } from './PickPrompt';
import { useKeyPassword } from './use-key-password';
import type { Keyring, Locked } from './use-keyring';

const FEW_ATTEMPTS = 2;

interface Props {
  keyring: Keyring;
  locked: Locked;
  label: string;
  icon?: IconName;
  disabledReason?: string | null;
  /** Another password is asked for next, so the keyboard stays. */
  moreToCome?: boolean;
  onUnlocked: (credential: UnlockedCredential) => void;
}

/** The key's password and the button that uses it, for a screen's footer. */
export function UnlockForm(props: Props): ReactNode {
  const { keyring, locked, moreToCome, onUnlocked, ...button } = props;
  const t = useTexts(CREDENTIAL_TEXTS);
  const errorText = useErrorText();
  const field = useRef<TextInput>(null);
  const { secondsLeft, attemptsLeft, error, ...password } = useKeyPassword(keyring, locked);
  const waiting = secondsLeft > 0;

  useEffect(() => {
    if (keyring.pickCount > 0) field.current?.focus();
  }, [keyring.pickCount]);

  async function submit(): Promise<void> {
    if (button.disabledReason) return;
    const credential = await password.unlock();
    if (!credential) return;
    if (moreToCome) field.current?.focus();
    else Keyboard.dismiss();
    onUnlocked(credential);
  }

  // No password mends a key that is damaged or someone else's.
  if (error instanceof CredentialError && !isWrongPassword(error)) {
    return <PickPrompt keyring={keyring} problem={error} />;
  }
  return (
    <>
      <CredentialDrop keyring={keyring} />
      <ErrorNotice error={keyring.pickError} />
      <TextField
        ref={field}
        secureTextEntry
        label={t.password}
        value={password.typed}
        error={error ? errorText(error) : null}
        hint={locked === 'bundle' ? t.bundlePassword : null}
        editable={!waiting}
        autoComplete="off"
        returnKeyType="go"
        submitBehavior="submit"
        onChangeText={password.type}
        onSubmitEditing={submit}
      />
      {(waiting || attemptsLeft <= FEW_ATTEMPTS) && (
        <Text variant="label" tone="waiting" center>
          {waiting ? t.locked(secondsLeft) : t.attemptsLeft(attemptsLeft, LOCKOUT_SECONDS)}
        </Text>
      )}
      <Button {...button} busy={password.unlocking} disabled={waiting} onPress={submit} />
    </>
  );
}
