import { button, text } from '@test/support/browser';
import { startBrowserSuite } from '@test/support/browser-suite';
import { sendEnvelope, signatory } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { inkOn, totalInk } from '@test/support/viewer-ink';
import { clausePage, clausesPdf, pdfOf, pdfsByPack } from '@test/support/viewer-pdfs';
import { documentPath, drawnPage, viewerIn } from '@test/support/viewer-screen';
import { PACKS } from '@viewer/packs';
import { setTimeout } from 'node:timers/promises';
import type { Page } from 'playwright-core';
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

test('every kind of PDF opens offline for the first time, once its envelope has been', async () => {
  const pdfs = pdfsByPack();
  const { id } = await sent(pdfs);
  const page = await open({ as: reader });
  const kept = packsSeen(page, 'requestfinished');
  await Promise.all([page.waitForEvent('framedetached'), page.goto(`/envelope/${id}`)]);
  await expect.poll(() => kept.size, { timeout: 45_000 }).toBe(PACKS.length);
  await page.context().setOffline(true);

  for (const name of Object.keys(pdfs)) {
    await text(page, `${name}.pdf`).click();
    await text(page, '1 / 1').waitFor();
    expect(totalInk(await inkOn(drawnPage(page, 1))), name).toBeGreaterThan(0.001);
    expect(await page.getByText(WARNING).count(), name).toBe(0);
    await button(page, 'Back').click();
  }
});

test('no other pack is fetched until the first page is drawn, and then all are', async () => {
  const { documents } = await sent({ Lease: clausesPdf(4) });
  const page = await open({ as: reader });
  const asked = packsSeen(page, 'request');
  let askedWhileOpening: string[];
  await page.route(/LiberationSans-Regular/, async route => {
    await setTimeout(4000);
    askedWhileOpening = [...asked];
    await route.continue();
  });
  await page.goto(documentPath(documents[0]));
  await text(page, '1 / 4').waitFor();
  expect(askedWhileOpening).toEqual(['LiberationSans-Regular']);
  await expect.poll(() => asked.size, { timeout: 45_000 }).toBe(PACKS.length);
});

test.each(['the network', 'the server'])(
  'a page that lacks a pack says so, and mends itself when %s is back',
  async what => {
    const japanese = { content: 'BT/Japanese 60 Tf 72 600 Td<8C5F96F18F914E4F4D>Tj ET' };
    const { documents } = await sent({
      Lease: pdfOf([1, 2, 3, 4].map(clausePage).concat(japanese)),
    });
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
    await viewerIn(page).getByText('契約書NOM').waitFor();
    await text(page, '5 / 5').waitFor();
    expect(totalInk(await inkOn(drawnPage(page, 5)))).toBeGreaterThan(0.001);
    expect(await page.getByText(WARNING).count()).toBe(0);
  },
);
