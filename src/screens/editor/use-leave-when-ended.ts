import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useGoBack } from '@/components/use-go-back';
import type { Sheets } from '@/components/use-sheets';
import { discardUnsavedWork } from '@/features/envelope/unsaved-work';
import { routes } from '@/routes';
import type { EditorSheet } from './EditorSheets';
import type { Draft } from './use-draft';

/** Closes the editor once its draft has been sent or deleted, here or on another device. */
export function useLeaveWhenEnded(
  { currentId, ended }: Draft,
  sheets: Sheets<EditorSheet>,
  leave: (navigate: () => void) => void,
): void {
  const focused = useIsFocused();
  const goBack = useGoBack();

  const close = useEffectEvent(() => {
    const id = currentId();
    const deletedHere = ended === 'deleted' && sheets.current?.kind === 'delete';
    // The envelope's own screen says what became of it.
    const showEnvelope = (): void => router.replace(routes.envelope(id));
    discardUnsavedWork(id);
    sheets.close(() => leave(deletedHere ? goBack : showEnvelope));
  });

  useEffect(() => {
    if (ended && focused) close();
  }, [ended, focused]);
}
