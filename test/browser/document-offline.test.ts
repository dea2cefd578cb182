import { button, consoleFaultsOf, text } from '@test/support/browser';
import { startBrowserSuite } from '@test/support/browser-suite';
import { sendEnvelope, signatory } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { inkOn, totalInk } from '@test/support/viewer-ink';
import {
  clausePage,
  clausesPdf,
  MAPPED_PAGE,
  pdfOf,
  pdfsByPack,
  scannedPdf,
} from '@test/support/viewer-pdfs';
import { documentPath, drawnPage, viewerIn } from '@test/support/viewer-screen';
import { PACKS } from '@viewer/packs';
import { setTimeout } from 'node:timers/promises';
import type { Page, Route } from 'playwright-core';
import { expect, test } from 'vitest';

const { sandbox, open } = await startBrowserSuite();
const reader = await signIn(sandbox);
const WARNING = /Part of this document/;

const sent = (pdfs: Record<string, Buffer>) =>
  sendEnvelope(reader, {
    documents: Object.entries(pdfs).map(([name, bytes]) => ({ name: `${name}.pdf`, bytes })),
    participants: [signatory(reader)],
  });

const packAt = (url: string) => /([^/]+)\.\w+\.pack$/.exec(url)?.[1];

function packsSeen(page: Page, event: 'request' | 'requestfinished') {
  const packs = new Set<string>();
  page.on(event as 'request', request => packAt(request.url()) && packs.add(packAt(request.url())));
  return packs;
}

function forgive(page: Page, expected: RegExp) {
  const faults = consoleFaultsOf(page);
  faults.splice(0, Infinity, ...faults.filter(fault => !expected.test(fault)));
}

/** Only its last page needs the character maps. */
const endingInJapanese = pdfOf([...[1, 2, 3, 4].map(clausePage), MAPPED_PAGE]);

const eventuallyHolds = (packs: Set<string>, wanted: readonly string[]) =>
  expect.poll(() => [...packs].sort(), { timeout: 45_000 }).toEqual(wanted.toSorted());

test('an envelope keeps just the packs of its PDFs, and each opens offline', async () => {
  const pdfs = pdfsByPack();
  const { id } = await sent(pdfs);
  const page = await open({ as: reader });
  const kept = packsSeen(page, 'requestfinished');
  await page.goto(`/envelope/${id}`);
  await eventuallyHolds(kept, Object.keys(pdfs));
  await page.locator('iframe').waitFor({ state: 'detached' });
  await page.context().setOffline(true);

  for (const name of Object.keys(pdfs)) {
    await text(page, `${name}.pdf`).click();
    await text(page, '1 / 1').waitFor();
    expect(totalInk(await inkOn(drawnPage(page, 1))), name).toBeGreaterThan(0.001);
    expect(await page.getByText(WARNING).count(), name).toBe(0);
    await button(page, 'Back').click();
  }
  expect(kept.size).toBe(Object.keys(pdfs).length);
});

test.each([
  ['long', clausesPdf(51)],
  ['large', scannedPdf(2)],
])('a %s PDF brings every pack', async (_, pdf) => {
  const { id } = await sent({ Lease: pdf });
  const page = await open({ as: reader });
  const kept = packsSeen(page, 'requestfinished');
  await page.goto(`/envelope/${id}`);
  await eventuallyHolds(kept, PACKS);
});

test('the packs of later pages are fetched once the first page is drawn', async () => {
  const { documents } = await sent({ Lease: endingInJapanese });
  const page = await open({ as: reader });
  const asked = packsSeen(page, 'request');
  let askedWhileOpening: string[];
  await page.route(/LacreSans-Regular/, async route => {
    await setTimeout(4000);
    askedWhileOpening = [...asked];
    await route.continue();
  });
  await page.goto(documentPath(documents[0]));
  await text(page, '1 / 5').waitFor();
  expect(askedWhileOpening).toEqual(['LacreSans-Regular']);
  await eventuallyHolds(asked, ['LacreSans-Regular', 'cmaps']);
});

test.each([
  ['cut short', (whole: Buffer) => whole.subarray(0, -2000)],
  ['another page', () => '<!doctype html><title>Sign in to the Wi-Fi</title>'],
])('a pack that is %s is warned of, and its page does not count as read', async (_, spoil) => {
  const { documents } = await sent({ Lease: pdfsByPack()['LacreSans-Bold'] });
  const page = await open({ as: reader });
  await page.route(/\.pack$/, async route =>
    route.fulfill({ body: spoil(await (await route.fetch()).body()) }),
  );
  await page.goto(documentPath(documents[0]));
  await text(page, /needs a download/).waitFor();
  await text(page, '1 / 1').waitFor();
  await button(page, 'Sign').click();
  await text(page, /Not opened/).waitFor();

  await page.goBack();
  await page.unrouteAll({ behavior: 'wait' });
  await text(page, WARNING).waitFor({ state: 'hidden' });
  await text(page, '1 / 1').waitFor();
  await button(page, 'Sign').click();
  await text(page, /· Opened/).waitFor();
});

test.each([
  ['its page', /viewer\.\w+\.html$/, 'Lacre has been updated'],
  ['a pack', /\.pack$/, /Part of this document is not shown correctly/],
])('the viewer offers a reload when an upgrade has taken %s', async (_, part, words) => {
  const { documents } = await sent({ Lease: clausesPdf(1) });
  const page = await open({ as: reader });
  // The server itself answers for a name that it does not have.
  const gone = (route: Route) =>
    route.continue({
      url: route
        .request()
        .url()
        .replace(/[0-9a-f]{32}/, '0'.repeat(32)),
    });
  await page.route(part, gone);
  await page.route(/\.js$/, route =>
    route.request().method() === 'HEAD' ? gone(route) : route.continue(),
  );
  await page.goto(documentPath(documents[0]));
  await text(page, words).waitFor();

  await page.unrouteAll();
  await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);
  await drawnPage(page, 1).waitFor();
  forgive(page, /404|frame-ancestors/);
});

test('a viewer that the network dropped is not blamed on the document', async () => {
  const { documents } = await sent({ Lease: clausesPdf(1) });
  const page = await open({ as: reader });
  await page.route(/viewer\.\w+\.html$/, async route => {
    await page.context().setOffline(true);
    await route.abort('internetdisconnected');
  });
  await page.goto(documentPath(documents[0]));
  await text(page, 'Try again when you are connected').waitFor();
  await page.unrouteAll();
  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await drawnPage(page, 1).waitFor();
});

test.each(['the network', 'the server'])(
  'a page that lacks a pack says so, and mends itself when %s is back',
  async what => {
    const { documents } = await sent({ Lease: endingInJapanese });
    const page = await open({ as: reader });
    await page.route(/cmaps/, route => route.abort('internetdisconnected'));
    await page.goto(documentPath(documents[0]));
    await text(page, '1 / 5').waitFor();
    await page.context().setOffline(what === 'the network');
    await viewerIn(page).getByRole('document', { name: 'Lease.pdf' }).press('End');
    await text(page, /needs a download/).waitFor();
    await text(page, '5 / 5').waitFor();

    await page.unroute(/cmaps/);
    await page.context().setOffline(false);
    await viewerIn(page).getByText('NOM').waitFor();
    await text(page, '5 / 5').waitFor();
    expect(totalInk(await inkOn(drawnPage(page, 5)))).toBeGreaterThan(0.001);
    expect(await page.getByText(WARNING).count()).toBe(0);
    // The app asks whether the server still has its scripts.
    forgive(page, /ERR_INTERNET_DISCONNECTED.*\.js\)$/);
  },
);
