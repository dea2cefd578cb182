import { authority, makeIdentity } from '@dev/authorities/identity';
import { issueTlsCertificate } from '@dev/authorities/tls-certificate';
import { eventually } from '@test/support/platform';
import Fastify from 'fastify';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, it } from 'vitest';
import { sendLent } from './send-lent';

const [CHUNK_BYTES, CHUNKS] = [256 * 1024, 100];
const sources = [];

async function* lent(failsAt: number) {
  const own = { given: 0, isClosed: false };
  sources.push(own);
  const chunk = Buffer.alloc(CHUNK_BYTES);
  try {
    for (; own.given < CHUNKS; own.given++) {
      if (own.given === failsAt) throw new Error('The disk is gone');
      yield chunk.fill(own.given);
    }
  } finally {
    own.isClosed = true;
  }
}

function listen(options = {}) {
  const fastify = Fastify({ forceCloseConnections: true, ...options });
  fastify.get('/', async ({ query }, reply) => {
    reply.header('content-length', CHUNK_BYTES * CHUNKS);
    return sendLent(reply, lent(Number(query.failsAt)));
  });
  afterAll(() => fastify.close());
  return fastify.listen({ host: '127.0.0.1', port: 0 });
}

const root = makeIdentity('Root', { extensions: authority(0) });
const { ca, ...tls } = issueTlsCertificate(['127.0.0.1'], root);
const [url, secureUrl] = [await listen(), await listen({ https: tls })];

it.each([
  ['plain HTTP', () => http.get(url)],
  ['TLS', () => https.get(secureUrl, { ca })],
])('gives a slow reader each chunk as it was, over %s', async (_, get) => {
  const [reply] = await once(get(), 'response');
  await sleep(300);
  expect(sources.at(-1).given).toBeLessThan(CHUNKS);
  const sent = Array.from({ length: CHUNKS }, (_, index) => Buffer.alloc(CHUNK_BYTES, index));
  expect(Buffer.concat(sent).equals(await buffer(reply))).toBe(true);
});

it('closes the source when the reader hangs up', async () => {
  await (await fetch(url)).body.cancel();
  await eventually(() => expect(sources.at(-1).isClosed).toBe(true));
  expect(sources.at(-1).given).toBeLessThan(CHUNKS);
});

it('closes the source of a call that was waiting behind another when the reader hung up', async () => {
  const before = sources.length;
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  socket.write('GET / HTTP/1.1\r\nhost: lacre\r\n\r\n'.repeat(2));
  await eventually(() => expect(sources).toHaveLength(before + 2));
  socket.destroy();
  await eventually(() => expect(sources.filter(({ isClosed }) => !isClosed)).toEqual([]));
});

it('cuts the connection when the source fails, or is an error if nothing was sent', async () => {
  await expect((await fetch(`${url}?failsAt=3`)).arrayBuffer()).rejects.toThrow();
  const refusal = await fetch(`${url}?failsAt=0`);
  expect([refusal.status, (await refusal.json()).message]).toEqual([500, 'The disk is gone']);
});

it('reads nothing for HEAD', async () => {
  const before = sources.length;
  const { headers } = await fetch(url, { method: 'HEAD' });
  expect(headers.get('content-length')).toBe(String(CHUNK_BYTES * CHUNKS));
  expect(sources).toHaveLength(before);
});
