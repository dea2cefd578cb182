import { clientOf } from '@test/support/client';
import { INBOX_FILTERS } from '@core/schemas/envelope';
import { toPem } from '@evidence/pki/pem';
import { sendEnvelope, sign, signatory, whenSealed } from '@test/support/envelopes';
import { placeAt, signIn } from '@test/support/people';
import { folderForTest } from '@test/support/platform';
import { startTestSandbox } from '@test/support/sandbox';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { networkInterfaces } from 'node:os';
import { describe, expect, it, onTestFinished } from 'vitest';

const isOnANetwork = Object.values(networkInterfaces())
  .flat()
  .some(entry => entry.family === 'IPv4' && !entry.internal);

async function start(options) {
  const sandbox = await startTestSandbox(options);
  onTestFinished(sandbox.close);
  return sandbox;
}

async function statusOf(request) {
  const [response] = await once(request, 'response');
  return response.resume().statusCode;
}

describe('the sandbox', () => {
  it('gives programs mail, credentials and faults through its console', async () => {
    const { url, consoleUrl } = await start();
    const setFault = fault =>
      fetch(`${consoleUrl}/faults`, {
        method: 'PUT',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(fault),
      });
    const person = await signIn(placeAt(url, consoleUrl), 'fernando');
    const envelope = await sendEnvelope(person, { participants: [signatory(person)] });

    expect((await setFault({ service: 'timestamp', down: true })).status).toBe(204);
    await expect(sign(person, envelope)).rejects.toMatchObject({ code: 'timestamp_unavailable' });
    await setFault({ service: 'timestamp', down: false });
    expect((await sign(person, envelope)).status).toBe('completed');
    expect((await setFault({ service: 'weather' })).status).toBe(400);
    expect(
      await statusOf(http.get(`${consoleUrl}/mail`, { headers: { host: 'example.com' } })),
    ).toBe(403);
  });

  it('fills an Inbox with envelopes in every state, once however often it is asked', async () => {
    const sandbox = await start();
    const fill = () => fetch(`${sandbox.consoleUrl}/samples`, { method: 'POST' });
    for (const reply of await Promise.all([fill(), fill()])) {
      expect(reply.status, await reply.text()).toBe(204);
    }

    const { api } = await signIn(sandbox, 'xochilt', { email: 'xochilt@example.com' });
    const counts = {};
    for (const filter of INBOX_FILTERS) {
      counts[filter] = (await api('listEnvelopes', { query: { filter } })).items.length;
    }
    expect(counts).toEqual({ to_act: 2, waiting: 3, completed: 1, drafts: 1, voided: 2 });
  });

  it('keeps its envelopes, mail and authorities across a restart', async () => {
    const dataDir = folderForTest();
    const first = await startTestSandbox({ dataDir });
    const before = await signIn(first);
    const credential = await before.credential();
    const envelope = await sendEnvelope(before, { participants: [signatory(before)] });
    const [oldestMail] = (await first.mailTo(before.email)).toReversed();
    await first.close();

    const second = await start({ dataDir });
    const after = { ...before, ...clientOf(second, before.token) };
    await sign(after, envelope, credential);
    expect((await whenSealed(after, envelope)).status).toBe('completed');
    expect(await second.mailTo(before.email)).toContainEqual(oldestMail);
  });

  it.skipIf(!isOnANetwork)('serves a phone over HTTPS, with its console on loopback', async () => {
    const { url, consoleUrl, authorities } = await start({ lan: true });
    const { protocol, port } = new URL(url);
    const ca = toPem([authorities.identities.tlsRoot.certificate.der]);
    expect([protocol, new URL(consoleUrl).hostname]).toEqual(['https:', '127.0.0.1']);
    expect(await statusOf(https.get(`https://127.0.0.1:${port}/health`, { ca }))).toBe(200);
  });
});
