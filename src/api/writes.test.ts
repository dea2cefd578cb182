import { beforeEach, expect, it, vi } from 'vitest';
import { updateRequestContext } from './client';
import { UnconfirmedError } from './unreachable-error';
import { createWriter } from './writes';

vi.mock('./document-files', () => ({ discardDocumentFiles: vi.fn() }));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.stubEnv('EXPO_PUBLIC_SERVER_URL', 'https://firma.example.com');
vi.useFakeTimers({ toFake: ['setTimeout'] });

const send = vi.fn<typeof fetch>();
const keys = () => send.mock.calls.map(([, { headers }]) => headers['idempotency-key']);
const succeed = () => send.mockImplementation(async () => Response.json({ id: 'made' }));
let create: (name?: string) => Promise<unknown>;

beforeEach(() => {
  vi.stubGlobal('fetch', send.mockReset());
  updateRequestContext({ token: 'first' });
  const write = createWriter();
  create = async (name = 'Payroll') => {
    let outcome;
    const settle = result => (outcome = result);
    write('createApiToken', { body: { name } }).then(settle, settle);
    while (!outcome) await vi.advanceTimersByTimeAsync(100);
    return outcome;
  };
});

it.each([
  ['no reply', () => Promise.reject(new TypeError('fetch failed'))],
  ['a proxy’s error page', async () => new Response('<h1>Bad gateway', { status: 502 })],
  ['a reply cut short', async () => new Response('{"id":')],
])('keeps one key through %s and Retry, and takes a new one afterwards', async (_, fault) => {
  send.mockImplementation(fault);
  expect(await create()).toBeInstanceOf(UnconfirmedError);
  succeed();
  expect(await create()).toEqual({ id: 'made' });
  expect(keys()).toEqual(Array(4).fill(keys()[0]));
  await create();
  expect(new Set(keys()).size).toBe(2);
});

it('gives a double tap one key, and another request its own', async () => {
  succeed();
  await Promise.all([create(), create(), create('Billing')]);
  const [first, second, other] = keys();
  expect(second).toBe(first);
  expect(other).not.toBe(first);
});

it('does not repeat a refusal', async () => {
  send.mockResolvedValue(
    Response.json({ error: { code: 'storage_unavailable', message: '' } }, { status: 503 }),
  );
  expect(await create()).toMatchObject({ code: 'storage_unavailable' });
  expect(send).toHaveBeenCalledOnce();
});

it('never repeats a write under the next person’s session', async () => {
  send.mockImplementation(async () => {
    updateRequestContext({ token: 'second' });
    throw new TypeError('fetch failed');
  });
  expect(await create()).toMatchObject({ code: 'unauthenticated' });
  expect(send).toHaveBeenCalledOnce();
});
