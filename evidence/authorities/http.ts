import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';
import tls from 'node:tls';
import { ensure } from '../pki/ensure';
import { refusal } from './reply-texts';
import type { Endpoint } from './settings';

const MAX_REPLY_BYTES = 256 * 1024;
const ACCEPTED = 202;
const GATEWAY_TIMEOUT = 504;
const ASK_AGAIN_MS = 500;

// Offered finite-field Diffie-Hellman, SAT's responder may pick a group that Node refuses.
const CIPHERS = `${tls.DEFAULT_CIPHERS}:!DHE`;

/** The service could not be reached or turned the call away, so it has nothing to charge for. */
export class NotServedError extends Error {}

export interface Message {
  contentType: string;
  body: Uint8Array;
}

async function send(
  endpoint: Endpoint,
  message: Message | null,
  signal: AbortSignal,
): Promise<http.IncomingMessage> {
  const url = new URL(endpoint.url);
  const request = (url.protocol === 'https:' ? https : http).request(url, {
    method: message ? 'POST' : 'GET',
    headers: { ...(message && { 'content-type': message.contentType }), ...endpoint.headers },
    ciphers: CIPHERS,
    signal,
  });
  // Once the reply has begun, its own stream reports what goes wrong.
  request.on('error', () => {}).end(message?.body);
  try {
    const [reply] = await once(request, 'response');
    return reply;
  } catch (error) {
    const wasClosedWhileIdle = request.reusedSocket && !signal.aborted;
    if (wasClosedWhileIdle) return send(endpoint, message, signal);
    throw request.writableFinished
      ? error
      : new NotServedError('It cannot be reached', { cause: error });
  }
}

async function readBody(reply: http.IncomingMessage): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of reply) {
    size += chunk.length;
    ensure(size <= MAX_REPLY_BYTES, `The reply is over ${MAX_REPLY_BYTES / 1024} KB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** One call to a configured address. A redirect is a failure, never followed. */
async function call(
  endpoint: Endpoint,
  message: Message | null,
  signal: AbortSignal,
): Promise<{ status: number; body: Buffer }> {
  const reply = await send(endpoint, message, signal);
  const body = await readBody(reply);
  const { statusCode: status = 0 } = reply;
  if (status >= 200 && status < 300) return { status, body };
  const refused = refusal(`The service answered HTTP ${status}`, body, { ...endpoint, ...message });
  throw status === GATEWAY_TIMEOUT ? refused : new NotServedError(refused.message);
}

async function within(
  timeoutMs: number,
  run: (signal: AbortSignal) => Promise<Buffer>,
): Promise<Buffer> {
  // `AbortSignal.timeout` would fire, and make an error, long after every answered call too.
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), timeoutMs).unref();
  try {
    return await run(timeout.signal);
  } catch (error) {
    throw timeout.signal.aborted ? new Error(`No answer within ${timeoutMs} ms`) : error;
  } finally {
    clearTimeout(timer);
  }
}

export function post(endpoint: Endpoint, message: Message, timeoutMs: number): Promise<Buffer> {
  return within(timeoutMs, async signal => (await call(endpoint, message, signal)).body);
}

/** Asks again while the service is still making what was asked for: it answers 202, or nothing. */
export function getWhenReady(endpoint: Endpoint, timeoutMs: number): Promise<Buffer> {
  return within(timeoutMs, async signal => {
    for (;;) {
      const { status, body } = await call(endpoint, null, signal);
      if (status !== ACCEPTED && body.length > 0) return body;
      await sleep(ASK_AGAIN_MS, undefined, { signal });
    }
  });
}
