import { writeFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { PNG } from 'pngjs';
import { PACKAGE_TEXTS } from '@/lang/package';
import { TEST_LOGINS } from '@dev/test-logins';
import { buildWeb } from '../../scripts/build-app';
import { BROWSER, ensureSystemTools } from '../../scripts/tools';
import { launchBrowser, openApp, text, type PageOptions } from '../support/browser';
import { whenSealed } from '../support/envelopes';
import { signIn } from '../support/people';
import { startTestSandbox, WEB_BUILD } from '../support/sandbox';
import { signerOn } from '../support/signing-pages';
import { drawnPage } from '../support/viewer-screen';

const DESK = { width: 1440, height: 780 };
const HAND = { width: 390, height: 700 };
const MARGIN = 32;
const SETTLING_MS = 1000;

await ensureSystemTools([BROWSER]);
if (!process.env.LACRE_WEB_DIR) await buildWeb();
const sandbox = await startTestSandbox({ env: WEB_BUILD });
const browser = await launchBrowser(['--disable-lcd-text']);
await fetch(`${sandbox.consoleUrl}/samples`, { method: 'POST' });
const me = await signIn(sandbox, 'xochilt', { email: TEST_LOGINS.xochilt.email, locale: 'es' });
const { items } = await me.api('listEnvelopes', { query: {} });
const toSign = items.find(({ myAction }) => myAction === 'sign');
const signed = items.find(({ status }) => status === 'completed');
await whenSealed(me, signed);

async function picture(options: PageOptions, prepare: (page: Page) => Promise<void>) {
  const page = await openApp(browser, sandbox, {
    as: me,
    locale: 'es-MX',
    viewport: HAND,
    ...options,
  });
  await prepare(page);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLING_MS);
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
}

const pictures = [
  await picture({ path: `/envelope/${toSign.id}`, viewport: DESK }, page =>
    drawnPage(page, 2).waitFor(),
  ),
  await picture({}, page => text(page, toSign.title).waitFor()),
  await picture({ path: `/envelope/${toSign.id}/sign` }, async page => {
    const credential = await me.credential();
    await signerOn(page, 'es').addCredential(credential);
    await signerOn(page, 'es').password.fill(credential.password);
  }),
  await picture({ path: `/envelope/${signed.id}/package`, colorScheme: 'dark' }, page =>
    page.getByRole('radio', { name: PACKAGE_TEXTS.evidence.es }).click(),
  ),
];

const sheet = await browser.newPage({
  viewport: { width: DESK.width + 2 * MARGIN, height: DESK.height + HAND.height + 3 * MARGIN },
});
await sheet.setContent(`<style>
  body { display: flex; flex-wrap: wrap; justify-content: center; gap: ${MARGIN}px; margin: ${MARGIN}px; background: #d9e2ec }
  img { border-radius: 24px }
</style>${pictures.join('')}`);
// Flat colours pack best with no alpha and no filter.
const packing = { colorType: 2, filterType: 0, deflateStrategy: 0 } as const;
writeFileSync(
  'docs/images/screens.png',
  PNG.sync.write(PNG.sync.read(await sheet.screenshot()), packing),
);
await browser.close();
await sandbox.close();
