import type { Method } from '@core/api/call';
import { createApiClient } from '@core/api/client';
import type { Locale } from '@core/locale';
import { serverAddress } from '@/device/server-address';
import { secureOrigin } from './server-origin';
import { UnreachableError } from './unreachable-error';

const CALL_TIMEOUT_MS = 60_000;

interface RequestContext {
  token: string | null;
  locale: Locale;
  onTokenRefused: () => void;
}

const requestContext: RequestContext = { token: null, locale: 'es', onTokenRefused() {} };

export function updateRequestContext(changes: Partial<RequestContext>): void {
  Object.assign(requestContext, changes);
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

/** For streams and files. The reply comes back whatever its status. */
export async function authorizedFetch(path: string, request: RawRequest = {}): Promise<Response> {
  const { token } = requestContext;
  const headers = { ...requestHeaders(), ...request.headers };
  const response = await fetch(serverUrl(path), { ...request, headers }).catch((cause: unknown) => {
    throw new UnreachableError(cause);
  });
  // A late refusal of an earlier session's token must not end this one.
  if (response.status === 401 && token && token === requestContext.token)
    requestContext.onTokenRefused();
  return response;
}

export const api = createApiClient((path, request) =>
  authorizedFetch(path, { ...request, signal: AbortSignal.timeout(CALL_TIMEOUT_MS) }),
);
