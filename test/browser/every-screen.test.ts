import { afterAll, expect, it } from 'vitest';
import { walk, WALKS } from '../screenshots/walk';
import { launchBrowser } from '../support/browser';
import { startTestSandbox, WEB_BUILD } from '../support/sandbox';

const [sandbox, browser] = await Promise.all([
  startTestSandbox({ env: WEB_BUILD }),
  launchBrowser(),
]);
afterAll(async () => {
  await browser.close();
  await sandbox.close();
});

it.each(WALKS)(
  '%s: axe finds nothing serious and the console stays clean',
  { timeout: 400_000 },
  async name => {
    expect(await walk(name, { sandbox, browser, locale: 'es' })).toEqual([]);
  },
);
