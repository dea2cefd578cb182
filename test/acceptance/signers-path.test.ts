import { expect, it } from 'vitest';
import { backendOf } from '../phone/backend';
import { field } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { browserDriver } from './browser-driver';
import { SHORTEST_PATH, walkSignersPath } from './signers-path';

const { sandbox, open } = await startBrowserSuite();

it('takes a newcomer from the mail to a signature in five taps', async () => {
  const walked = await walkSignersPath(backendOf(sandbox), async path => {
    const page = await open({ path });
    return {
      ...browserDriver(page),
      // A field that did not take the focus by itself would cost one more tap.
      async type(label, typed) {
        await field(page, label).and(page.locator(':focus')).waitFor();
        await page.keyboard.type(typed);
      },
    };
  });
  expect(walked).toEqual(SHORTEST_PATH);
});
