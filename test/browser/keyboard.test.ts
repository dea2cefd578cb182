import { expect, it } from 'vitest';
import { addCredential } from '@test/acceptance/driver';
import { hasFocus, keyboardDriver, tabTo } from '@test/acceptance/keyboard-driver';
import { button, DESKTOP } from '@test/support/browser';
import { startBrowserSuite } from '@test/support/browser-suite';
import { fileOf, reviewer, sendEnvelope, signatory } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { documentPath, drawnPage, viewerIn } from '@test/support/viewer-screen';
import { readFileSync } from 'node:fs';

const { sandbox, open } = await startBrowserSuite();
const [xochilt, fernando] = await Promise.all([signIn(sandbox), signIn(sandbox, 'fernando')]);
const POLL = { timeout: 45_000 };

it('sends, signs and verifies by keyboard alone', async () => {
  const page = await open({ as: xochilt, viewport: DESKTOP });
  const app = keyboardDriver(page);
  const dialog = page.getByRole('dialog');
  await app.press('New envelope');
  await app.type('Title', 'Lease');
  await app.pickFiles('Add documents', await fileOf('Contrato.pdf'));
  await app.press('Add participant');
  await app.type('E-mail', xochilt.email);
  await app.type('Name', xochilt.name);
  await app.choose('Witness');
  await app.type('Tax ID (RFC)', xochilt.taxId);
  await page.keyboard.press('Enter');
  await dialog.waitFor({ state: 'hidden' });
  await app.press('Send');
  await app.press('Send now');

  const credential = await xochilt.credential();
  await app.press('Sign');
  await addCredential(app, credential);
  await app.see('2 pages · Opened');
  await tabTo(button(page, 'Sign 1 document'));
  await app.type('Key password', credential.password);
  await page.keyboard.press('Enter');
  await app.press('Back to the envelope');
  await app.see('Witness · Signed');

  await app.press('Signed documents');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.press(/^Download evidence file/),
  ]);
  await app.press('Inbox');
  await app.press('Verify a document');
  const bytes = readFileSync(await download.path());
  await app.pickFiles('Choose a file', { name: download.suggestedFilename(), bytes });
  await app.see(/^Valid$/);
});

it('approves with an autograph drawn by the arrows, which an Enter struck twice does not confirm', async () => {
  const participants = [signatory(fernando), reviewer(xochilt)];
  const { id } = await sendEnvelope(fernando, { participants });
  const page = await open({ as: xochilt, viewport: DESKTOP, path: `/envelope/${id}/approve` });
  const app = keyboardDriver(page);
  await app.drawAutograph();
  await app.press('Approve');
  await page.locator('[data-part=sheet]:focus').waitFor();
  await page.keyboard.press('Enter');
  expect(await hasFocus(button(page, 'Confirm'))).toBe(true);
  expect((await xochilt.api('getEnvelope', { id })).signatures).toEqual([]);
  expect(await button(page, 'Confirm').isEnabled()).toBe(true);
  await page.keyboard.press('Enter');
  await app.seeStep(`${xochilt.name} (you)`, 'Finished');
  const { signatures } = await xochilt.api('getEnvelope', { id });
  expect(signatures).toMatchObject([{ kind: 'autograph' }]);
});

it('keeps the focus in a dialog, and gives it back at each Escape', async () => {
  const kemper = await signIn(sandbox, 'kemper');
  await sendEnvelope(kemper, { title: 'Minutes', participants: [signatory(xochilt)] });
  const page = await open({ as: kemper, viewport: DESKTOP });
  const app = keyboardDriver(page);
  const options = button(page, 'Envelope options');
  await app.press(/Minutes/);
  await drawnPage(page, 1).waitFor();
  // From here the way round leads through the document's frame.
  await tabTo(button(page, 'Open in the viewer'));
  await app.press('Envelope options');
  await page.locator('[data-part=sheet]:focus').waitFor();
  for (let tabs = 0; tabs < 15; tabs++) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[role=dialog]:focus-within').count()).toBe(1);
  }

  await page.keyboard.press('Escape');
  await expect.poll(() => hasFocus(options), POLL).toBe(true);
  await page.keyboard.press('Escape');
  await page.waitForURL('/');
  await expect.poll(() => hasFocus(button(page, /Minutes/)), POLL).toBe(true);
});

it('lets Tab through the viewer’s pages, and leaves at an Escape struck on them', async () => {
  const { id, documents } = await sendEnvelope(fernando, { participants: [signatory(fernando)] });
  const page = await open({ as: fernando, viewport: DESKTOP, path: documentPath(documents[0]) });
  await drawnPage(page, 1).waitFor();
  await tabTo(button(page, 'Sign'));
  await viewerIn(page).getByRole('document', { name: 'Contrato.pdf' }).focus();
  await page.keyboard.press('Escape');
  await page.waitForURL(`/envelope/${id}`);
});
