import type { ReactNode } from 'react';
import { useOnline } from '@/api/use-online';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorNotice } from './ErrorNotice';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** It cannot be confirmed offline. */
  needsConnection?: boolean;
  /** What it would do is not on the sheet yet. */
  disabled?: boolean;
  busy?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
  onClosed?: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: Props): ReactNode {
  const { message, confirmLabel, cancelLabel, destructive, busy, error, onConfirm, ...sheet } =
    props;
  const t = useTexts(COMMON_TEXTS);
  const blocked = !useOnline() && props.needsConnection;
  return (
    <Sheet
      {...sheet}
      dismissible={!busy}
      footer={
        <>
          {blocked ? (
            <Notice tone="waiting" icon="cloud-offline" message={t.needsConnection} />
          ) : (
            <ErrorNotice error={error} />
          )}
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
              disabled={blocked || props.disabled}
              onPress={onConfirm}
            />
          </ButtonRow>
        </>
      }
    >
      <Text tone="neutral" center>
        {message}
      </Text>
      {props.children}
    </Sheet>
  );
}
