import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { button, field, signInOnPage, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { sendEnvelope, signatory } from '../support/envelopes';
import { clientOf } from '../support/client';
import { codeFrom, signIn, type Person } from '../support/people';
import { waitFor } from '../support/wait-for';

const { sandbox, open } = await startBrowserSuite();
const fernando = await signIn(sandbox, 'fernando');

const stored = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function openWithSavedEnvelope() {
  const xochilt = await signIn(sandbox);
  await sendEnvelope(fernando, { title: 'Private lease', participants: [signatory(xochilt)] });
  const page = await open({ as: xochilt });
  await waitFor('the Inbox to be saved', async () =>
    (await stored(page)).includes('Private lease'),
  );
  return { xochilt, page };
}

async function signOutOnPage(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
}

const sessionEnds = (person: Person) =>
  waitFor('the token to die', async () => (await person.send('/me')).status === 401);

const sessionsToEnd = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage['lacre.v1.sessions-to-end']));

const unconfirmed = (page: Page) => text(page, 'the server has not confirmed it yet');

it('explains a bad address and a bad code, and takes both as people type them', async () => {
  const page = await open({ path: '/sign-in' });
  await field(page, 'E-mail').fill('newcomer@example');
  await button(page, 'Send me a code').click();
  await text(page, 'Enter an e-mail such as').waitFor();

  await field(page, 'E-mail').fill(' Newcomer@Example.com ');
  await codeFrom(sandbox, 'newcomer@example.com', () => field(page, 'E-mail').press('Enter'));
  for (const [typed, fault] of [
    ['123', 'Enter the 8 digits'],
    ['00000000', 'The code is wrong or has expired'],
  ]) {
    await field(page, 'Code').fill(typed);
    await field(page, 'Code').press('Enter');
    await text(page, fault).waitFor();
  }

  const code = await codeFrom(sandbox, 'newcomer@example.com', () =>
    button(page, 'Send it again').click(),
  );
  await text(page, 'A new code is on its way').waitFor();
  await field(page, 'Code').fill(` ${code.slice(0, 4)} ${code.slice(4)}`);
  await button(page, 'Continue').click();
  await text(page, 'This is required').waitFor();
  await field(page, 'Full name').fill('Xochilt Casas Chavez');
  await button(page, 'Continue').click();
  await button(page, 'Create envelope').waitFor();

  await page.reload();
  await button(page, 'Create envelope').waitFor();
  expect(new URL(page.url()).pathname).toBe('/');
});

it("lands on an invitation's envelope after a first sign-in, with the Inbox behind it", async () => {
  const invited = {
    email: 'invited@example.com',
    name: 'Xochilt Casas Chavez',
    taxId: 'CACX7605101P8',
  };
  const { id } = await sendEnvelope(fernando, { participants: [signatory(invited)] });
  const page = await open({ path: `/envelope/${id}` });
  await signInOnPage(page, sandbox, invited);
  await button(page, 'Sign').waitFor();
  expect(new URL(page.url()).pathname).toBe(`/envelope/${id}`);
  await button(page, 'Back').click();
  await button(page, 'New envelope').waitFor();
});

it('opens verification without an account', async () => {
  const page = await open();
  await button(page, 'Verify a document').click();
  await button(page, 'Choose a file').waitFor();
  expect(await field(page, 'E-mail').count()).toBe(0);
});

it('signs out of every tab, kills the token and leaves nothing of the account', async () => {
  const { xochilt, page } = await openWithSavedEnvelope();
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await text(otherTab, 'Private lease').waitFor();

  await signOutOnPage(page);
  for (const tab of [page, otherTab]) await field(tab, 'E-mail').waitFor();
  await sessionEnds(xochilt);
  for (const trace of ['Private lease', xochilt.email, xochilt.token]) {
    expect(await stored(page)).not.toContain(trace);
  }

  await signInOnPage(page, sandbox, { email: xochilt.email });
  await text(page, 'Private lease').waitFor();
});

it('signs out offline, keeps nothing that signs in, and ends the session once connected', async () => {
  const { xochilt, page } = await openWithSavedEnvelope();
  await page.context().setOffline(true);
  await signOutOnPage(page);
  await unconfirmed(page).waitFor();
  expect((await xochilt.send('/me')).status).toBe(200);
  expect(await stored(page)).not.toContain(xochilt.token);
  const [kept] = await sessionsToEnd(page);
  expect((await clientOf(sandbox, kept).send('/me')).status).toBe(401);

  await page.context().setOffline(false);
  await sessionEnds(xochilt);
  await unconfirmed(page).waitFor({ state: 'hidden' });
  expect(await sessionsToEnd(page)).toEqual([]);
});

it('ends every session that was left, after a reload and under the next account', async () => {
  const { xochilt, page } = await openWithSavedEnvelope();
  const tokenOnPage = () => page.evaluate(() => localStorage['lacre.v1.token']);
  const signInAsFernando = async () => {
    await signInOnPage(page, sandbox, { email: fernando.email });
    return clientOf(sandbox, await waitFor('the new token', tokenOnPage));
  };
  await page.route('**/auth/end-session', route => route.fulfill({ status: 502 }));
  await signOutOnPage(page);
  const second = await signInAsFernando();
  await signOutOnPage(page);
  const current = await signInAsFernando();
  expect(await sessionsToEnd(page)).toHaveLength(2);

  await page.unroute('**/auth/end-session');
  await page.reload();
  await sessionEnds(xochilt);
  await sessionEnds(second);
  expect((await current.send('/me')).status).toBe(200);
});

it('ends the session even when storage is full', async () => {
  const xochilt = await signIn(sandbox);
  const page = await open({ as: xochilt });
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.endsWith('sessions-to-end')) throw new DOMException('Full', 'QuotaExceededError');
      setItem.call(this, key, value);
    };
  });
  await signOutOnPage(page);
  await sessionEnds(xochilt);
  expect(await stored(page)).not.toContain(xochilt.token);
});

it.each(['the same person', 'someone else'])(
  'ends a stored session when %s signs in over it',
  async who => {
    const xochilt = await signIn(sandbox);
    const page = await open();
    await field(page, 'E-mail').waitFor();
    // As when the keychain could not be read at the start.
    await page.evaluate(saved => void Object.assign(localStorage, saved), {
      'lacre.v1.token': xochilt.token,
      'lacre.v1.account': JSON.stringify(xochilt.user),
    });
    const { email } = who === 'someone else' ? await signIn(sandbox, 'kemper') : xochilt;
    await signInOnPage(page, sandbox, { email });
    await sessionEnds(xochilt);
    await page.reload();
    await button(page, 'Create envelope').waitFor();
  },
);

it('asks for sign-in when the session ends, and shows the next account nothing of the last', async () => {
  const { xochilt, page } = await openWithSavedEnvelope();
  await xochilt.api('signOut');
  await page.reload();
  await signInOnPage(page, sandbox, { email: (await signIn(sandbox, 'kemper')).email });
  await button(page, 'Create envelope').waitFor();
  expect(await stored(page)).not.toContain('Private lease');
});
