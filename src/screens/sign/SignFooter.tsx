import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { LocalCredential } from '@core/credential/local-credential';
import type { ErrorCode } from '@core/errors';
import { ERROR_MESSAGES } from '@core/messages/errors';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { useLocale, useTexts } from '@/contexts/language';
import { AddCredentialButton } from '@/features/credential/AddCredentialButton';
import type { Signer } from '@/features/credential/credential-crypto';
import { UnlockForm } from '@/features/credential/UnlockForm';
import type { DocumentHashes } from '@/features/signing/document-hashes';
import { COMMON_TEXTS } from '@/lang/common';
import { SIGN_TEXTS } from '@/lang/sign';

interface Props {
  credential: LocalCredential | null;
  /** Why this credential cannot sign for this participant. */
  problem: ErrorCode | null;
  hashes: UseQueryResult<DocumentHashes>;
  documentCount: number;
  onUnlocked: (signer: Signer, hashes: DocumentHashes) => void;
}

/** The one thing to do next on the way to a signature. */
export function SignFooter(props: Props): ReactNode {
  const { credential, problem, hashes, documentCount, onUnlocked } = props;
  const t = useTexts(SIGN_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const locale = useLocale();
  const offlineReason = useOnline() ? null : common.needsConnection;

  if (!credential || problem) {
    return (
      <>
        {problem && <Notice tone="bad" message={ERROR_MESSAGES[problem][locale]} />}
        <AddCredentialButton replacing={credential !== null} />
      </>
    );
  }
  if (hashes.isError) {
    return (
      <>
        <ErrorNotice error={hashes.error} />
        <Button label={common.retry} disabledReason={offlineReason} onPress={hashes.refetch} />
      </>
    );
  }
  return (
    <UnlockForm
      credential={credential}
      icon="create"
      label={t.sign(documentCount)}
      disabledReason={offlineReason ?? (hashes.data ? null : t.waitForHashes)}
      onUnlocked={signer => hashes.data && onUnlocked(signer, hashes.data)}
    />
  );
}
