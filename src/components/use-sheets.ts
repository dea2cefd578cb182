import { useCallback, useRef, useState } from 'react';

/** What one sheet needs from the screen that shows it. */
export interface SheetControl {
  props: { visible: boolean; onClose: () => void; onClosed: () => void };
  /** `after` runs once the sheet has gone. */
  close: (after?: () => void) => void;
}

export interface Sheets<Which> extends SheetControl {
  current: Which | null;
  /** New at each opening, so that a form starts afresh. */
  key: number;
  open: (which: Which) => void;
}

/** A screen's sheets, one at a time: a phone drops whatever is presented while one is closing. */
export function useSheets<Which>(): Sheets<Which> {
  const [state, setState] = useState({ current: null as Which | null, visible: false, key: 0 });
  const onScreen = useRef(false);
  const next = useRef<(() => void) | undefined>(undefined);

  const close = useCallback((after?: () => void): void => {
    if (!onScreen.current) return after?.();
    // A stray tap while the sheet slides away must not undo the choice that closed it.
    next.current = after ?? next.current;
    setState(shown => ({ ...shown, visible: false }));
  }, []);

  const open = useCallback(
    (current: Which): void => {
      close(() => {
        onScreen.current = true;
        setState(({ key }) => ({ current, visible: true, key: key + 1 }));
      });
    },
    [close],
  );

  function onClosed(): void {
    const after = next.current;
    next.current = undefined;
    onScreen.current = false;
    setState(shown => ({ ...shown, current: null }));
    after?.();
  }

  const { current, visible, key } = state;
  return { current, key, open, close, props: { visible, onClose: () => close(), onClosed } };
}
