import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { CertificateFacts } from '@core/credential/certificate';
import { bestFirst, isUsable } from '@core/credential/choose-credential';
import { credentialId, type LocalCredential } from '@core/credential/local-credential';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import type { LocalFile } from '@/device/files-shared';
import { haptics } from '@/device/haptics';
import type { UnlockedCredential } from '@/features/credential/credential-crypto';
import { CredentialChoices } from '@/features/credential/CredentialChoices';
import { CustodyNote } from '@/features/credential/CustodyNote';
import { PickPrompt } from '@/features/credential/PickPrompt';
import { UnlockForm } from '@/features/credential/UnlockForm';
import { toUnlock, useKeyring } from '@/features/credential/use-keyring';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { CertificateDetails } from './CertificateDetails';
import { PickedFileRows } from './PickedFileRows';

interface Props {
  saved: readonly LocalCredential[];
  /** Files that were dropped on the list of saved ones. */
  dropped?: LocalFile[];
  onSaved: (id: string) => void;
  onLeave?: () => void;
}

export function CredentialSetup({ saved, dropped, onSaved, onLeave }: Props): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const keyring = useKeyring(saved);
  const [chosenId, setChosenId] = useState<string>();
  const [justSaved, setJustSaved] = useState<CertificateFacts[]>([]);
  const now = new Date();
  const found = bestFirst(keyring.latest, now).filter(
    each => !justSaved.some(facts => credentialId({ facts }) === each.id),
  );
  const candidate = found.find(({ id }) => id === chosenId) ?? found[0];
  const locked = toUnlock(keyring, candidate);
  const take = useEffectEvent(keyring.take);
  useEffect(() => dropped && take(dropped), [dropped]);

  function finish(credential: UnlockedCredential): void {
    if (!credential.saved) return haptics.failure();
    haptics.success();
    const done = [...justSaved, credential.facts];
    // Someone who picked several people's files goes on to the next, and need not pick them again.
    const next = found.find(
      each => isUsable(each, now) && !done.some(({ taxId }) => taxId === each.facts.taxId),
    );
    if (!next) return onSaved(credential.id);
    setJustSaved(done);
    setChosenId(next.id);
  }

  const footer = locked ? (
    <>
      {keyring.saveFailed && <Notice tone="bad" message={t.notSaved} />}
      <UnlockForm
        keyring={keyring}
        locked={locked}
        label={t.save}
        icon="lock-closed"
        onUnlocked={finish}
      />
    </>
  ) : (
    <PickPrompt keyring={keyring} label={t.chooseFiles} />
  );

  return (
    <Screen onLeave={onLeave} footer={footer}>
      <Hero icon="key" tone="primary" title={saved.length > 0 ? t.addAnother : t.add} />
      {justSaved.map(({ serial, holderName }) => (
        <Notice key={serial} tone="good" message={t.savedFor(holderName)} />
      ))}
      {found.length + justSaved.length > 1 && (
        <CredentialChoices candidates={found} chosenId={candidate?.id} onChoose={setChosenId} />
      )}
      <PickedFileRows keyring={keyring} shownId={candidate?.id} />
      {candidate && <CertificateDetails credential={candidate} />}
      <CustodyNote />
    </Screen>
  );
}
