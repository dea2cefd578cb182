import type { WebhookFailure } from '@core/schemas/integration';
import { lookup } from 'node:dns';
import http from 'node:http';
import https from 'node:https';
import type { LookupFunction } from 'node:net';
import { TLSSocket } from 'node:tls';
import { isAllowedUrl, PrivateAddressError, publicOnly } from './address-guard';

const TIMEOUT_MS = 15_000;

interface Delivery {
  headers: Record<string, string>;
  body: string;
  allowPrivate: boolean;
}

export interface DeliveryResult {
  /** Null on a 2xx. */
  failure: WebhookFailure | null;
  /** Null where no answer came. */
  status: number | null;
}

function failureOf(error: Error, request: http.ClientRequest): WebhookFailure {
  if (error instanceof PrivateAddressError) return 'private_address';
  if (error.name === 'AbortError') return 'timeout';
  const { socket } = request;
  return socket instanceof TLSSocket && socket.authorizationError ? 'certificate' : 'unreachable';
}

/** It follows no redirect and reads no body. */
export async function postWebhook(
  url: URL,
  { headers, body, allowPrivate }: Delivery,
  resolver: LookupFunction = lookup,
): Promise<DeliveryResult> {
  if (!isAllowedUrl(url, allowPrivate)) return { failure: 'private_address', status: null };
  const request = (url.protocol === 'https:' ? https : http).request(url, {
    method: 'POST',
    headers,
    agent: false,
    lookup: allowPrivate ? resolver : publicOnly(resolver),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  return new Promise(resolve => {
    request.on('response', response => {
      const { statusCode: status = 0 } = response.destroy();
      resolve({ failure: status >= 200 && status < 300 ? null : 'status', status });
    });
    request.on('error', error => resolve({ failure: failureOf(error, request), status: null }));
    request.end(body);
  });
}
