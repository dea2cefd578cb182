import { sampleContract } from '@dev/sample-contract';
import { PDF } from '@libpdf/core';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Browser, Page } from 'playwright-core';
import { button, consoleFaultsOf, field, openApp, text, type PageOptions } from './browser';
import { sendEnvelope, signatory } from './envelopes';
import { startMeteredLine, type Exchange, type Speed } from './metered-line';
import { codeFrom, signIn, type Person, type Place } from './people';
import { drawnPage, viewerIn } from './viewer-screen';

export const FIRST_PAGE_BUDGET_KB = 1200;

const FILE_NAME = 'Contrato.pdf';
const TITLE = 'Arrendamiento';

/** In the viewer's frame. A poll from outside would be late, and count what follows the page. */
const NOTE_FIRST_PAGE = `new MutationObserver(() => {
  if (document.querySelector('[data-page="1"] canvas.whole')) window.drawnAt ??= Date.now();
}).observe(document, { childList: true, subtree: true, attributes: true })`;

export interface Route {
  start: PageOptions;
  /** `read` is the time that a person spends on a screen. */
  walk(page: Page, read: () => Promise<void>): Promise<void>;
}

/** Its fonts are not embedded, so the viewer must fetch its own. */
async function sendContract(sender: Person, signer: Parameters<typeof signatory>[0]) {
  const half = await sampleContract();
  const bytes = await (await PDF.merge([half, half])).save();
  const envelope = await sendEnvelope(sender, {
    title: TITLE,
    documents: [{ name: FILE_NAME, bytes }],
    participants: [signatory(signer)],
  });
  assert.equal(envelope.documents[0]!.pageCount, 4);
  return envelope;
}

/** Someone without an account follows the link in their mail, and types the code. */
export async function byInvitation(place: Place, sender: Person): Promise<Route> {
  const email = `${randomUUID()}@example.com`;
  const { participants } = await sendContract(sender, {
    email,
    name: 'Ana Robles',
    taxId: sender.taxId,
  });
  return {
    start: { path: new URL(participants[0]!.invitationUrl!).pathname },
    async walk(page, read) {
      await button(page, 'Send me the code').waitFor();
      await read();
      const code = await codeFrom(place, email, () => button(page, 'Send me the code').click());
      await read();
      await field(page, 'Code').fill(code);
    },
  };
}

/** Someone signed in opens the Inbox, the envelope and its document. */
export async function byInbox(place: Place, sender: Person): Promise<Route> {
  const reader = await signIn(place);
  await sendContract(sender, reader);
  return {
    start: { as: reader },
    async walk(page, read) {
      for (const name of [TITLE, FILE_NAME]) {
        await text(page, name).waitFor();
        await read();
        await text(page, name).click();
      }
    },
  };
}

/** From an empty cache to the first drawn page: all that was asked for by then, in full. */
export async function firstVisit(
  browser: Browser,
  place: Place,
  { start, walk }: Route,
  { speed, readingMs = 0 }: { speed?: Speed; readingMs?: number },
): Promise<{ kilobytes: number; seconds: number; fetched: Exchange[] }> {
  const line = await startMeteredLine(place.url, speed);
  const page = await openApp(browser, line, { ...start, path: 'about:blank' });
  try {
    await page.addInitScript(NOTE_FIRST_PAGE);
    const startedAt = Date.now();
    await page.goto(start.path ?? '/', { waitUntil: 'commit' });
    await walk(page, () => sleep(readingMs));
    await drawnPage(page, 1).waitFor();
    const drawnAt: number = await viewerIn(page).locator('body').evaluate('window.drawnAt');
    await viewerIn(page).getByText('Contrato de arrendamiento').first().waitFor();
    assert.deepEqual(consoleFaultsOf(page), []);

    const fetched = line.exchanges.filter(({ askedAt }) => askedAt <= drawnAt);
    assert(
      fetched.some(({ path }) => path.endsWith('/original')),
      'The PDF was not counted',
    );
    // The call for events stays open until there is one.
    while (fetched.some(({ path, bytes }) => bytes === 0 && !path.startsWith('/events'))) {
      assert(Date.now() - drawnAt < 45_000, 'A reply did not end');
      await sleep(20);
    }
    const kilobytes = fetched.reduce((sum, { bytes }) => sum + bytes, 0) / 1024;
    return { kilobytes, seconds: (drawnAt - startedAt) / 1000, fetched };
  } finally {
    await page.context().close();
    line.close();
  }
}
