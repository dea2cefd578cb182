import type { Page } from 'playwright-core';
import { waitFor } from './wait-for';

const QUIET_MS = 700;

export interface Fetched {
  path: string;
  bytes: number;
}

/** Returns a function that waits until the app is quiet, and gives what it fetched since the last. */
export function watchTraffic(page: Page): () => Promise<Fetched[]> {
  const open = new Set<unknown>();
  let fetched: Promise<Fetched>[] = [];
  let lastAt = Date.now();
  page.on('request', request => {
    // The live channel always has one request open.
    if (request.resourceType() === 'fetch' && !request.url().includes('wait=')) open.add(request);
    lastAt = Date.now();
  });
  page.on('requestfailed', request => open.delete(request));
  page.on('requestfinished', request => {
    open.delete(request);
    lastAt = Date.now();
    if (request.resourceType() !== 'fetch') return;
    const path = new URL(request.url()).pathname;
    fetched.push(request.sizes().then(({ responseBodySize: bytes }) => ({ path, bytes })));
  });

  return async () => {
    lastAt = Date.now();
    await waitFor('the app to be quiet', () => open.size === 0 && Date.now() - lastAt > QUIET_MS);
    const taken = fetched;
    fetched = [];
    return Promise.all(taken);
  };
}

export const bytesOf = (fetched: Fetched[]) => fetched.reduce((sum, { bytes }) => sum + bytes, 0);
