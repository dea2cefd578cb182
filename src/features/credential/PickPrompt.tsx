import { useState, type ReactNode } from 'react';
import { CredentialError } from '@core/credential/credential-error';
import { missingPart } from '@core/credential/picked-files';
import { Button } from '@/components/Button';
import { DropHint } from '@/components/DropHint';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { CREDENTIAL_HELP_TEXTS } from '@/lang/credential-help';
import { CredentialDrop } from './CredentialDrop';
import { HelpSheet } from './HelpSheet';
import type { Keyring } from './use-keyring';

interface Props {
  keyring: Keyring;
  /** Why the e.firma at hand will not do. */
  problem?: unknown;
  label?: string;
}

/** A footer that asks for an e.firma's files, or for the one that is still missing. */
export function PickPrompt({ keyring, problem, label }: Props): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const help = useTexts(CREDENTIAL_HELP_TEXTS);
  const [helping, setHelping] = useState(false);
  const missing = problem ? null : missingPart(keyring.picked);
  const error = keyring.pickError ?? problem;

  function nextStep(): { label: string; onPress: () => void } {
    if (missing) return { label: t[`${missing}Choose`], onPress: keyring.pickPart };
    if (problem instanceof CredentialError) {
      return { label: t.chooseOtherFiles, onPress: keyring.pickPart };
    }
    return { label: problem ? t.useAnother : (label ?? t.add), onPress: keyring.pick };
  }

  return (
    <>
      {error ? (
        <ErrorNotice error={error} />
      ) : (
        <Text variant="caption" tone="neutral" center aria-live="polite">
          {missing ? t[`${missing}Missing`] : t.whichFiles}
        </Text>
      )}
      <Button icon="key" busy={keyring.reading} {...nextStep()} />
      <DropHint />
      <TextButton label={help.title} onPress={() => setHelping(true)} />
      <CredentialDrop keyring={keyring} />
      <HelpSheet visible={helping} onClose={() => setHelping(false)} />
    </>
  );
}
