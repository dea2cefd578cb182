import { useState, type ReactNode } from 'react';
import { useOnline } from '@/api/use-online';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { FORM_SHEET_TEXTS } from '@/lang/form-sheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';
import { Text } from './Text';
import type { SheetControl } from './use-sheets';

interface Props {
  sheet: SheetControl;
  title: string;
  submitLabel: string;
  destructive?: boolean;
  /** Something was entered, so closing asks first. */
  dirty: boolean;
  mutation: { isPending: boolean; isSuccess: boolean; error: unknown };
  onSubmit: () => void;
  children: ReactNode;
}

export function FormSheet(props: Props): ReactNode {
  const { sheet, title, submitLabel, destructive, dirty, mutation, onSubmit, children } = props;
  const t = useTexts(FORM_SHEET_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const busy = mutation.isPending || mutation.isSuccess;

  const footer = asking ? (
    <>
      <Text role="alert" variant="strong" center>
        {t.question}
      </Text>
      <ButtonRow>
        <Button variant="danger" label={t.discard} onPress={sheet.close} />
        <Button label={t.keep} onPress={() => setAsking(false)} />
      </ButtonRow>
    </>
  ) : (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        variant={destructive ? 'destructive' : 'primary'}
        label={submitLabel}
        busy={busy}
        disabledReason={online ? null : common.needsConnection}
        onPress={onSubmit}
      />
    </>
  );

  return (
    <Sheet
      {...sheet.props}
      title={title}
      footer={footer}
      dismissible={!busy}
      onClose={() => (dirty ? setAsking(true) : sheet.close())}
    >
      {children}
    </Sheet>
  );
}
