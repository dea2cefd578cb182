import { DOUBLE_TAP, type Tap } from './double-tap-reach';

/** In a browser a second tap never reaches a control: it lands on the cover. */
export const isSecondTap = (): boolean => false;

/** Covers the tapped spot for a moment, which also keeps a second tap from moving the focus. */
export function ignoreSecondTap(tap: Tap): void {
  const click: unknown = tap?.nativeEvent;
  if (!(click instanceof MouseEvent) || click.detail === 0) return;
  const { ms, reach } = DOUBLE_TAP;
  const cover = document.body.appendChild(document.createElement('div'));
  Object.assign(cover.style, {
    position: 'fixed',
    zIndex: String(2 ** 31 - 1),
    left: `${click.clientX - reach}px`,
    top: `${click.clientY - reach}px`,
    padding: `${reach}px`,
    touchAction: 'manipulation',
  });
  cover.onmousedown = event => event.preventDefault();
  setTimeout(() => cover.remove(), ms);
}
