import type { Method } from '@core/api/call';
import { createApiClient, type ApiClient } from '@core/api/client';
import type { Locale } from '@core/locale';
import { serverAddress } from '@/device/server-address';
import { secureOrigin } from './server-origin';
import { UnreachableError } from './unreachable-error';

const CALL_TIMEOUT_MS = 30_000;

interface RequestContext {
  token: string | null;
  locale: Locale;
  onTokenRefused: () => void;
}

const requestContext: RequestContext = { token: null, locale: 'es', onTokenRefused() {} };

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

/** A proxy answers for a server that it cannot reach, and never in the server's own JSON. */
export function isFromGateway(status: number, isJson: boolean): boolean {
  return status > 500 && !isJson;
}

function unreachable(cause?: unknown): never {
  throw new UnreachableError(cause);
}

/** For streams and files. The server's reply comes back whatever its status. */
export async function authorizedFetch(path: string, request: RawRequest = {}): Promise<Response> {
  const { token } = requestContext;
  const headers = { ...requestHeaders(), ...request.headers };
  const response = await fetch(serverUrl(path), { ...request, headers }).catch(unreachable);
  const isJson = /json/.test(response.headers.get('content-type') ?? '');
  if (isFromGateway(response.status, isJson)) unreachable();
  // A late refusal of an earlier session's token must not end this one.
  if (response.status === 401 && token && token === requestContext.token)
    requestContext.onTokenRefused();
  return response;
}

export function clientWithHeaders(headers: Record<string, string>): ApiClient {
  return createApiClient(async (path, request) => {
    const response = await authorizedFetch(path, {
      ...request,
      headers: { ...request.headers, ...headers },
      signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
    });
    const { ok, status } = response;
    // A reply that is cut short is no answer either.
    return {
      ok,
      status,
      headers: response.headers,
      json: () => response.json().catch(unreachable),
    };
  });
}

/** For reads, and for calls that need no session. Other writes go through a writer. */
export const api = clientWithHeaders({});
