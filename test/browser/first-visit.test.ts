import { afterAll, expect, it } from 'vitest';
import { launchBrowser } from '../support/browser';
import { byInbox, byInvitation, FIRST_PAGE_BUDGET_KB, firstVisit } from '../support/first-visit';
import { signIn } from '../support/people';
import { startTestSandbox, WEB_BUILD } from '../support/sandbox';

const [sandbox, browser] = await Promise.all([
  startTestSandbox({ env: WEB_BUILD }),
  launchBrowser(),
]);
afterAll(async () => {
  await browser.close();
  await sandbox.close();
});
const sender = await signIn(sandbox, 'kemper');

const LATER_SCREENS = /\/all-\w+\.js$/;
const WHEN_NEEDED = /CameraAccess|zxing|credential-crypto|pkcs12|\/zip-/;
const VIEWER = /viewer\.\w+\.html$|\.pack$/;

it.each([
  {
    from: 'an invitation',
    route: byInvitation,
    readingMs: 500,
    appKb: 660,
    unneeded: [LATER_SCREENS],
  },
  // Long enough for the envelope to be kept for reading offline.
  { from: 'the Inbox', route: byInbox, readingMs: 4000, appKb: 735, unneeded: [] },
])(
  'draws a first page within its bytes, from $from',
  async ({ route, readingMs, appKb, unneeded }) => {
    const visit = await firstVisit(browser, sandbox, await route(sandbox, sender), { readingMs });
    const viewer = visit.fetched.filter(({ path }) => VIEWER.test(path));
    const viewerKb = viewer.reduce((sum, { bytes }) => sum + bytes, 0) / 1024;

    expect(viewerKb).toBeGreaterThan(100);
    expect(visit.kilobytes).toBeLessThan(FIRST_PAGE_BUDGET_KB);
    expect(visit.kilobytes - viewerKb).toBeLessThan(appKb);
    for (const pattern of [WHEN_NEEDED, ...unneeded])
      expect(visit.fetched.filter(({ path }) => pattern.test(path))).toEqual([]);
  },
);
