import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { missingPart } from '@core/credential/picked-files';
import type { Envelope } from '@core/schemas/envelope';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { useTexts } from '@/contexts/language';
import type { UnlockedCredential } from '@/features/credential/credential-crypto';
import { PickPrompt } from '@/features/credential/PickPrompt';
import { UnlockForm } from '@/features/credential/UnlockForm';
import { toUnlock, type Keyring } from '@/features/credential/use-keyring';
import { useOriginalsToCome, type DocumentHashes } from '@/features/signing/document-hashes';
import { COMMON_TEXTS } from '@/lang/common';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { SIGN_TEXTS } from '@/lang/sign';
import { EarlyCheckFooter } from './EarlyCheckFooter';
import type { SignerCredential } from './use-signer-credential';

interface Props {
  envelope: Envelope;
  keyring: Keyring;
  signer: SignerCredential;
  hashes: UseQueryResult<DocumentHashes>;
  /** Their turn has not come. */
  early: boolean;
  onLeave: () => void;
  onChoose: () => void;
  onUnlocked: (credential: UnlockedCredential, hashes: DocumentHashes) => void;
}

/** The one thing to do next on the way to a signature. Every refusal shows here, in view. */
export function SignFooter(props: Props): ReactNode {
  const { envelope, keyring, signer, hashes, early, onLeave, onChoose, onUnlocked } = props;
  const t = useTexts(SIGN_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const { choose } = useTexts(CREDENTIAL_TEXTS);
  const offlineReason = useOnline() ? null : common.needsConnection;
  const locked = toUnlock(keyring, signer.candidate);
  const documentCount = envelope.documents.length;
  const toCome = useOriginalsToCome(envelope);
  const wait =
    toCome > 0 ? t.waitForDownloads(documentCount - toCome, documentCount) : t.waitForHashes;

  if (hashes.isError) {
    return (
      <>
        <ErrorNotice error={hashes.error} />
        <Button label={common.retry} disabledReason={offlineReason} onPress={hashes.refetch} />
      </>
    );
  }
  if (!locked && signer.fitting.length > 0 && !missingPart(keyring.picked)) {
    return (
      <>
        <ErrorNotice error={keyring.pickError} />
        <Notice tone="primary" message={t.whichCompany} />
        <Button icon="key" label={choose} onPress={onChoose} />
      </>
    );
  }
  if (!locked || signer.problem) return <PickPrompt keyring={keyring} problem={signer.problem} />;
  if (early)
    return (
      <EarlyCheckFooter
        key={keyring.pickCount}
        keyring={keyring}
        locked={locked}
        onDone={onLeave}
      />
    );
  return (
    <UnlockForm
      keyring={keyring}
      locked={locked}
      icon="create"
      label={t.sign(documentCount)}
      disabledReason={offlineReason ?? (hashes.data ? null : wait)}
      onUnlocked={credential => hashes.data && onUnlocked(credential, hashes.data)}
    />
  );
}
