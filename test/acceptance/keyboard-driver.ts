import type { Locator, Page } from 'playwright-core';
import { button, field, pickFilesAfter } from '../support/browser';
import { browserDriver } from './browser-driver';
import type { Driver } from './driver';

const MAX_TABS = 150;

export const hasFocus = (target: Locator) =>
  target.evaluate(element => element === element.ownerDocument.activeElement);

/** Fails unless Tab reaches the target, and a ring then shows on it. */
export async function tabTo(target: Locator) {
  const page = target.page();
  await target.and(page.locator(':not([aria-disabled=true])')).waitFor();
  for (let tabs = 0; !(await hasFocus(target)); tabs++) {
    if (tabs === MAX_TABS) throw new Error(`Tab never reaches ${target}`);
    await page.keyboard.press('Tab');
  }
  const ring = await page.evaluate('getComputedStyle(document.activeElement).outlineStyle');
  if (ring === 'none') throw new Error(`The focus does not show on ${target}`);
}

/** Uses no pointer, and moves the focus by Tab alone. */
export function keyboardDriver(page: Page): Driver {
  const { keyboard } = page;
  async function strike(key: string, target: Locator) {
    await tabTo(target);
    await keyboard.press(key);
  }

  return {
    ...browserDriver(page),
    press: name => strike('Enter', button(page, name).last()),
    choose: name => strike('Space', page.getByRole('radio', { name, exact: true })),
    async type(label, typed) {
      await strike('Control+a', field(page, label));
      await keyboard.type(typed);
    },
    pickFiles: (opener, ...files) =>
      pickFilesAfter(page, () => strike('Enter', button(page, opener).last()), files),
    async drawAutograph() {
      await strike('Space', page.getByRole('img', { name: 'Autograph pad' }));
      for (const way of 'Up Up Up Right Down Down Down Right Up Up Right Down Down'.split(' '))
        await keyboard.press(`Arrow${way}`);
      await keyboard.press('Space');
    },
  };
}
