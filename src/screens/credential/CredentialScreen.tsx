import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useSigningTurnedOff } from '@/api/signing-capability';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { PendingScreen } from '@/components/PendingScreen';
import { useGoBack } from '@/components/use-go-back';
import { useTexts } from '@/contexts/language';
import { SigningTurnedOff } from '@/features/credential/SigningTurnedOff';
import { removeCredential, useCredential } from '@/features/credential/use-credential';
import { COMMON_TEXTS } from '@/lang/common';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { CredentialSetup } from './CredentialSetup';
import { SavedCredential } from './SavedCredential';

interface Props {
  /** Opened on the way to signing: it asks for the files at once, and then goes back. */
  forSigning: boolean;
}

export function CredentialScreen({ forSigning }: Props): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const goBack = useGoBack();
  const query = useCredential();
  const turnedOff = useSigningTurnedOff();
  const [intent, setIntent] = useState<'replace' | 'remove' | null>(forSigning ? 'replace' : null);
  const showSaved = (): void => setIntent(null);
  const removal = useMutation({ mutationFn: removeCredential, onSuccess: showSaved });
  const credential = query.data;

  if (turnedOff) return <SigningTurnedOff />;
  if (credential === undefined) return <PendingScreen query={query} />;
  return (
    <>
      {credential && intent !== 'replace' ? (
        <SavedCredential
          facts={credential.facts}
          onReplace={() => setIntent('replace')}
          onRemove={() => setIntent('remove')}
        />
      ) : (
        <CredentialSetup
          current={credential}
          onSaved={forSigning ? goBack : showSaved}
          onLeave={credential && !forSigning ? showSaved : goBack}
        />
      )}
      <ConfirmSheet
        destructive
        visible={intent === 'remove'}
        title={t.removeTitle}
        message={t.removeMessage}
        confirmLabel={common.remove}
        busy={removal.isPending}
        error={removal.error}
        onConfirm={removal.mutate}
        onClose={showSaved}
      />
    </>
  );
}
