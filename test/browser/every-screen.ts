import { afterAll, expect, it } from 'vitest';
import { walk, WALKS } from '../screenshots/walk';
import { launchBrowser } from '../support/browser';
import { startTestSandbox, WEB_BUILD } from '../support/sandbox';

const PARTS = 3;

/** The walks are dealt among several files, which run side by side. */
export async function checkScreens(part: 1 | 2 | 3) {
  const [sandbox, browser] = await Promise.all([
    startTestSandbox({ env: WEB_BUILD }),
    launchBrowser(),
  ]);
  afterAll(async () => {
    await browser.close();
    await sandbox.close();
  });

  it.each(WALKS.filter((_, index) => index % PARTS === part - 1))(
    '%s: axe finds nothing serious at any width, and the console stays clean',
    { timeout: 400_000 },
    async name => {
      expect(await walk(name, { sandbox, browser, locale: 'es' })).toEqual([]);
    },
  );
}
