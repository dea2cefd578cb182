import * as v from 'valibot';
import { LacreError, type Problem } from '../errors';
import { ERROR_MESSAGES } from '../messages/errors';
import { ErrorReply } from '../schemas/error';
import { pathOf, routeOf, type CallInput, type CallName, type Method, type Parsed } from './call';

export interface ApiRequest {
  method: Method;
  headers: Record<string, string>;
  body?: string;
}

export type ApiResponse = Pick<Response, 'ok' | 'status' | 'headers' | 'json'>;

/** Sends one request to the server, adding its address and the caller's token. */
export type Transport = (path: string, request: ApiRequest) => Promise<ApiResponse>;

export type ApiClient<Names extends CallName = CallName> = <Name extends Names>(
  name: Name,
  ...input: object extends CallInput<Name> ? [CallInput<Name>?] : [CallInput<Name>]
) => Promise<Parsed<Name, 'reply'>>;

function isProblem(name: string | undefined): name is Problem {
  return name !== undefined && Object.hasOwn(ERROR_MESSAGES, name);
}

/** A proxy's error page, or a code from a newer server, becomes `internal_error`. */
export function errorFromReply(body: unknown, retryAfter?: string | null): LacreError {
  if (!v.is(ErrorReply, body)) return new LacreError('internal_error');
  const { code, reason, field, message } = body.error;
  const error = new LacreError([reason, code].find(isProblem) ?? 'internal_error', {
    field,
    retryAfterSeconds: retryAfter ? Number(retryAfter) : undefined,
  });
  error.message = message;
  return error;
}

export async function throwIfRefused(response: ApiResponse): Promise<void> {
  if (response.ok) return;
  const body: unknown = await response.json().catch(() => null);
  throw errorFromReply(body, response.headers.get('retry-after'));
}

/** Makes one of the calls that send and return JSON. */
export async function sendCall<Name extends CallName>(
  transport: Transport,
  name: Name,
  input = {} as CallInput<Name>,
  headers: Record<string, string> = {},
): Promise<Parsed<Name, 'reply'>> {
  const { method } = routeOf(name);
  const request: ApiRequest = input.body
    ? {
        method,
        headers: { ...headers, 'content-type': 'application/json' },
        body: JSON.stringify(input.body),
      }
    : { method, headers };
  const response = await transport(pathOf(name, input), request);
  await throwIfRefused(response);
  return (response.status === 204 ? undefined : await response.json()) as Parsed<Name, 'reply'>;
}

export function createApiClient(transport: Transport): ApiClient {
  return (name, ...[input]) => sendCall(transport, name, input);
}
