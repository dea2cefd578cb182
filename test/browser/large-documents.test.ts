import { button, DESKTOP, text } from '@test/support/browser';
import { startBrowserSuite } from '@test/support/browser-suite';
import { sendEnvelope, sha256, signatory } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { grouped, signerOn } from '@test/support/signing-pages';
import { slowNetwork } from '@test/support/slow-network';
import { clausesPdf, scannedPdf } from '@test/support/viewer-pdfs';
import { drawnPage } from '@test/support/viewer-screen';
import { expect, test } from 'vitest';

const { sandbox, open } = await startBrowserSuite();
const reader = await signIn(sandbox);
const files = [
  { name: 'Plans.pdf', bytes: scannedPdf(6) },
  { name: 'Photos.pdf', bytes: scannedPdf(7) },
  { name: 'Lease.pdf', bytes: clausesPdf(2) },
];
const { id, documents } = await sendEnvelope(reader, {
  documents: files,
  participants: [signatory(reader)],
});
const SLOW = 200_000;

const nameIn = request =>
  documents.find(each => request.url().includes(`${each.id}/original`))?.fileName;
const row = (page, name, words) => button(page, new RegExp(`^${name}.* ${words}`));
const dropped = (page, name) => page.waitForEvent('requestfailed', each => nameIn(each) === name);

async function openEnvelope(options = {}) {
  const page = await open({ as: reader, path: '/health', ...options });
  const asked = [];
  page.on('request', request => nameIn(request) && asked.push(nameIn(request)));
  await page.goto(`/envelope/${id}`);
  await row(page, 'Lease.pdf', 'On this device').waitFor();
  return { page, asked };
}

test('keeps the small one, a large one on request, and says offline what is missing', async () => {
  const { page, asked } = await openEnvelope();
  await row(page, 'Plans.pdf', 'Not on this device · 6 MB').waitFor();
  await text(page, /up to 5\sMB .* up to 20\sMB an envelope.* this tab/).waitFor();
  await button(page, 'Keep Plans.pdf on this device').dblclick();
  await row(page, 'Plans.pdf', 'On this device').click();
  await drawnPage(page, 1).waitFor();
  await button(page, 'Back').click();
  expect(asked).toEqual(['Lease.pdf', 'Plans.pdf']);

  await page.context().setOffline(true);
  await row(page, 'Photos.pdf', 'Not on this device · Connect to read it').waitFor();
  expect(await button(page, /^Keep/).count()).toBe(0);
  await row(page, 'Plans.pdf', 'On this device').click();
  await drawnPage(page, 1).waitFor();
  await button(page, 'Next document').click();
  await text(page, 'Connect to the internet and it will download').waitFor();
  await page.context().setOffline(false);
  await text(page, '1 / 7').waitFor();
});

test('leaving a large document stops its download, unless it was told to go on', async () => {
  const { page } = await openEnvelope();
  const speedUp = await slowNetwork(page, SLOW);
  await row(page, 'Plans.pdf', 'Not on this device').click();
  await page.getByRole('progressbar', { name: 'Downloading' }).waitFor();
  await text(page, /^\d+\sKB of 6\sMB$/).waitFor();
  await Promise.all([dropped(page, 'Plans.pdf'), button(page, 'Back').click()]);

  await row(page, 'Plans.pdf', 'Not on this device').click();
  await button(page, 'Go on if I leave').click();
  await text(page, 'You can leave').waitFor();
  await button(page, 'Back').click();
  await row(page, 'Plans.pdf', 'Downloading · .* of 6 MB').waitFor();
  await speedUp();
  await row(page, 'Plans.pdf', 'On this device').waitFor();
});

test('keeps all one at a time, and each can be stopped or tried again', async () => {
  const { page, asked } = await openEnvelope();
  const speedUp = await slowNetwork(page, SLOW);
  await button(page, /^Keep all on this device 2 documents to download · 12.9 MB/).click();
  await row(page, 'Plans.pdf', 'Downloading').waitFor();
  await row(page, 'Photos.pdf', 'Waiting to download').waitFor();
  expect(asked).toEqual(['Lease.pdf', 'Plans.pdf']);

  await page.route('**/original', route => route.abort(), { times: 1 });
  await button(page, 'Stop downloading Plans.pdf').click();
  await row(page, 'Plans.pdf', 'Not on this device · 6 MB').waitFor();
  await row(page, 'Photos.pdf', 'Not on this device · Could not reach the server').waitFor();
  await speedUp();
  await button(page, 'Keep Photos.pdf on this device').click();
  await row(page, 'Photos.pdf', 'On this device').waitFor();
});

async function remove(page, name) {
  await button(page, `Remove ${name} from this device`).dblclick();
  await text(page, `${name} stays in the envelope`).waitFor();
  await button(page, /^Remove$/).dblclick();
  await row(page, name, 'Not on this device').waitFor();
}

test('one is removed while another downloads, and can be kept again', async () => {
  const { page, asked } = await openEnvelope();
  await button(page, 'Keep Plans.pdf on this device').click();
  await row(page, 'Plans.pdf', 'On this device').waitFor();
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route('**/original', route => held.then(() => route.continue()), { times: 1 });
  await button(page, 'Keep Photos.pdf on this device').click();
  await row(page, 'Photos.pdf', 'Downloading').waitFor();
  expect(await button(page, /^Remove/).count()).toBe(1);

  await remove(page, 'Plans.pdf');
  release();
  await row(page, 'Photos.pdf', 'On this device').waitFor();
  expect(asked).toEqual(['Lease.pdf', 'Plans.pdf', 'Photos.pdf']);

  // The keyboard's focus stays on the row's button through all this.
  const focused = name => button(page, name).and(page.locator(':focus'));
  await focused('Keep Plans.pdf on this device').click();
  await focused('Remove Plans.pdf from this device').waitFor();
});

test('one that is removed while on show leaves the pane until it is wanted', async () => {
  const { page, asked } = await openEnvelope({ viewport: DESKTOP });
  for (const wanted of [/^Download$/, 'Keep Plans.pdf on this device']) {
    await remove(page, 'Plans.pdf');
    await text(page, 'Download it again to read it').waitFor();
    await page.evaluate(() => {
      for (const type of ['offline', 'online', 'visibilitychange']) dispatchEvent(new Event(type));
    });
    await button(page, wanted).click();
    await drawnPage(page, 1).waitFor();
  }
  await remove(page, 'Plans.pdf');
  await row(page, 'Plans.pdf', 'Not on this device').click();
  await text(page, '1 / 6').waitFor();
  expect(asked.filter(name => name === 'Plans.pdf')).toHaveLength(4);
});

test('beside the envelope, the document on show comes first and no other large one', async () => {
  const { page, asked } = await openEnvelope({ viewport: DESKTOP });
  expect(await drawnPage(page, 1).count()).toBe(1);
  await row(page, 'Plans.pdf', 'On this device').waitFor();
  expect(asked).toEqual(['Plans.pdf', 'Lease.pdf']);
});

test('after a wrong copy, the pane shows the one that is hashed', async () => {
  const envelope = await sendEnvelope(reader, {
    documents: [files[2]],
    participants: [signatory(reader)],
  });
  const page = await open({ as: reader, path: '/health', viewport: DESKTOP });
  const body = Buffer.from(clausesPdf(1));
  await page.route('**/original', route => route.fulfill({ body }), { times: 1 });
  await page.goto(`/envelope/${envelope.id}/sign`);
  await text(page, 'is not the one in the envelope').waitFor();
  await button(page, 'Retry').click();

  await text(page, grouped(sha256(files[2].bytes))).waitFor();
  await drawnPage(page, 2).waitFor();
});

test('a row says why its wrong copy is gone, and offers another', async () => {
  const page = await open({ as: reader, path: '/health' });
  const body = Buffer.from(clausesPdf(1));
  await page.route('**/original', route => route.fulfill({ body }), { times: 1 });
  await page.goto(`/envelope/${id}`);
  await row(page, 'Lease.pdf', 'On this device').waitFor();
  await button(page, 'Sign').click();
  await text(page, 'is not the one in the envelope').waitFor();
  await button(page, 'Close').click();

  await row(page, 'Lease.pdf', 'Not on this device · The downloaded copy').waitFor();
  await button(page, 'Keep Lease.pdf on this device').click();
  await row(page, 'Lease.pdf', 'On this device').waitFor();
});

test('signing downloads and hashes the large ones too, and shows how far it is', async () => {
  const { page } = await openEnvelope();
  const speedUp = await slowNetwork(page, SLOW);
  await button(page, 'Sign').click();
  await signerOn(page).addCredential(await reader.credential());
  await text(page, 'Downloading the documents: 1 of 3 ready').waitFor();
  await text(page, /^Downloading · .* of [\d.]+\sMB$/).waitFor();
  expect(await button(page, 'Sign 3 documents').isDisabled()).toBe(true);

  await speedUp();
  for (const { bytes } of files) await text(page, grouped(sha256(bytes))).waitFor();
  await button(page, 'Sign 3 documents').click({ trial: true });
});
