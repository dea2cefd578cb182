import { PDF } from '@libpdf/core';
import { expect, it } from 'vitest';
import { button, field, pickFiles, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { dropFiles } from '../support/drop';
import { download, fileOf, sendEnvelope, sign, signatory, whenSealed } from '../support/envelopes';
import { signIn } from '../support/people';
import { drawnPage } from '../support/viewer-screen';

const { sandbox, open } = await startBrowserSuite();
const viewport = { width: 1440, height: 900 };

it('starts an envelope from PDFs dropped on the Inbox, and adds those dropped on its pages', async () => {
  const sender = await signIn(sandbox);
  const page = await open({ as: sender, viewport });
  await button(page, 'Create envelope').waitFor();
  await dropFiles(page, 'to start an envelope', await fileOf('Pagaré.pdf'), await fileOf('B.pdf'));
  await page.getByRole('button', { name: 'B.pdf 2 pages' }).waitFor();
  await button(page, 'Delete draft').click();
  await button(page, 'Cancel').waitFor();
  await dropFiles(page, null, await fileOf('Under a dialog.pdf'));
  await button(page, 'Cancel').click();
  await drawnPage(page, 1).waitFor();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await dropFiles(page, 'to add them', await fileOf('C.pdf'));

  const stored = async () => (await sender.api('listEnvelopes')).items;
  const documents = ['Pagaré.pdf', 'B.pdf', 'C.pdf'].map(fileName => ({ fileName }));
  await expect.poll(stored, { timeout: 45_000 }).toMatchObject([{ title: 'Pagaré', documents }]);
});

it('titles an envelope after whichever file is first, until a title is typed', async () => {
  const sender = await signIn(sandbox);
  const page = await open({ as: sender, path: '/draft/new' });
  const stored = async () => (await sender.api('listEnvelopes')).items;
  async function expectDraft(title, names) {
    const documents = [...names].map(name => ({ fileName: `${name}.pdf` }));
    await expect.poll(stored, { timeout: 45_000 }).toMatchObject([{ title, documents }]);
    await text(page, 'Draft saved').waitFor();
    expect(await field(page, 'Title').inputValue()).toBe(title);
  }
  async function change(name, action) {
    await page.getByRole('button', { name: `${name}.pdf 2 pages` }).click();
    await button(page, action).click();
  }

  const damaged = { name: 'Roto.pdf', bytes: Buffer.from('%PDF-1.7 and no more') };
  const good = await Promise.all([...'ABC'].map(name => fileOf(`${name}.pdf`)));
  await pickFiles(button(page, 'Add documents'), damaged, ...good);
  await button(page, 'Got it').click();
  await expectDraft('A', 'ABC');
  await change('A', 'Remove');
  await expectDraft('B', 'BC');
  await change('C', 'Move up');
  await expectDraft('C', 'CB');
  await field(page, 'Title').fill('Mutuo');
  await change('C', 'Remove');
  await expectDraft('Mutuo', 'B');
});

it('saves an e.firma from its dropped folder', async () => {
  const signer = await signIn(sandbox);
  const { certificate, key, password } = await signer.credential();
  const page = await open({ as: signer, path: '/credential', viewport });
  await text(page, 'Add your e.firma').waitFor();
  await dropFiles(
    page,
    'They stay on this device',
    { name: 'FIEL/mine.cer', bytes: certificate },
    { name: 'FIEL/mine.key', bytes: key },
  );
  await field(page, 'Key password').fill(password);
  await page.keyboard.press('Enter');
  await button(page, /^Remove/).waitFor();
  await text(page, signer.taxId).waitFor();
});

it('verifies a dropped file, and gives two no verdict', async () => {
  const signer = await signIn(sandbox);
  const envelope = await sendEnvelope(signer, { participants: [signatory(signer)] });
  const { documents } = await whenSealed(signer, await sign(signer, envelope));
  const signed = { name: 'Firmado.pdf', bytes: await download(signer, documents[0].id, 'signed') };
  const page = await open({ path: '/verify', viewport });
  await button(page, /^Choose/).waitFor();
  await dropFiles(page, 'to verify it', signed);
  await text(page, /^Valid$/).waitFor();

  await dropFiles(page, 'to verify it', signed, await fileOf('Otro.pdf'));
  await text(page, 'Verify one file at a time').waitFor();
  expect(await text(page, /^Valid$/).count()).toBe(0);
});

it('tells of a refused file in view on a small phone, and does not say that all is saved', async () => {
  const good = await Promise.all([...'ABCD'].map(name => fileOf(`${name}.pdf`)));
  const locked = await PDF.load(good[0].bytes);
  locked.setProtection({ userPassword: 'secret', ownerPassword: 'secret' });
  const small = { width: 320, height: 568 };
  const page = await open({ as: await signIn(sandbox), path: '/draft/new', viewport: small });
  const refused = { name: 'Nómina.pdf', bytes: await locked.save() };
  await pickFiles(button(page, 'Add documents'), ...good, refused);

  const { y, height } = await text(page, /^Nómina.pdf: .*password/).boundingBox();
  expect(y).toBeGreaterThan(0);
  expect(y + height).toBeLessThan((await button(page, 'Send').boundingBox()).y);
  expect(await text(page, 'Draft saved').count()).toBe(0);
  await button(page, 'Got it').click();
  await text(page, 'Draft saved').waitFor();
});
