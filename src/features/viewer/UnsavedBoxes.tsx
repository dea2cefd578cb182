import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useSheets } from '@/components/use-sheets';
import { useErrorText, useTexts } from '@/contexts/language';
import { useLeaveGuard } from '@/features/envelope/use-leave-guard';
import { COMMON_TEXTS } from '@/lang/common';
import { EDITOR_TEXTS } from '@/lang/editor';
import type { SavedBoxes } from './use-saved-boxes';

export type SaveState = Pick<SavedBoxes<unknown>, 'isUnsaved' | 'error' | 'save'>;

interface Props {
  saved: SaveState;
  leaveWarning: string;
}

/** Says that a save failed. Leaving saves first, and asks if that fails too. */
export function UnsavedBoxes({ saved, leaveWarning }: Props): ReactNode {
  const editor = useTexts(EDITOR_TEXTS);
  const { retry } = useTexts(COMMON_TEXTS);
  const errorText = useErrorText();
  const sheet = useSheets<{ leave: () => void }>();
  useLeaveGuard({
    unsettled: saved.isUnsaved,
    settle: saved.save,
    ask: leave => sheet.open({ leave }),
  });

  return (
    <>
      {saved.error ? (
        <Notice
          tone="bad"
          message={errorText(saved.error)}
          action={<TextButton label={retry} onPress={() => void saved.save()} />}
        />
      ) : null}
      <ConfirmSheet
        {...sheet.props}
        title={editor.leaveQuestion}
        message={leaveWarning}
        confirmLabel={editor.leave}
        cancelLabel={editor.stay}
        destructive
        onConfirm={() => sheet.close(sheet.current?.leave)}
      />
    </>
  );
}
