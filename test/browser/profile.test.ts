import { expect, it } from 'vitest';
import { version } from '../../package.json';
import { button, field, signInOnPage, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { clientOf } from '../support/client';
import { signIn } from '../support/people';
import { waitFor } from '../support/wait-for';

const { sandbox, open } = await startBrowserSuite({
  env: { LACRE_ALLOW_PRIVATE_WEBHOOKS: 'true' },
});

async function openProfile() {
  const person = await signIn(sandbox);
  const page = await open({
    as: person,
    path: '/profile',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  return { person, page, sheet: page.getByRole('dialog') };
}

it('changes the name and the default tax ID, and clears it', async () => {
  const { person, page } = await openProfile();
  async function edit(row: RegExp, label: string, typed: string) {
    await button(page, row).click();
    await field(page, label).fill(typed);
    await button(page, 'Save').click();
  }

  await edit(/^Xochilt/, 'Full name', '  Xóchitl   Casas ');
  await edit(/^Default tax ID/, 'Tax ID (RFC)', 'cacx-760510 1p8');
  await button(page, 'Default tax ID CACX7605101P8').waitFor();
  expect(await person.api('getMe')).toMatchObject({
    fullName: 'Xóchitl Casas',
    taxId: 'CACX7605101P8',
  });

  await edit(/^Default tax ID/, 'Tax ID (RFC)', '');
  await button(page, 'Default tax ID Not set').waitFor();
  await button(page, /^Xóchitl Casas/).click();
  expect(await field(page, 'Full name').inputValue()).toBe('Xóchitl Casas');
});

it('keeps language and appearance over a restart, and has mail follow the language', async () => {
  const { person, page } = await openProfile();
  await button(page, /^Appearance/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await waitFor('mail in Spanish', async () => (await person.api('getMe')).locale === 'es');

  await page.reload();
  await page.getByRole('heading', { name: 'Perfil' }).waitFor();
  expect(await page.locator('html').getAttribute('lang')).toBe('es');
  expect(
    await page.getByRole('main').evaluate(main => getComputedStyle(main).backgroundColor),
  ).toBe('rgb(0, 0, 0)');
});

it('leaves the next person’s language alone, and saves one that was chosen offline', async () => {
  const { person, page, sheet } = await openProfile();
  await text(page, 'Language').waitFor();
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.context().setOffline(false);
  await waitFor('mail in Spanish', async () => (await person.api('getMe')).locale === 'es');
  await button(page, 'Cerrar sesión').click();
  await button(sheet, 'Cerrar sesión').click();

  const next = await signIn(sandbox, 'fernando');
  await signInOnPage(page, sandbox, { email: next.email });
  await button(page, 'Create envelope').waitFor();
  expect((await next.api('getMe')).locale).toBe('en');
});

it('says when mail is in another language than this device, and changes it only if asked', async () => {
  const { person, page } = await openProfile();
  await page.evaluate(() => (localStorage['lacre.v1.preferences'] = '{"locale":"es"}'));
  await Promise.all([page.waitForRequest(/wait=/), page.reload()]);
  const warning = text(page, 'Tus correos van en inglés');
  await warning.waitFor();
  expect((await person.api('getMe')).locale).toBe('en');
  await page.getByRole('radio', { name: 'Español' }).click();
  await waitFor('mail in Spanish', async () => (await person.api('getMe')).locale === 'es');
  await warning.waitFor({ state: 'hidden' });
});

it('makes an API token, shows it once, and revokes it', async () => {
  const { page, sheet } = await openProfile();
  await button(page, 'API tokens').click();
  await button(page, 'New token').click();
  await field(page, 'Name').fill('Payroll');
  await button(page, 'Create token').click();
  await button(page, 'Copy').click();
  await button(page, 'Copied').waitFor();
  const token = await page.evaluate(() => navigator.clipboard.readText());
  const { send } = clientOf(sandbox, token);
  expect((await send('/envelopes')).status).toBe(200);

  await button(page, 'Done').click();
  await button(page, 'Revoke Payroll').click();
  expect(
    await page.evaluate(() => document.body.innerText + JSON.stringify({ ...localStorage })),
  ).not.toContain(token);
  await button(sheet, 'Revoke').click();
  await text(page, 'No tokens yet').waitFor();
  expect((await send('/envelopes')).status).toBe(401);
});

it('refuses a webhook without TLS and keeps what was typed, then adds and deletes one', async () => {
  const { person, page, sheet } = await openProfile();
  await button(page, 'Webhooks').click();
  await button(page, 'New webhook').click();
  await field(page, 'Address').fill('ftp://localhost/hook');
  await button(page, 'Create webhook').click();
  await sheet.getByRole('alert').waitFor();
  expect(await field(page, 'Address').inputValue()).toBe('ftp://localhost/hook');

  // This account has no envelopes, so the address is never called.
  await field(page, 'Address').fill('https://localhost/hook');
  await button(page, 'Create webhook').click();
  await text(page, /^whsec_/).waitFor();
  await button(page, 'Done').click();
  await button(page, 'Delete https://localhost/hook').click();
  await button(sheet, 'Delete').click();
  await text(page, 'No webhooks yet').waitFor();
  expect((await person.api('listWebhooks')).items).toEqual([]);
});

it('names this release in About', async () => {
  const page = await open({ as: await signIn(sandbox), path: '/account/about' });
  expect(await text(page, /^Version /).textContent()).toContain(`Version ${version} `);
});
