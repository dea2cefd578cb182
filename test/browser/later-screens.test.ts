import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { button, consoleFaultsOf, field, text, type PageOptions } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { sendEnvelope, signatory } from '../support/envelopes';
import { signIn } from '../support/people';
import { documentPath, drawnPage } from '../support/viewer-screen';

const { sandbox, open } = await startBrowserSuite();
const [kemper, xochilt] = [await signIn(sandbox, 'kemper'), await signIn(sandbox, 'xochilt')];

const LATER_SCREENS = /\/all-\w+\.js$/;
const ANY_SCRIPT = /\/_expo\/.*\.js$/;
const HELP = 'What do I need to sign?';

async function openAfter(prepare: (page: Page) => Promise<unknown>, options: PageOptions = {}) {
  const page = await open({ as: xochilt, path: 'about:blank' });
  await prepare(page);
  await page.goto(options.path ?? '/profile');
  return page;
}

const withoutLaterScreens = (options?: PageOptions) =>
  openAfter(page => page.route(LATER_SCREENS, route => route.abort()), options);

/** The browser logs each script that it could not load. */
function forgiveMissingScripts(page: Page) {
  const faults = consoleFaultsOf(page);
  const others = faults.filter(fault => !/^Failed to load resource.*\.js\)$/.test(fault));
  faults.splice(0, Infinity, ...others);
}

async function upgradeServer(page: Page) {
  await page.unrouteAll();
  await page.route(ANY_SCRIPT, route => route.fulfill({ status: 404, json: {} }));
}

it('opens a screen that was never visited offline, with no spinner before it', async () => {
  const page = await open({ as: xochilt, path: 'about:blank' });
  await Promise.all([
    page.waitForEvent('requestfinished', request => LATER_SCREENS.test(request.url())),
    page.goto('/profile'),
  ]);
  // The loader removes its tag once the code has run.
  await page.locator('head script').waitFor({ state: 'detached' });
  await page.context().setOffline(true);
  await text(page, 'You are offline').waitFor();
  await page.evaluate(`new MutationObserver(changes => {
    const added = changes.flatMap(change => [...change.addedNodes]);
    window.spun ||= added.some(node => node.outerHTML?.includes('progressbar'));
  }).observe(document, { childList: true, subtree: true })`);
  await button(page, 'Help').click();
  await text(page, HELP).waitFor();
  expect(await page.evaluate('window.spun')).toBe(false);
});

it('fetches them only once a linked document is drawn', async () => {
  const { documents } = await sendEnvelope(kemper, { participants: [signatory(xochilt)] });
  const page = await open({ as: xochilt, path: 'about:blank' });
  const asked = page.waitForRequest(LATER_SCREENS);
  await page.route(/viewer\.\w+\.html$/, route => setTimeout(() => route.continue(), 1000));
  await page.goto(documentPath(documents[0]));
  await asked;
  expect(await drawnPage(page, 1).count()).toBe(1);
});

it('says that the code did not arrive, and tries again', async () => {
  const page = await withoutLaterScreens();
  await button(page, 'Help').click();
  await text(page, 'Could not reach the server').waitFor();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await text(page, HELP).waitFor();
  forgiveMissingScripts(page);
});

it('opens by itself when the network that left too soon comes back', async () => {
  const page = await withoutLaterScreens();
  await button(page, 'Help').waitFor();
  await page.context().setOffline(true);
  await button(page, 'Help').click();
  await text(page, 'It will load as soon as you are connected').waitFor();
  await page.unrouteAll();
  await page.context().setOffline(false);
  await text(page, HELP).waitFor();
  forgiveMissingScripts(page);
});

it('offers a reload after an upgrade of the server, and keeps what was typed', async () => {
  const { documents } = await sendEnvelope(kemper, { participants: [signatory(xochilt)] });
  const page = await withoutLaterScreens({ path: documentPath(documents[0]) });
  await drawnPage(page, 1).waitFor();
  await upgradeServer(page);
  await button(page, /^Comments/).click();
  await field(page, 'Add a comment').fill('Falta el anexo');
  await button(page, 'Hide comments').click();
  await button(page, 'Sign').click();
  await text(page, 'Lacre has been updated').waitFor();

  await page.unrouteAll();
  await button(page, 'Reload').click();
  await button(page, 'Add your e.firma').waitFor();
  await page.goto(documentPath(documents[0]));
  expect(await field(page, 'Add a comment').inputValue()).toBe('Falta el anexo');
  forgiveMissingScripts(page);
});

it('does the same for the scanner’s code, inside its screen', async () => {
  const page = await open({ path: '/verify' });
  await button(page, /^Scan/).waitFor();
  await upgradeServer(page);
  await button(page, /^Scan/).click();
  await button(page, 'Reload').waitFor();
  await button(page, 'Close').click();
  await button(page, /^Scan/).waitFor();
  forgiveMissingScripts(page);
});
