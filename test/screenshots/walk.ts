import type { Locale } from '@core/locale';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { accessibilityFaults, consoleFaultsOf, openApp } from '../support/browser';
import { signIn } from '../support/people';
import type { TestSandbox } from '../support/sandbox';
import type { Scenes } from './scene';

export const WALKS = readdirSync(path.join(import.meta.dirname, 'scenes')).map(file =>
  path.basename(file, '.ts'),
);

export const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1440, height: 900 },
];
export const SCHEMES = ['dark', 'light'] as const;
const SHEET_SLIDE_MS = 450;
const LAYOUT_MS = 200;

interface WalkOptions {
  sandbox: TestSandbox;
  browser: Browser;
  locale: Locale;
  /** Without it the screens are checked and not drawn. */
  folder?: string;
  viewports?: typeof VIEWPORTS;
  schemes?: readonly (typeof SCHEMES)[number][];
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

  async function shoot(page: Page, scene: string) {
    await page.waitForTimeout(SHEET_SLIDE_MS);
    const walkedIn = page.viewportSize();
    for (const colorScheme of schemes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_MS);
      faults.push(
        ...(await accessibilityFaults(page)).map(fault => `${scene}, ${colorScheme}: ${fault}`),
      );
      for (const viewport of folder ? viewports : []) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(LAYOUT_MS);
        await page.screenshot({
          path: `${folder}/${scene}.${locale}.${colorScheme}.${viewport.width}.png`,
        });
      }
      if (!folder) continue;
      await page.setViewportSize(walkedIn);
      await page.waitForTimeout(LAYOUT_MS);
    }
  }

  try {
    await scenes({
      sandbox,
      locale,
      people: { xochilt: xochilt!, fernando: fernando!, kemper: kemper! },
      say: pair => pair[locale],
      shoot,
      async open(options) {
        const page = await openApp(browser, sandbox, {
          locale: locale === 'es' ? 'es-MX' : 'en-US',
          ...options,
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
