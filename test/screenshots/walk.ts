import type { Locale } from '@core/locale';
import { COMMON_TEXTS } from '@/lang/common';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import {
  accessibilityFaults,
  consoleFaultsOf,
  DESKTOP,
  openApp,
  PHONE,
  TABLET,
} from '../support/browser';
import { signIn } from '../support/people';
import type { TestSandbox } from '../support/sandbox';
import type { Scenes } from './scene';

export const WALKS = readdirSync(path.join(import.meta.dirname, 'scenes')).map(file =>
  path.basename(file, '.ts'),
);

export const VIEWPORTS = [{ width: 320, height: 568 }, PHONE, TABLET, DESKTOP];
export const SCHEMES = ['dark', 'light'] as const;
const SHEET_SLIDE_MS = 450;
const DRAWING_MS = 200;
const PAGES_MS = 3000;
// As a phone's setting does, it grows words and not icons. Unlike it, it knows no text's own limit.
const LARGE_TEXT = '[dir=auto]:not([aria-hidden=true]) { zoom: 1.5 }';

const laidOut = (page: Page) =>
  page.evaluate('new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done)))');

/** A document beside a screen opens only once the window is wide enough. Some scenes hold it up. */
async function pagesDrawn(page: Page, locale: Locale) {
  await page.waitForTimeout(DRAWING_MS);
  const loading = page.getByRole('progressbar', { name: COMMON_TEXTS.loading[locale] }).first();
  await loading.waitFor({ state: 'hidden', timeout: PAGES_MS }).catch(() => undefined);
  if ((await page.locator('iframe:visible').count()) === 0) return;
  const drawn = page.frameLocator('iframe:visible').locator('canvas.whole').first();
  await drawn.waitFor({ timeout: PAGES_MS }).catch(() => undefined);
  await page.waitForTimeout(DRAWING_MS);
}

interface WalkOptions {
  sandbox: TestSandbox;
  browser: Browser;
  locale: Locale;
  /** Without it the screens are checked and not drawn. */
  folder?: string;
  /** For the pictures. */
  largeText?: boolean;
  /** As a device worked by touch, with the tablet's scale of space and type. */
  tablet?: boolean;
  viewports?: typeof VIEWPORTS;
  schemes?: readonly (typeof SCHEMES)[number][];
}

/** A wide window in one theme and a narrow one in the other. Four turns cover every form. */
function formsToCheck(turn: number) {
  return [2, 0].map((first, index) => ({
    viewport: VIEWPORTS[first + ((turn + 1) % 2)],
    scheme: SCHEMES[(index + Math.floor(turn / 2)) % 2],
  }));
}

/** Returns what axe and the browser's console found on the way. */
export async function walk(name: string, options: WalkOptions) {
  const { sandbox, browser, locale, folder, viewports = VIEWPORTS, schemes = SCHEMES } = options;
  const scenes: Scenes = (await import(`./scenes/${name}.ts`)).default;
  const [xochilt, fernando, kemper] = await Promise.all(
    (['xochilt', 'fernando', 'kemper'] as const).map(login => signIn(sandbox, login, { locale })),
  );
  const pages: Page[] = [];
  const faults: string[] = [];
  let shots = 0;

  async function draw(page: Page, form: string) {
    const style = options.largeText ? await page.addStyleTag({ content: LARGE_TEXT }) : undefined;
    await pagesDrawn(page, locale);
    const suffix = `${options.tablet ? '.tablet' : ''}${style ? '.large' : ''}`;
    await page.screenshot({ path: `${folder}/${form}${suffix}.png` });
    await style?.evaluate(element => element.remove());
  }

  async function shoot(page: Page, scene: string) {
    await page.waitForTimeout(SHEET_SLIDE_MS);
    const walkedIn = page.viewportSize();
    const forms = folder
      ? viewports.flatMap(viewport => schemes.map(scheme => ({ viewport, scheme })))
      : formsToCheck(shots++);
    for (const { viewport, scheme } of forms) {
      const form = `${scene}.${locale}.${scheme}.${viewport.width}`;
      await page.emulateMedia({ colorScheme: scheme });
      await page.setViewportSize(viewport);
      await laidOut(page);
      if (folder) await draw(page, form);
      const found = await accessibilityFaults(page);
      faults.push(...found.map(fault => `${form}: ${fault}`));
    }
    await page.setViewportSize(walkedIn);
    await laidOut(page);
  }

  try {
    await scenes({
      sandbox,
      locale,
      people: { xochilt: xochilt!, fernando: fernando!, kemper: kemper! },
      say: pair => pair[locale],
      shoot,
      async open(pageOptions) {
        const page = await openApp(browser, sandbox, {
          locale: locale === 'es' ? 'es-MX' : 'en-US',
          ...(options.tablet && {
            hasTouch: true,
            isMobile: true,
            screen: TABLET,
            viewport: TABLET,
          }),
          ...pageOptions,
        });
        pages.push(page);
        return page;
      },
    });
    return [...faults, ...pages.flatMap(consoleFaultsOf)];
  } catch (error) {
    if (folder) await pages.at(-1)?.screenshot({ path: `${folder}/failed-${name}.png` });
    throw error;
  } finally {
    await Promise.all(pages.map(page => page.context().close()));
  }
}
