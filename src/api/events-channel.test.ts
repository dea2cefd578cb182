import { focusManager } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import type { FeedEvent } from '@core/schemas/event';
import { pollingChannel } from '@dev/app/polling-channel';
import { feedEvent } from '@test/support/scripted-channel';
import { liveChannel } from './live-channel';

vi.mock('./document-files', () => ({ discardDocumentFiles: vi.fn() }));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('@/device/notices', () => ({ notices: {} }));

interface HeldRequest {
  query: string;
  signal: AbortSignal;
  resolve: (response: Response) => void;
}

const handler = vi.fn();
let requests: HeldRequest[];
let unsubscribe: () => void;

const queries = () => requests.map(request => request.query);

async function answer(cursor: string, ...items: FeedEvent[]) {
  requests.at(-1)!.resolve(Response.json({ items, cursor, olderCursor: null, unreadCount: 0 }));
  await vi.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  requests = [];
  vi.useFakeTimers();
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', 'https://firma.example.com');
  vi.stubGlobal(
    'fetch',
    (url: string, { signal }: { signal: AbortSignal }) =>
      new Promise(resolve => requests.push({ query: new URL(url).search, signal, resolve })),
  );
});

afterEach(() => {
  unsubscribe();
  handler.mockReset();
  focusManager.setFocused(undefined);
  vi.useRealTimers();
});

it('delivers the latest events, then waits on the server for each piece of news', async () => {
  unsubscribe = liveChannel.subscribe(handler);
  await answer('7', feedEvent());
  await answer('7');
  await answer('8', feedEvent());
  expect(queries()).toEqual(['', '?since=7&wait=25', '?since=7&wait=25', '?since=8&wait=25']);
  expect(handler.mock.calls.map(([{ kind }]) => kind)).toEqual(['latest', 'news', 'news']);
});

it('starts over when the server, restored from a backup, is behind its cursor', async () => {
  unsubscribe = liveChannel.subscribe(handler);
  await answer('7');
  await answer('4');
  await answer('4');
  expect(queries()).toEqual(['', '?since=7&wait=25', '', '?since=4&wait=25']);
  expect(handler.mock.lastCall[0].kind).toBe('latest');
});

it('backs off while the server fails, and resumes where it was', async () => {
  unsubscribe = liveChannel.subscribe(handler);
  await answer('7');
  for (const seconds of [1, 3, 7, 15, 30, 30]) {
    const sent = requests.length;
    requests.at(-1)!.resolve(new Response('Bad gateway', { status: 502 }));
    await vi.advanceTimersByTimeAsync(seconds * 1000 - 1);
    expect(requests).toHaveLength(sent);
    await vi.advanceTimersByTimeAsync(1);
    expect(queries().slice(sent)).toEqual(['?since=7&wait=25']);
  }
});

it('drops its request and delivers nothing once unsubscribed', async () => {
  unsubscribe = liveChannel.subscribe(handler);
  unsubscribe();
  await answer('7', feedEvent());
  expect(requests.map(request => request.signal.aborted)).toEqual([true]);
  expect(handler).not.toHaveBeenCalled();
});

it('holds no connection while the app is out of view', async () => {
  focusManager.setFocused(false);
  unsubscribe = liveChannel.subscribe(handler);
  await answer('7');
  await vi.advanceTimersByTimeAsync(25_000);
  expect(queries()).toEqual(['', '?since=7']);
});

it('asks every 30 seconds when polling', async () => {
  unsubscribe = pollingChannel.subscribe(handler);
  await answer('7');
  await vi.advanceTimersByTimeAsync(29_999);
  expect(queries()).toEqual(['']);
  await vi.advanceTimersByTimeAsync(1);
  expect(queries()).toEqual(['', '?since=7']);
});
