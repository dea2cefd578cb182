import type { ReactNode } from 'react';
import { COMMON_TEXTS } from '@/lang/common';
import { useTexts } from '@/lang/use-texts';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
  onClosed?: () => void;
}

export function ConfirmSheet(props: Props): ReactNode {
  const { message, confirmLabel, cancelLabel, destructive, busy, error, onConfirm, ...sheet } =
    props;
  const t = useTexts(COMMON_TEXTS);
  return (
    <Sheet
      {...sheet}
      dismissible={!busy}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t.cancel}
            disabled={busy}
            onPress={sheet.onClose}
          />
          <Button
            variant={destructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      <Text tone="neutral" center>
        {message}
      </Text>
      <ErrorNotice error={error} />
    </Sheet>
  );
}
