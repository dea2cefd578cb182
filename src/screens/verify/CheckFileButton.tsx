import type { ReactNode } from 'react';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { DropHint } from '@/components/DropHint';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { DropTarget } from '@/features/files/DropTarget';
import { COMMON_TEXTS } from '@/lang/common';
import { FILE_TEXTS } from '@/lang/files';
import { VERIFY_TEXTS } from '@/lang/verify';
import type { FileCheck } from './use-file-check';

interface Props {
  check: FileCheck;
  label: string;
  help?: string;
}

export function CheckFileButton({ check, label, help }: Props): ReactNode {
  const t = useTexts(VERIFY_TEXTS);
  const { needsConnection } = useTexts(COMMON_TEXTS);
  const { dropToVerify } = useTexts(FILE_TEXTS);
  const online = useOnline();
  const { isBusy, sentShare, error, start } = check;
  const stage = sentShare < 1 ? t.sending(Math.floor(sentShare * 100)) : t.checking;

  return (
    <>
      <DropTarget label={dropToVerify} onFiles={check.take} />
      <ErrorNotice error={error} />
      {help && online && !error ? (
        <Text variant="caption" tone="neutral" center>
          {help}
        </Text>
      ) : null}
      <Button
        icon="document-attach-outline"
        label={isBusy ? stage : label}
        busy={isBusy}
        disabledReason={online ? null : needsConnection}
        onPress={start}
      />
      {help && online ? <DropHint /> : null}
    </>
  );
}
