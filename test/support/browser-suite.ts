import { afterAll, expect, onTestFinished } from 'vitest';
import { consoleFaultsOf, launchBrowser, openApp, type PageOptions } from './browser';
import { startTestSandbox, WEB_BUILD } from './sandbox';

type SuiteOptions = Parameters<typeof startTestSandbox>[0] & { browserArgs?: string[] };

/** A sandbox and a browser for one test file. A test fails if its pages log an error or warning. */
export async function startBrowserSuite({ browserArgs, env, ...options }: SuiteOptions = {}) {
  const [sandbox, browser] = await Promise.all([
    startTestSandbox({ ...options, env: { ...WEB_BUILD, ...env } }),
    launchBrowser(browserArgs),
  ]);
  afterAll(async () => {
    await browser.close();
    await sandbox.close();
  });

  async function open(pageOptions?: PageOptions) {
    const page = await openApp(browser, sandbox, pageOptions);
    onTestFinished(async () => {
      await page.context().close();
      expect(consoleFaultsOf(page)).toEqual([]);
    });
    return page;
  }
  return { sandbox, open };
}
