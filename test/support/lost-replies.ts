import { routeOf, type CallName } from '@core/api/call';
import type { Page } from 'playwright-core';

/** Lets a page's requests for one call reach the server, and drops that many of their replies. */
export async function loseReplies(page: Page, call: CallName, count = Infinity) {
  const { method, path } = routeOf(call);
  const devtools = await page.context().newCDPSession(page);
  const replies = { lost: 0, mend: () => void (count = 0) };

  devtools.on('Fetch.requestPaused', ({ requestId, request }) => {
    const isLost = request.method === method && replies.lost < count;
    if (isLost) replies.lost++;
    const answer = isLost
      ? devtools.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' })
      : devtools.send('Fetch.continueRequest', { requestId });
    // The page may have closed, or given the request up.
    answer.catch(() => undefined);
  });
  const urlPattern = `*${path.replace(/:\w+/g, '*')}`;
  await devtools.send('Fetch.enable', { patterns: [{ urlPattern, requestStage: 'Response' }] });
  return replies;
}

/** Opens a screen that the server's change signals do not reach, as on a slow link. */
export async function goWithoutSignals(page: Page, path: string) {
  await page.route(/\/events\?.*wait=/, () => undefined);
  await page.goto(path);
}
