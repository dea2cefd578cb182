import { once } from 'node:events';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

export interface Speed {
  bitsPerSecond: number;
  roundTripMs: number;
}

export interface Exchange {
  path: string;
  askedAt: number;
  /** As sent to the browser: compressed, with its headers. Zero until the reply has ended. */
  bytes: number;
}

const SLICE_BYTES = 4096;

/** A proxy before a server. Unlike the browser's own counts, it also sees what frames fetch. */
export async function startMeteredLine(serverUrl: string, speed?: Speed) {
  const exchanges: Exchange[] = [];
  let freeAt = 0;

  /** All replies share the line. */
  async function* slowly(reply: AsyncIterable<Buffer>) {
    if (!speed) return yield* reply;
    await sleep(speed.roundTripMs);
    for await (const chunk of reply) {
      for (let start = 0; start < chunk.length; start += SLICE_BYTES) {
        const slice = chunk.subarray(start, start + SLICE_BYTES);
        freeAt = Math.max(freeAt, performance.now()) + (slice.length * 8000) / speed.bitsPerSecond;
        await sleep(freeAt - performance.now());
        yield slice;
      }
    }
  }

  const proxy = createServer((asked, answer) => {
    const { method, headers, socket, url: path = '/' } = asked;
    const exchange = { path, askedAt: Date.now(), bytes: 0 };
    const sentBefore = socket.bytesWritten;
    const forwarded = request(serverUrl, { method, path, headers, agent: false });
    exchanges.push(exchange);
    answer.on('close', () => {
      exchange.bytes = socket.bytesWritten - sentBefore;
      forwarded.destroy();
    });
    asked.pipe(forwarded);
    forwarded.on('error', () => answer.destroy());
    forwarded.on('response', (reply: IncomingMessage) => {
      answer.writeHead(reply.statusCode!, { ...reply.headers, connection: 'keep-alive' });
      pipeline(reply, slowly, answer).catch(() => answer.destroy());
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    exchanges,
    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}
