import { useState, type ReactNode } from 'react';
import { validityProblem } from '@core/credential/signer-checks';
import { LacreError } from '@core/errors';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useTexts } from '@/contexts/language';
import { PickPrompt } from '@/features/credential/PickPrompt';
import { UnlockForm } from '@/features/credential/UnlockForm';
import type { Keyring, Locked } from '@/features/credential/use-keyring';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { SIGN_TEXTS } from '@/lang/sign';

interface Props {
  keyring: Keyring;
  /** Its certificate, where known, is the expected signer's. */
  locked: Locked;
  onDone: () => void;
}

/** Before a signer's turn: tries the key and its password on this device, and sends nothing. */
export function EarlyCheckFooter({ keyring, locked, onDone }: Props): ReactNode {
  const t = useTexts(SIGN_TEXTS);
  const { notKept } = useTexts(CREDENTIAL_TEXTS);
  const [checkedId, setCheckedId] = useState<string>();
  const candidate = locked === 'bundle' ? null : locked;
  const outOfDate = candidate && validityProblem(candidate.facts, new Date());

  if (outOfDate) return <PickPrompt keyring={keyring} problem={new LacreError(outOfDate)} />;
  if (!candidate || candidate.id !== checkedId) {
    return (
      <UnlockForm
        keyring={keyring}
        locked={locked}
        label={t.checkPassword}
        onUnlocked={({ id }) => setCheckedId(id)}
      />
    );
  }
  return (
    <>
      <Notice tone="good" message={t.checkPassed} />
      {keyring.saveFailed && <Notice tone="waiting" message={notKept} />}
      <Button label={t.backToEnvelope} onPress={onDone} />
    </>
  );
}
