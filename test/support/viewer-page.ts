import type { Pack } from '@viewer/packs';
import type { AppMessage, ViewerMessage } from '@viewer/protocol';
import type { Browser, Page } from 'playwright-core';
import { afterAll, expect, onTestFinished } from 'vitest';
import { makeViewer } from '../../scripts/build-viewer';
import { launchBrowser } from './browser';

interface Options {
  firstPage?: number;
  /** A pack that the app cannot get. */
  without?: Pack;
  /** A pack of which the app hands over too little. */
  cutShort?: Pack;
  /** Runs before the viewer's own script. */
  prepare?: (page: Page) => Promise<unknown>;
}

let built: ReturnType<typeof makeViewer> | undefined;

/** The viewer page alone, hosted as Android's WebView hosts it: given as text, with a text bridge. */
async function openInWebView(
  browser: Browser,
  pdf: Buffer,
  { firstPage = 1, without, cutShort, prepare }: Options = {},
) {
  const { page: html, packs } = await (built ??= makeViewer());
  const page = await browser.newPage({
    viewport: { width: 390, height: 700 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
  });
  const said: ViewerMessage[] = [];
  const complaints: string[] = [];
  page.on('console', message => complaints.push(message.text()));
  page.on('pageerror', error => complaints.push(error.message));
  page.on('request', request => /^blob:/.test(request.url()) || complaints.push(request.url()));

  const send = (message: AppMessage) =>
    page.evaluate(
      data => void document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(message),
    );
  await page.exposeFunction('tellApp', async (text: string) => {
    const message: ViewerMessage = JSON.parse(text);
    said.push(message);
    if (message.type !== 'read') return;
    const { id, pack, offset, length } = message;
    const end = offset + length - (pack && pack === cutShort ? 100 : 0);
    const bytes = (pack ? packs.get(pack) : pdf).toString('base64', offset, end);
    await send({ type: 'part', id, bytes: pack && pack === without ? null : bytes });
  });
  await page.evaluate('window.ReactNativeWebView = { postMessage: tellApp }');
  await prepare?.(page);
  await page.setContent(html);
  await send({
    type: 'appearance',
    appearance: {
      background: '#F2F2F7',
      scheme: 'light',
      language: 'en',
      title: 'Lease.pdf',
      words: { page: 'Page', link: 'Link', pageFailed: 'This page could not be shown' },
    },
  });
  await send({ type: 'open', size: pdf.length, page: firstPage });

  return {
    page,
    send,
    said,
    complaints,
    last: (type: ViewerMessage['type']) => said.findLast(message => message.type === type),
    packsRead: () => [...new Set(said.flatMap(each => (each.type === 'read' && each.pack) || []))],
    position: () => said.findLast(message => message.type === 'position'),
    canvas: (number: number, layer = 'whole') => page.locator(`[data-page="${number}"] .${layer}`),
  };
}

export const eventually = read => expect.poll(read, { timeout: 30_000 });

/** A browser for one test file. A test fails if its viewer logs anything or asks the network. */
export async function startViewerSuite(browserArgs?: string[], env?: object) {
  const browser = await launchBrowser(browserArgs, env);
  afterAll(() => browser.close());

  return async (pdf: Buffer, options?: Options) => {
    const viewer = await openInWebView(browser, pdf, options);
    onTestFinished(async () => {
      await viewer.page.close();
      expect(viewer.complaints).toEqual([]);
    });
    return viewer;
  };
}
