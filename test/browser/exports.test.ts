import JSZip from 'jszip';
import { readFile } from 'node:fs/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { button, consoleFaultsOf, field, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { sendEnvelope, sign, signatory, whenSealed } from '../support/envelopes';
import { signIn } from '../support/people';
import { foundTeam } from '../support/teams';

const { sandbox, open } = await startBrowserSuite({
  now: `${new Date().toISOString().slice(0, 7)}-15T18:00:00Z`,
});
const admin = await signIn(sandbox);
const team = await foundTeam(admin);
const sent = await sendEnvelope(admin, {
  teamId: team.id,
  documents: ['Contrato.pdf', 'Anexo.pdf'],
  participants: [signatory(admin)],
});
const envelope = await whenSealed(admin, await sign(admin, sent));

it('downloads all of an envelope, and saves nothing that was cut or cancelled', async () => {
  const { storage } = sandbox.server.services;
  const { lend } = storage;
  // The evidence file is joined from the signed PDF too, so that is opened more than once.
  const stalled = [];
  const stalling = vi.spyOn(storage, 'lend').mockImplementation(async function* (key, spare) {
    if (key === envelope.documents[1].signedStorageKey)
      await new Promise((_, reject) => stalled.push(reject));
    yield* lend(key, spare);
  });
  onTestFinished(() => stalling.mockRestore());
  const page = await open({ as: admin, path: `/envelope/${envelope.id}/package` });
  const saved = [];
  page.on('download', file => saved.push(file.suggestedFilename()));

  await button(page, /^Download all/).click();
  await text(page, '2 of 5 files').waitFor();
  for (const fail of stalled) fail(new Error('The disk is gone'));
  await text(page, 'nothing was saved').waitFor();

  const again = button(page.getByRole('dialog'), /^Download all/);
  await again.press('Enter');
  await text(page, '2 of 5 files').waitFor();
  await button(page, 'Cancel').click();

  stalling.mockRestore();
  const [file] = await Promise.all([page.waitForEvent('download'), again.press('Enter')]);
  await text(page, 'Your file is ready').waitFor();
  expect(saved).toEqual(['Arrendamiento 2027.zip']);
  const zip = await JSZip.loadAsync(await readFile(await file.path()), { checkCRC32: true });
  expect(Object.keys(zip.files)).toHaveLength(5);
  // The browser itself logs the connection that was cut.
  expect(consoleFaultsOf(page).splice(0)).toEqual([expect.stringContaining('net::ERR_')]);
});

it('exports the chosen envelopes as a ZIP, and says when a list has nothing signed', async () => {
  const page = await open({ as: admin });
  async function exportZip(title: string, ...presses: string[]) {
    for (const name of presses) await button(page, name).click();
    await text(page, title).waitFor();
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, /ZIP/).click()]);
    return Object.keys((await JSZip.loadAsync(await readFile(await file.path()))).files);
  }
  const choosing = ['Inbox options', 'Select envelopes', 'Select all', 'Download'];
  expect(await exportZip('Export 1 envelope', ...choosing)).toHaveLength(5);
  await button(page, 'Done').click();
  await button(page, 'Cancel').click();

  await page.getByRole('radio', { name: 'Voided' }).click();
  expect(await exportZip('Export this list', 'Inbox options', 'Export')).toHaveLength(1);
  await text(page, 'the ZIP holds only the list').waitFor();
});

it('shows a team’s usage, also to a screen reader, and sets its budget', async () => {
  const page = await open({ as: admin, path: `/account/usage?teamId=${team.id}` });
  await page.getByRole('img', { name: /records by month.*: 0\. \w+ \d{4}: 4$/ }).waitFor();
  await text(page, '4 records · 5 time stamps · 1 envelope').waitFor();

  await button(page, /^Monthly budget/).click();
  const limit = field(page, 'NOM-151 records a month');
  await limit.fill('1.500');
  await limit.press('Enter');
  await text(page, 'Enter a whole number').waitFor();
  await limit.fill('1,500');
  await limit.press('Enter');
  await text(page, '1,496 of 1,500 records left').waitFor();

  await button(page, 'Earlier month').click();
  await text(page, 'Nothing was sent or signed').waitFor();
  expect(await page.getByText(/left this month|Records to come/).count()).toBe(0);
});
