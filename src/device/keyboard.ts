import type { View } from 'react-native';

// On a phone or a tablet, the system works the focus and the keys of a keyboard.

export type KeyboardPart = 'pane' | 'sheet' | 'footer' | 'main-button';

export interface KeyTaker {
  /** Says whether it had a use for the key. */
  handle: (key: string) => boolean;
  /** The keyboard, and no pointer, has brought the focus. */
  onReached: () => void;
  onLeft: () => void;
}

export const keyboardPart: (part: KeyboardPart) => object = () => ({});
export const onKeys: (taker: KeyTaker) => object = () => ({});
export const takeFocus: (view: View | null) => void = () => undefined;
export const returnFocus = (): void => undefined;
export const obeyKeyboard = (): (() => void) => () => undefined;
export const onEscape: (close: () => void) => () => void = () => () => undefined;
export const pressEscape = (): void => undefined;
