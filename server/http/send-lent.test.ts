import { eventually } from '@test/support/platform';
import Fastify from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, it } from 'vitest';
import { sendLent } from './send-lent';

const [CHUNK_BYTES, CHUNKS] = [256 * 1024, 100];
let source = { given: 0, isClosed: false };

async function* lent(failsAt: number) {
  const own = (source = { given: 0, isClosed: false });
  const buffer = Buffer.alloc(CHUNK_BYTES);
  try {
    for (; own.given < CHUNKS; own.given++) {
      if (own.given === failsAt) throw new Error('The disk is gone');
      yield buffer.fill(own.given);
    }
  } finally {
    own.isClosed = true;
  }
}

const fastify = Fastify({ forceCloseConnections: true }).get('/', async ({ query }, reply) => {
  reply.header('content-length', CHUNK_BYTES * CHUNKS);
  return sendLent(reply, lent(Number(query.failsAt)));
});
const url = await fastify.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => fastify.close());

it('gives a slow reader each chunk as it was', async () => {
  const reply = await fetch(url);
  await sleep(300);
  expect(source.given).toBeLessThan(CHUNKS);
  const sent = Array.from({ length: CHUNKS }, (_, index) => Buffer.alloc(CHUNK_BYTES, index));
  expect(Buffer.concat(sent).equals(Buffer.from(await reply.arrayBuffer()))).toBe(true);
});

it('closes the source when the reader hangs up', async () => {
  await (await fetch(url)).body.cancel();
  await eventually(() => expect(source.isClosed).toBe(true));
  expect(source.given).toBeLessThan(CHUNKS);
});

it('cuts the connection when the source fails, or is an error if nothing was sent', async () => {
  await expect((await fetch(`${url}?failsAt=3`)).arrayBuffer()).rejects.toThrow();
  const refusal = await fetch(`${url}?failsAt=0`);
  expect([refusal.status, (await refusal.json()).message]).toEqual([500, 'The disk is gone']);
});

it('reads nothing for HEAD', async () => {
  const before = source;
  const { headers } = await fetch(url, { method: 'HEAD' });
  expect(headers.get('content-length')).toBe(String(CHUNK_BYTES * CHUNKS));
  expect(source).toBe(before);
});
