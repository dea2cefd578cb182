import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { api, updateRequestContext } from './client';
import { UnreachableError } from './unreachable-error';

const send = vi.fn<typeof fetch>();
const onTokenRefused = vi.fn();
const refusal = (code: string) => Response.json({ error: { code, message: '' } }, { status: 401 });

beforeEach(() => {
  vi.stubGlobal('fetch', send);
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', 'https://firma.example.com/');
  updateRequestContext({ token: 'first', locale: 'es', onTokenRefused });
});

afterEach(() => void vi.resetAllMocks());

it('sends the token and the language', async () => {
  send.mockResolvedValue(Response.json({}));
  await api('getMe');
  expect(send.mock.lastCall).toMatchObject([
    'https://firma.example.com/me',
    { headers: { authorization: 'Bearer first', 'accept-language': 'es' } },
  ]);
});

it('sends nothing to an address without TLS', async () => {
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', 'http://firma.example.com');
  await expect(api('getMe')).rejects.toThrow(/https/);
  expect(send).not.toHaveBeenCalled();
});

it('tells an unreachable server from a refusal', async () => {
  send.mockRejectedValue(new TypeError('fetch failed'));
  await expect(api('getMe')).rejects.toBeInstanceOf(UnreachableError);
  expect(onTokenRefused).not.toHaveBeenCalled();
});

it('ends the session when its token is refused', async () => {
  send.mockResolvedValue(refusal('unauthenticated'));
  await expect(api('getMe')).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(onTokenRefused).toHaveBeenCalledOnce();
});

it("keeps a new session when the last one's token is refused late", async () => {
  send.mockResolvedValue(refusal('unauthenticated'));
  const late = api('getMe');
  updateRequestContext({ token: 'second' });
  await expect(late).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(onTokenRefused).not.toHaveBeenCalled();
});
