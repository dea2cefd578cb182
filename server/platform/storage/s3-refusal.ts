import { XMLParser } from 'fast-xml-parser';
import type { IncomingMessage } from 'node:http';
import * as v from 'valibot';

const MAX_ERROR_LENGTH = 64 * 1024;

const S3Error = v.object({
  Error: v.object({ Code: v.string(), Message: v.optional(v.string(), '') }),
});

/** S3 answers InternalError and SlowDown in normal service, and asks its clients to try again. */
const PASSING_STATUSES = [500, 503];

/** A store that refuses a file early hangs up, and the failed write can hide its answer. */
const HANG_UPS = ['EPIPE', 'ECONNRESET'];
const PRECONDITION_FAILED = 412;

class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export function isPassing(error: unknown): boolean {
  if (error instanceof Refusal) return PASSING_STATUSES.includes(error.status);
  return HANG_UPS.includes((error as NodeJS.ErrnoException).code ?? '');
}

export function isKeyTaken(error: unknown): boolean {
  return error instanceof Refusal && error.status === PRECONDITION_FAILED;
}

/** Only these two fields: the others can repeat the request, with its access key. */
async function readCodeAndMessage(response: IncomingMessage): Promise<string> {
  let body = '';
  for await (const chunk of response.setEncoding('utf8')) {
    body += chunk as string;
    if (body.length > MAX_ERROR_LENGTH) break;
  }
  const parser = new XMLParser({ parseTagValue: false, htmlEntities: true });
  const { Code, Message } = v.parse(S3Error, parser.parse(body)).Error;
  return `${Code}: ${Message}`;
}

/** Throws for an answer that is no success, in the store's own words where it gives any. */
export async function throwRefusal(method: string, response: IncomingMessage): Promise<never> {
  const words = await readCodeAndMessage(response).catch(() => 'no S3 error in the answer');
  const { statusCode = 0 } = response;
  const message = `The store did not accept ${method} (status ${statusCode}): ${words}`;
  throw new Refusal(statusCode, message);
}
