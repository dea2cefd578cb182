import type { CallInput, CallName, Method, Parsed } from '@core/api/call';
import type { Call } from '@core/api/call-shape';
import { CALLS } from '@core/api/calls';
import { sendCall, type ApiClient, type ApiRequest, type ApiResponse } from '@core/api/client';
import { LacreError } from '@core/errors';
import type { Locale } from '@core/locale';
import { serverAddress } from '@/device/server-address';
import { secureOrigin } from './server-origin';
import { UnreachableError } from './unreachable-error';

const CALL_TIMEOUT_MS = 30_000;

interface RequestContext {
  token: string | null;
  locale: Locale;
  onTokenRefused: () => void;
  onAnswered: () => void;
  onUnanswered: () => void;
}

const requestContext: RequestContext = {
  token: null,
  locale: 'es',
  onTokenRefused() {},
  onAnswered() {},
  onUnanswered() {},
};

export function updateRequestContext(changes: Partial<RequestContext>): void {
  Object.assign(requestContext, changes);
}

export function currentToken(): string | null {
  return requestContext.token;
}

/** No later request carries the token that this returns. */
export function takeToken(): string | null {
  const { token } = requestContext;
  requestContext.token = null;
  return token;
}

export function serverUrl(path: string): string {
  return secureOrigin(serverAddress()) + path;
}

export function requestHeaders(): Record<string, string> {
  const { token, locale } = requestContext;
  return { 'accept-language': locale, ...(token && { authorization: `Bearer ${token}` }) };
}

export interface RawRequest {
  method?: Method;
  headers?: Record<string, string>;
  body?: BodyInit;
  signal?: AbortSignal;
}

/** Nothing that one session began may be repeated, or reach the caches, under the next. */
export function ensureSessionIs(token: string | null): void {
  if (token && token !== requestContext.token) throw new LacreError('unauthenticated');
}

function unreachable(cause?: unknown): never {
  requestContext.onUnanswered();
  throw new UnreachableError(cause);
}

/** Notes what any reply, or the lack of one, says about the server and the session. */
export async function watchReply<Reply extends { status: number }>(
  sending: Promise<Reply>,
  isJson: (reply: Reply) => boolean,
  needsSession = true,
): Promise<Reply> {
  // Where no session is needed, a 401 is about something else, such as a mistyped code.
  const token = needsSession && requestContext.token;
  const reply = await sending.catch(unreachable);
  // A proxy answers for a server that it cannot reach, and never in the server's own JSON.
  if (reply.status > 500 && !isJson(reply)) unreachable();
  requestContext.onAnswered();
  // A late refusal of an earlier session's token must not end this one.
  if (reply.status === 401 && token && token === requestContext.token)
    requestContext.onTokenRefused();
  return reply;
}

/** For streams and files. The server's reply comes back whatever its status. */
export async function authorizedFetch(
  path: string,
  request: RawRequest = {},
  needsSession = true,
): Promise<Response> {
  const headers = { ...requestHeaders(), ...request.headers };
  return watchReply(
    fetch(serverUrl(path), { ...request, headers }),
    response => /json/.test(response.headers.get('content-type') ?? ''),
    needsSession,
  );
}

async function exchange(
  path: string,
  request: ApiRequest,
  needsSession: boolean,
): Promise<ApiResponse> {
  const signal = AbortSignal.timeout(CALL_TIMEOUT_MS);
  const response = await authorizedFetch(path, { ...request, signal }, needsSession);
  const { ok, status, headers } = response;
  // A reply that is cut short is no answer either.
  return { ok, status, headers, json: () => response.json().catch(unreachable) };
}

export async function callServer<Name extends CallName>(
  name: Name,
  input?: CallInput<Name>,
  headers?: Record<string, string>,
): Promise<Parsed<Name, 'reply'>> {
  const { token } = requestContext;
  const { access }: Call = CALLS[name];
  const needsSession = access !== 'open';
  const reply = await sendCall(
    (path, request) => exchange(path, request, needsSession),
    name,
    input,
    headers,
  );
  if (needsSession) ensureSessionIs(token);
  return reply;
}

type KeylessCall = {
  [Name in CallName]: (typeof CALLS)[Name] extends { route: `GET ${string}` } | { access: 'open' }
    ? Name
    : never;
}[CallName];

/** For reads, and for calls that need no session. Other writes go through a writer. */
export const api: ApiClient<KeylessCall> = (name, ...[input]) => callServer(name, input);
