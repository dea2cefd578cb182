import { MAX_PDF_BYTES } from '@core/limits';
import { siteForTest } from '@test/operations/support/site-for-test';
import { verifyOnline } from '@test/operations/support/verify-online';
import {
  createDraft,
  download,
  sendEnvelope,
  signatory,
  signRequest,
  upload,
  whenSealed,
} from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { eventually } from '@test/support/platform';
import { addReceiver } from '@test/support/receiver';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { describe, expect, it, onTestFinished } from 'vitest';
import { behindCaddy } from './support/caddy';
import { asRemote, tryTls, VERIFIED, WITH_CA, WITHOUT_CA } from './support/remote';

describe('Caddy in front of the server', () => {
  async function serveBehindCaddy() {
    const site = await siteForTest();
    const url = await behindCaddy(site.url);
    await site.serve({
      LACRE_PUBLIC_URL: asRemote(url),
      LACRE_TRUSTED_PROXIES: '127.0.0.1',
      LACRE_TIMEOUT_MS: '60000',
    });
    return { site, url, signer: await signIn({ ...site, url }) };
  }

  async function* signWithProgress(signer) {
    const envelope = await sendEnvelope(signer, { participants: [signatory(signer)] });
    const response = await signer.send(`/envelopes/${envelope.id}/sign`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', accept: 'application/x-ndjson' },
      body: JSON.stringify(await signRequest(signer, envelope)),
    });
    const input = Readable.fromWeb(response.body);
    onTestFinished(() => void input.destroy());
    for await (const line of createInterface({ input })) yield JSON.parse(line);
  }

  it('carries a signature to a document that verifies', async () => {
    const { url, signer } = await serveBehindCaddy();
    const lines = await Readable.from(signWithProgress(signer)).toArray();
    expect(lines.map(({ stage }) => stage)).toEqual(['timestamping', 'conserving', 'done']);
    const { documents } = await whenSealed(signer, lines[2].envelope);
    const report = await verifyOnline({ url }, await download(signer, documents[0].id, 'signed'));
    expect(report.verdict).toBe('valid');
  });

  it('passes each stage on while the provider has yet to answer', async () => {
    const { site, signer } = await serveBehindCaddy();
    site.setFault('conservation', { delayMs: 50_000 });
    const lines = signWithProgress(signer);
    expect((await lines.next()).value).toEqual({ stage: 'timestamping' });
    expect((await lines.next()).value).toEqual({ stage: 'conserving' });
    expect(site.authorities.counts().conservation).toBe(0);
  });

  it('holds a long poll open until there is news', async () => {
    const { site, url, signer } = await serveBehindCaddy();
    const { cursor } = await signer.api('listEvents');
    const poll = signer.api('listEvents', { query: { since: cursor, wait: '25' } });
    const sender = await signIn({ ...site, url }, 'fernando');
    await sendEnvelope(sender, { participants: [signatory(signer)] });
    expect((await poll).items).toMatchObject([{ type: 'sent', yourTurn: true }]);
  });

  it('passes on the refusal of an upload that the server stopped reading', async () => {
    const { signer } = await serveBehindCaddy();
    const { id } = await createDraft(signer, { documents: [] });
    const file = { name: 'Planos.pdf', bytes: Buffer.alloc(2 * MAX_PDF_BYTES, '%PDF-1.7\n') };
    await expect(upload(signer, id, file)).rejects.toThrow('at most 25 MB');
  });
});

describe('a service behind Caddy’s TLS', () => {
  it.each([
    ['OCSP', 'LACRE_OCSP_URL'],
    ['time stamps', 'LACRE_TIMESTAMP_URL'],
    ['conservation records', 'LACRE_RECORD_URL'],
  ])('has its certificate verified: %s', async (subject, variable) => {
    const site = await siteForTest();
    const url = await behindCaddy(site.env[variable]);
    expect(await tryTls(site, subject, variable, url)).toEqual(VERIFIED);
  });

  it.each([
    ['with', WITH_CA, { lastAttemptDelivered: true, lastAttemptStatus: 204 }],
    ['without', WITHOUT_CA, { lastAttemptDelivered: false, lastAttemptFailure: 'certificate' }],
  ])('has its certificate verified: a webhook, %s the CA', async (_, trust, outcome) => {
    const site = await siteForTest();
    await site.serve({ ...trust, LACRE_ALLOW_PRIVATE_WEBHOOKS: 'true' });
    const owner = await signIn(site);
    const webhooks = async () => (await owner.api('listWebhooks')).items;
    onTestFinished((await addReceiver(owner)).close);
    const url = asRemote(await behindCaddy((await webhooks())[0].url));
    const { id } = await owner.api('createWebhook', { body: { url } });

    await sendEnvelope(owner, { participants: [signatory(owner)] });
    await eventually(async () =>
      expect(await webhooks()).toContainEqual(expect.objectContaining({ id, ...outcome })),
    );
  });
});
