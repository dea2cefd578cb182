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
  // A write that is under way when the caller hangs up may never call back.
  const closed = new Promise(resolve => raw.once('close', resolve));

  async function writeAll(): Promise<void> {
    if (request.method === 'HEAD') return;
    for await (const chunk of chunks) {
      await Promise.race([closed, new Promise(written => raw.write(chunk, written))]);
      if (raw.destroyed) return;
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
