import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { credentialId, type LocalCredential } from '@core/credential/local-credential';
import { useSigningTurnedOff } from '@/api/signing-capability';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { QueryScreen } from '@/components/QueryScreen';
import { useTexts } from '@/contexts/language';
import type { LocalFile } from '@/device/files-shared';
import { CredentialDrop } from '@/features/credential/CredentialDrop';
import { SigningTurnedOff } from '@/features/credential/SigningTurnedOff';
import { removeCredential, useCredentials } from '@/features/credential/use-credentials';
import { COMMON_TEXTS } from '@/lang/common';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { CredentialList } from './CredentialList';
import { CredentialSetup } from './CredentialSetup';
import { SavedCredential } from './SavedCredential';

export function CredentialScreen(): ReactNode {
  const query = useCredentials();
  if (useSigningTurnedOff()) return <SigningTurnedOff />;
  return <QueryScreen query={query}>{saved => <Credentials saved={saved} />}</QueryScreen>;
}

function Credentials({ saved }: { saved: LocalCredential[] }): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const [adding, setAdding] = useState<boolean | LocalFile[]>(saved.length === 0);
  const [removing, setRemoving] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const removal = useMutation({
    mutationFn: removeCredential,
    onSuccess: () => setRemoving(false),
  });
  // A single e.firma needs no list.
  const shown = saved.length === 1 ? saved[0] : saved.find(each => credentialId(each) === openId);

  const isSettingUp = adding !== false || saved.length === 0;

  function page(): ReactNode {
    if (isSettingUp) {
      return (
        <CredentialSetup
          saved={saved}
          dropped={Array.isArray(adding) ? adding : undefined}
          onLeave={saved.length > 0 ? () => setAdding(false) : undefined}
          onSaved={id => {
            setOpenId(id);
            setAdding(false);
          }}
        />
      );
    }
    if (!shown) {
      return <CredentialList saved={saved} onOpen={setOpenId} onAdd={() => setAdding(true)} />;
    }
    return (
      <SavedCredential
        credential={shown}
        onLeave={saved.length > 1 ? () => setOpenId(null) : undefined}
        onAdd={() => setAdding(true)}
        onRemove={() => {
          setOpenId(credentialId(shown));
          removal.reset();
          setRemoving(true);
        }}
      />
    );
  }

  return (
    <>
      {page()}
      {!isSettingUp && <CredentialDrop keyring={{ take: setAdding }} />}
      <ConfirmSheet
        destructive
        visible={removing}
        title={t.removeTitle}
        message={t.removeMessage}
        confirmLabel={common.remove}
        busy={removal.isPending}
        error={removal.error}
        onConfirm={() =>
          openId !== null &&
          removal.mutate(openId, { onSuccess: () => setAdding(saved.length === 1) })
        }
        onClose={() => setRemoving(false)}
      />
    </>
  );
}
