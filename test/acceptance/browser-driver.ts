import type { Page } from 'playwright-core';
import { button, field, pickFiles, text } from '../support/browser';
import { signerOn } from '../support/signing-pages';
import { viewerIn } from '../support/viewer-screen';
import type { Driver } from './driver';

export function browserDriver(page: Page): Driver {
  return {
    press: name => button(page, name).click(),
    choose: name => page.getByRole('radio', { name, exact: true }).click(),
    type: (label, typed) => field(page, label).fill(typed),
    pickFiles: (opener, ...files) => pickFiles(button(page, opener), ...files),
    drawAutograph: () => signerOn(page).drawAutograph(),
    see: words => text(page, words).waitFor(),
    seeInDocument: words => viewerIn(page).getByText(words).first().waitFor(),
    seeStep: (title, state) =>
      page
        .getByRole('listitem')
        .filter({ hasText: title })
        .getByRole('img', { name: state, exact: true })
        .waitFor(),
    async button(name) {
      if ((await button(page, name).count()) === 0) return 'absent';
      return (await button(page, name).isEnabled()) ? 'enabled' : 'disabled';
    },
    setAirplaneMode: on => page.context().setOffline(on),
    stopClock: () => page.clock.setFixedTime(Date.now()),
    skipAhead: milliseconds => page.clock.setSystemTime(Date.now() + milliseconds),
  };
}
