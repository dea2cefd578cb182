import { ERROR_STATUS, type LacreError } from '@core/errors';
import { folderForTest } from '@test/support/platform';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { compressWeb } from '../../scripts/compress-web';
import { createLog } from '@server/platform/log';
import type { Services } from '@server/platform/services';
import type { Settings } from '@server/platform/settings/settings';
import { createWebServer } from './web-server';

const HASH = 'a'.repeat(32);
const [SCRIPT, VIEWER] = [`/assets/entry-${HASH}.js`, `/assets/viewer.${HASH}.html`];
const BROWSER = { accept: 'text/html,*/*', 'accept-encoding': 'gzip, br' };

async function serverWith(changes: Partial<Settings> = {}) {
  const webFolder = folderForTest();
  mkdirSync(join(webFolder, 'assets'));
  for (const name of ['/index.html', SCRIPT, VIEWER]) writeFileSync(join(webFolder, name), name);
  await compressWeb(webFolder);
  const settings = {
    publicUrl: 'https://firma.example.com',
    trustedProxies: [],
    appLinks: { appleAppId: null, android: null },
    webFolder,
    ...changes,
  };
  return createWebServer({ settings, log: createLog('silent') } as Services, async fastify => {
    fastify.setErrorHandler(({ code }: LacreError, _request, reply) =>
      reply.status(ERROR_STATUS[code]).send(code),
    );
    for (const path of ['/me', '/health']) fastify.get(path, request => request.ip);
  });
}

describe('the web server', () => {
  it.each(['/', '/envelope/1'])('answers %s with the app, under a strict policy', async url => {
    const { rawPayload, headers, statusCode } = await (
      await serverWith()
    ).inject({ url, headers: BROWSER });
    expect([statusCode, String(brotliDecompressSync(rawPayload))]).toEqual([200, '/index.html']);
    expect(headers).toMatchObject({
      'cache-control': 'no-cache',
      'x-frame-options': 'DENY',
      'strict-transport-security': 'max-age=63072000',
      'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
    });
  });

  it('lets hashed files be cached for good, and API replies not at all', async () => {
    const server = await serverWith();
    expect((await server.inject(SCRIPT)).headers['cache-control']).toContain('immutable');
    expect((await server.inject('/me')).headers['cache-control']).toBe('no-store');
  });

  it('does not answer a program or a missing script with the app', async () => {
    expect((await (await serverWith()).inject('/assets/gone.js')).body).toBe('not_found');
  });

  it('answers a malformed URL in the API’s own form', async () => {
    const reply = await (await serverWith()).inject('/envelopes/%zz');
    expect(reply.json()).toMatchObject({ error: { code: 'invalid_request' } });
  });

  it('lets only the app frame the viewer, and sandboxes it', async () => {
    const { headers } = await (await serverWith()).inject({ url: VIEWER, headers: BROWSER });
    expect(headers['content-security-policy']).toBe(
      "sandbox allow-scripts; frame-ancestors 'self'",
    );
  });

  it('behind a proxy, serves only what that proxy received over TLS', async () => {
    const server = await serverWith({ trustedProxies: ['10.0.0.0/8'] });
    async function ask(remoteAddress: string, protocol: string, url = '/me') {
      const headers = { 'x-forwarded-proto': protocol, 'x-forwarded-for': '192.0.2.7' };
      return (await server.inject({ url, remoteAddress, headers })).body;
    }
    expect(await ask('10.0.0.1', 'https')).toBe('192.0.2.7');
    expect(await ask('10.0.0.1', 'http')).toBe('tls_required');
    expect(await ask('192.0.2.9', 'https')).toBe('tls_required');
    expect(await ask('192.0.2.9', 'http', '/health')).toBe('192.0.2.9');
  });

  it('names the phone apps that may open its links', async () => {
    const android = { packageName: 'com.example.firma', fingerprints: ['AB:CD'] };
    const server = await serverWith({
      appLinks: { appleAppId: 'TEAM.com.example.firma', android },
    });
    const read = async (name: string) => (await server.inject(`/.well-known/${name}`)).json();
    const { applinks } = await read('apple-app-site-association');
    expect(applinks.details[0].appIDs).toEqual(['TEAM.com.example.firma']);
    expect((await read('assetlinks.json'))[0].target.sha256_cert_fingerprints).toEqual(['AB:CD']);
  });
});
