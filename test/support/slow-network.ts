import type { Page } from 'playwright-core';

/** Limits what the page receives, until the returned function is called. */
export async function slowNetwork(page: Page, bytesPerSecond: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  const limitTo = (downloadThroughput: number) =>
    session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput,
      uploadThroughput: -1,
    });
  await limitTo(bytesPerSecond);
  // While it is attached, it also overrides the context's offline switch.
  return () => limitTo(-1).then(() => session.detach());
}
