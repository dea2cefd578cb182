import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import tls from 'node:tls';
import { ensure } from '../pki/ensure';
import type { Endpoint } from './settings';

const MAX_REPLY_BYTES = 256 * 1024;

// Offered finite-field Diffie-Hellman, SAT's responder may pick a group that Node refuses.
const CIPHERS = `${tls.DEFAULT_CIPHERS}:!DHE`;

export interface Message {
  contentType: string;
  body: Uint8Array;
}

async function send(
  endpoint: Endpoint,
  message: Message,
  signal: AbortSignal,
): Promise<http.IncomingMessage> {
  const url = new URL(endpoint.url);
  const request = (url.protocol === 'https:' ? https : http).request(url, {
    method: 'POST',
    headers: { 'content-type': message.contentType, ...endpoint.headers },
    ciphers: CIPHERS,
    signal,
  });
  // Once the reply has begun, its own stream reports what goes wrong.
  request.on('error', () => {}).end(message.body);
  try {
    const [reply] = await once(request, 'response');
    return reply;
  } catch (error) {
    const wasClosedWhileIdle = request.reusedSocket && !signal.aborted;
    if (wasClosedWhileIdle) return send(endpoint, message, signal);
    throw error;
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

/** One bounded call to a configured address. A redirect is a failure, never followed. */
export async function post(
  endpoint: Endpoint,
  message: Message,
  timeoutMs: number,
): Promise<Buffer> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const reply = await send(endpoint, message, signal);
    const body = await readBody(reply);
    const { statusCode = 0 } = reply;
    ensure(statusCode >= 200 && statusCode < 300, `The service answered HTTP ${statusCode}`);
    return body;
  } catch (error) {
    throw signal.aborted ? new Error(`No answer within ${timeoutMs} ms`) : error;
  }
}
