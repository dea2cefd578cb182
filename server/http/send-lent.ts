import type { FastifyReply } from 'fastify';
import { Readable } from 'node:stream';

/**
 * A handler's answer, for chunks whose memory is used again: the next is asked for only once the
 * socket has taken the last. Piping gives no such promise, so the stream writes them itself and
 * yields nothing. Fastify still sends the headers, ends the reply and deals with a failure.
 */
export function sendLent(
  { raw, request }: FastifyReply,
  chunks: AsyncIterable<Uint8Array>,
): Readable {
  const { socket } = request;

  // When the caller hangs up, a write may never call back, and a reply that waits behind another
  // on the same connection never closes.
  function write(chunk: Uint8Array): Promise<void> {
    return new Promise(resolve => {
      const done = (): void => {
        socket.off('close', done);
        resolve();
      };
      socket.on('close', done);
      raw.write(chunk, done);
    });
  }

  async function writeAll(): Promise<void> {
    if (request.method === 'HEAD') return;
    for await (const chunk of chunks) {
      if (socket.destroyed) return;
      await write(chunk);
    }
  }

  return new Readable({
    read() {
      writeAll().then(
        () => this.push(null),
        (error: Error) => this.destroy(error),
      );
    },
  });
}
