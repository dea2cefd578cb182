import axe from 'axe-core';
import {
  chromium,
  type Browser,
  type BrowserContextOptions,
  type Locator,
  type Page,
} from 'playwright-core';
import { BROWSER, findTool } from '../../scripts/tools';
import type { TestFile } from './envelopes';
import { codeFrom, type Person, type Place } from './people';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 820, height: 1180 };
export const DESKTOP = { width: 1440, height: 900 };

const DISABLED_FEATURES = [
  // Chromium would load these pages of its own for every profile, at a second's work each time.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  // Playwright's own list, which this one replaces.
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,LensOverlay',
  'HttpsFirstBalancedModeAutoEnable,MediaRouter,PaintHolding,SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning,AvoidCorsURLLoaderRestartOnRedirect,TcpPortRandomizationWin',
  'OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch',
].join(',');

export function launchBrowser(args: string[] = [], env = {}) {
  return chromium.launch({
    executablePath: findTool(BROWSER),
    env: { ...process.env, ...env },
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_FEATURES}`, ...args],
  });
}

export interface PageOptions extends BrowserContextOptions {
  /** Start signed in. */
  as?: Pick<Person, 'token' | 'user'>;
  path?: string;
}

const consoleFaults = new WeakMap<Page, string[]>();

/** The errors and warnings that the page has logged. */
export const consoleFaultsOf = (page: Page) => consoleFaults.get(page)!;

function fillStorage(entries: { name: string; value: string }[]) {
  if (window === top) for (const { name, value } of entries) localStorage.setItem(name, value);
}

/** The app in a new profile, at a phone's size and in English unless told otherwise. */
export async function openApp(
  browser: Browser,
  place: Pick<Place, 'url'>,
  { as, path = '/', ...options }: PageOptions = {},
) {
  const localStorage = as
    ? [
        { name: 'lacre.v1.token', value: as.token },
        { name: 'lacre.v1.account', value: JSON.stringify(as.user) },
      ]
    : [];
  // Playwright opens a second page to fill the storage, which only a blank start has need of.
  const isBlank = path === 'about:blank';
  const context = await browser.newContext({
    baseURL: place.url,
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'America/Mexico_City',
    storageState: { cookies: [], origins: isBlank ? [{ origin: place.url, localStorage }] : [] },
    ...options,
  });
  context.setDefaultTimeout(45_000);
  const page = await context.newPage();
  const faults: string[] = [];
  consoleFaults.set(page, faults);
  page.on('pageerror', error => faults.push(String(error)));
  page.on('console', message => {
    // The browser itself logs each refusal by the API, and each call made offline.
    const isRefusedCall =
      message.text().startsWith('Failed to load resource') &&
      !/\.\w+$/.test(new URL(message.location().url).pathname);
    // It also asks for the tab's icon again whenever the address changes, even offline, and
    // the network may go while the viewer's packs or the later screens are being kept.
    const entry = message.text() + message.location().url;
    if (/ERR_INTERNET_DISCONNECTED.*(favicon\.ico|\.pack|\/all-\w+\.js)$/.test(entry)) return;
    if (['error', 'warning'].includes(message.type()) && !isRefusedCall)
      faults.push(`${message.text()} (${message.location().url})`);
  });
  const filling = await page.addInitScript(fillStorage, isBlank ? [] : localStorage);
  await page.goto(path);
  await filling.dispose();
  return page;
}

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

/** Screens beneath the top one stay in the page, hidden. */
export const text = (within: Page | Locator, words: string | RegExp) =>
  within.getByText(words).filter({ visible: true }).first();

export const field = (within: Page | Locator, label: string | RegExp) =>
  within.getByLabel(label, { exact: true }).filter({ visible: true });

export const pickFiles = (opener: Locator, ...files: TestFile[]) =>
  pickFilesAfter(opener.page(), () => opener.click(), files);

export async function pickFilesAfter(page: Page, ask: () => Promise<void>, files: TestFile[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), ask()]);
  const typeOf = (name: string) =>
    name.endsWith('.pdf') ? 'application/pdf' : 'application/octet-stream';
  await chooser.setFiles(
    files.map(({ name, bytes }) => ({ name, mimeType: typeOf(name), buffer: Buffer.from(bytes) })),
  );
}

/** Signs in through the screen. A `name` is for the first time, when the app asks for it. */
export async function signInOnPage(
  page: Page,
  place: Place,
  { email, name }: { email: string; name?: string },
) {
  await field(page, 'E-mail').fill(email);
  const code = await codeFrom(place, email, () => button(page, 'Send me a code').click());
  await field(page, 'Code').fill(code);
  if (name) {
    await field(page, 'Full name').fill(name);
    await button(page, 'Continue').click();
  }
}

/** What axe finds serious or critical. */
export async function accessibilityFaults(page: Page) {
  const options = JSON.stringify({
    iframes: false,
    preload: false,
    resultTypes: ['violations'],
  });
  await page.evaluate(`window.axe || (() => { ${axe.source} })(), null`);
  const violations: axe.Result[] = await page.evaluate(
    `axe.run(${options}).then(found => found.violations)`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}
