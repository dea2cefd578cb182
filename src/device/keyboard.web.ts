import type { View } from 'react-native';
import type { KeyboardPart, KeyTaker } from './keyboard';

const CHOICES = '[role=checkbox], [role=radio], [role=switch]';
const CONTROLS = `a, button, textarea, ${CHOICES}`;

const lastFocusIn = new WeakMap<Element, HTMLElement>();
let lastFocusOnScreen: HTMLElement | undefined;
// Moving the focus after a touch could bring up the keyboard on screen.
let usesKeys = false;

const selectorOf = (part: KeyboardPart): string => `[data-part=${part}]`;
export const hasDialog = (): boolean => document.querySelector(selectorOf('sheet')) !== null;

/** Props that tell the keyboard what a view is. */
export function keyboardPart(part: KeyboardPart): object {
  return { dataSet: { part }, ...((part === 'pane' || part === 'sheet') && { tabIndex: -1 }) };
}

/** Props for a view that takes keys. */
export function onKeys({ handle, onReached, onLeft }: KeyTaker): object {
  return {
    tabIndex: 0,
    onFocus: () => usesKeys && onReached(),
    onBlur: onLeft,
    onKeyDown: (event: KeyboardEvent) => handle(event.key) && event.preventDefault(),
  };
}

/** Brings the focus into a pane or a sheet, back to where it last was there. */
export function takeFocus(view: View | null): void {
  if (!usesKeys || !(view instanceof HTMLElement) || view.contains(document.activeElement)) return;
  lastFocusIn.get(view)?.focus();
  if (!view.contains(document.activeElement)) view.focus();
}

/** Once a sheet has gone, the focus goes back to what opened it. */
export function returnFocus(): void {
  setTimeout(() => {
    if (usesKeys && document.activeElement === document.body) lastFocusOnScreen?.focus();
  });
}

function rememberFocus({ target }: FocusEvent): void {
  if (!(target instanceof HTMLElement)) return;
  const pane = target.closest(selectorOf('pane'));
  if (!pane) return;
  lastFocusIn.set(pane, target);
  lastFocusOnScreen = target;
}

/** Enter in a field presses the footer's main button. Elsewhere in a dialog it only goes there. */
function submit(event: KeyboardEvent, target: HTMLElement): void {
  const isField = target.matches('input');
  const form = target.closest(selectorOf('sheet')) ?? (isField ? target.closest('main') : null);
  const main = form?.querySelector<HTMLElement>(
    `${selectorOf('footer')} ${selectorOf('main-button')}`,
  );
  // A field that has its own use for Enter says so only after this listener.
  if (isField) return void setTimeout(() => event.defaultPrevented || main?.click());
  // An Enter struck twice must not answer the question that it has just opened.
  event.preventDefault();
  main?.focus();
}

function obeyKey(event: KeyboardEvent): void {
  const { key, target, repeat, isComposing } = event;
  if (!(target instanceof HTMLElement) || isComposing) return;
  if (key === 'Tab') usesKeys = true;
  if (key === ' ' && target.matches(CHOICES)) {
    event.preventDefault();
    if (!repeat) target.click();
  }
  if (key !== 'Enter' || target.matches('textarea')) return;
  // A key that is held would press whatever takes the focus next.
  if (repeat) {
    event.preventDefault();
    event.stopPropagation();
  } else if (!target.matches(CONTROLS)) submit(event, target);
}

/** Listens ahead of the fields, which let no key pass. Returns a way to stop. */
export function obeyKeyboard(): () => void {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  document.addEventListener('keydown', obeyKey, options);
  document.addEventListener('focusin', rememberFocus, options);
  document.addEventListener('pointerdown', () => (usesKeys = false), options);
  return () => listening.abort();
}

/** An open dialog has Escape to itself. Returns a way to stop. */
export function onEscape(close: () => void): () => void {
  function listen({ key, repeat }: KeyboardEvent): void {
    if (key === 'Escape' && !repeat && !hasDialog()) close();
  }
  document.addEventListener('keydown', listen, true);
  return () => document.removeEventListener('keydown', listen, true);
}

/** For an Escape struck in the viewer's frame, whose keys never reach this page. */
export function pressEscape(): void {
  document.dispatchEvent(new KeyboardEvent('keydown', { key: 'Escape' }));
}
