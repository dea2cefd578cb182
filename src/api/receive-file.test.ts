import { beforeEach, expect, it, vi } from 'vitest';
import { receiveFile } from './receive-file';
import { UnreachableError } from './unreachable-error';

vi.stubEnv('EXPO_PUBLIC_SERVER_URL', 'https://firma.example.com');
vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

const send = vi.fn<typeof fetch>();
const isDropped = () => send.mock.lastCall[1].signal.aborted;
beforeEach(() => void vi.stubGlobal('fetch', send.mockReset()));

/** Like iOS's after a broken connection, its reads take no notice of an abort. */
function reply(gapsInSeconds: number[], length = gapsInSeconds.length) {
  const gaps = [...gapsInSeconds];
  const body = new ReadableStream({
    async pull(controller) {
      if (gaps.length === 0) return length === gapsInSeconds.length && controller.close();
      await new Promise(resolve => setTimeout(resolve, gaps.shift() * 1000));
      controller.enqueue(new Uint8Array(1));
    },
  });
  return new Response(body, { headers: { 'content-length': String(length) } });
}

async function outcomeAfter(seconds: number, write = () => {}) {
  let outcome = 'waiting';
  void receiveFile(
    '/file',
    {},
    {
      cutShort: cause => new UnreachableError(cause),
      notStored: { en: 'No space', es: 'Sin espacio' },
      async store(next) {
        let size = 0;
        for (let chunk = await next(); chunk; chunk = await next()) {
          write();
          size += chunk.length;
        }
        return { name: 'file', uri: '', size };
      },
    },
  ).then(
    ({ size }) => (outcome = `${size} bytes`),
    error => (outcome = error.message),
  );
  await vi.advanceTimersByTimeAsync(seconds * 1000);
  return outcome;
}

it.each([
  ['before it answers', () => new Promise(() => {})],
  ['before its first byte', async () => reply([], 3)],
  ['midway', async () => reply([0, 0], 3)],
  ['within a refusal', async () => new Response(new ReadableStream(), { status: 404 })],
])('drops a connection that goes silent %s', async (_, answer) => {
  send.mockImplementation(answer);
  expect(await outcomeAfter(61)).toMatch(/^Could not reach the server/);
  expect(isDropped()).toBe(true);
});

it('waits for a slow file as long as it keeps coming', async () => {
  send.mockImplementation(async () => reply([50, 50, 50]));
  expect([await outcomeAfter(151), isDropped()]).toEqual(['3 bytes', false]);
});

it('drops the connection when the disk is full', async () => {
  send.mockImplementation(async () => reply([0, 50]));
  const write = () => {
    throw new Error('ENOSPC');
  };
  expect([await outcomeAfter(1, write), isDropped()]).toEqual(['No space', true]);
});
