import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useSheets } from '@/components/use-sheets';
import { useErrorText, useTexts } from '@/contexts/language';
import { useLeaveGuard } from '@/features/envelope/use-leave-guard';
import { COMMON_TEXTS } from '@/lang/common';
import { EDITOR_TEXTS } from '@/lang/editor';
import { MARK_TEXTS } from '@/lang/marks';
import type { DraftMarks } from './use-draft-marks';

/** Says that a save failed. Leaving saves first, and asks if that fails too. */
export function UnsavedMarks({ draft }: { draft: DraftMarks }): ReactNode {
  const { leaveWarning } = useTexts(MARK_TEXTS);
  const editor = useTexts(EDITOR_TEXTS);
  const { retry } = useTexts(COMMON_TEXTS);
  const errorText = useErrorText();
  const sheet = useSheets<{ leave: () => void }>();
  useLeaveGuard({
    unsettled: draft.isUnsaved,
    settle: draft.save,
    ask: leave => sheet.open({ leave }),
  });

  return (
    <>
      {draft.error ? (
        <Notice
          tone="bad"
          message={errorText(draft.error)}
          action={<TextButton label={retry} onPress={() => void draft.save()} />}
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
