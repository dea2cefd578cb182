import type { ViewportSize } from 'playwright-core';
import { expect, it } from 'vitest';
import { backendOf } from '../phone/backend';
import { startBrowserSuite } from '../support/browser-suite';
import { browserDriver } from './browser-driver';
import { acceptanceChecks } from './checks';

export async function checkInBrowser(viewport: ViewportSize) {
  const { sandbox, open } = await startBrowserSuite();
  acceptanceChecks({
    it,
    expect,
    backend: async () => backendOf(sandbox),
    open: async options => browserDriver(await open({ ...options, viewport })),
  });
}
