import { lookup } from 'node:dns';
import http from 'node:http';
import https from 'node:https';
import type { LookupFunction } from 'node:net';
import { isAllowedUrl, publicOnly } from './address-guard';

const TIMEOUT_MS = 15_000;

interface Delivery {
  headers: Record<string, string>;
  body: string;
  allowPrivate: boolean;
}

/** Resolves on a 2xx. It follows no redirect and reads no body. */
export function postWebhook(
  url: URL,
  { headers, body, allowPrivate }: Delivery,
  resolver: LookupFunction = lookup,
): Promise<void> {
  return new Promise((resolve, reject) => {
    if (!isAllowedUrl(url, allowPrivate)) throw new Error('The address is not allowed');
    const options = {
      method: 'POST',
      headers,
      agent: false,
      lookup: allowPrivate ? resolver : publicOnly(resolver),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    };
    (url.protocol === 'https:' ? https : http)
      .request(url, options, response => {
        const { statusCode = 0 } = response.destroy();
        if (statusCode >= 200 && statusCode < 300) resolve();
        else reject(new Error(`The webhook answered ${statusCode}`));
      })
      .on('error', reject)
      .end(body);
  });
}
