import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { button, field, signInOnPage, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { sendEnvelope, signatory } from '../support/envelopes';
import { codeFrom, signIn } from '../support/people';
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
  await button(page, 'Sign in').click();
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

  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  for (const tab of [page, otherTab]) await field(tab, 'E-mail').waitFor();
  await waitFor('the token to die', async () => (await xochilt.send('/me')).status === 401);
  for (const trace of ['Private lease', xochilt.email, xochilt.token]) {
    expect(await stored(page)).not.toContain(trace);
  }

  await signInOnPage(page, sandbox, { email: xochilt.email });
  await text(page, 'Private lease').waitFor();
});

it('asks for sign-in when the session ends, and shows the next account nothing of the last', async () => {
  const { xochilt, page } = await openWithSavedEnvelope();
  await xochilt.api('signOut');
  await page.reload();
  await signInOnPage(page, sandbox, { email: (await signIn(sandbox, 'kemper')).email });
  await button(page, 'Create envelope').waitFor();
  expect(await stored(page)).not.toContain('Private lease');
});
