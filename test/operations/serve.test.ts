import { signInCodeIn } from '@dev/sign-in-code';
import {
  download,
  sendEnvelope,
  sign,
  signatory,
  signRequest,
  whenSealed,
} from '@test/support/envelopes';
import { holdAnswers } from '@test/support/hold-answers';
import { signIn, type Person } from '@test/support/people';
import { eventually } from '@test/support/platform';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import https from 'node:https';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { siteForTest } from './support/site-for-test';
import { verifyOnline } from './support/verify-online';

async function signedPdfOf(signer: Person) {
  const envelope = await sendEnvelope(signer, { participants: [signatory(signer)] });
  await whenSealed(signer, await sign(signer, envelope));
  return download(signer, envelope.documents[0]!.id, 'signed');
}

describe('lacre serve', () => {
  it('lists every bad setting and does not start', async () => {
    const site = await siteForTest();
    expect(await site.lacre(['serve'], { LACRE_PORT: 'http', LACRE_SMTP_URL: '' })).toEqual({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(
        /^These.*\n {2}LACRE_PORT must.*\n {2}LACRE_SMTP_URL is required.*\n$/,
      ),
    });
  });

  it('speaks only TLS once it has a certificate', async () => {
    const site = await siteForTest();
    const { cert, key, ca } = await site.authorities.issueTlsCertificate(['127.0.0.1']);
    const pem = path.join(site.folder, 'tls.pem');
    writeFileSync(pem, cert + key);
    await site.serve({ LACRE_TLS_CERT: pem, LACRE_TLS_KEY: pem });
    const secure = https.get(`${site.url.replace('http', 'https')}/health`, { ca });
    expect((await once(secure, 'response'))[0].resume().statusCode).toBe(200);
    await expect(fetch(`${site.url}/health`)).rejects.toThrow('fetch failed');
  });

  it('finishes a signature when told to stop, and has logged no secret', async () => {
    const site = await siteForTest();
    const server = await site.serve({ LACRE_LOG_LEVEL: 'debug' });
    const signer = await signIn(site);
    const contents = {
      title: 'Reservado',
      documents: ['Reservado.pdf'],
      participants: [signatory(signer)],
    };
    const envelope = await sendEnvelope(signer, contents);
    await signer.api('listEnvelopes', { query: { q: 'Reservado' } });
    const idler = await signIn(site, 'fernando');
    const { cursor } = await idler.api('listEvents', { query: {} });
    const waiting = idler.send(`/events?since=${cursor}&wait=25`);
    await eventually(() => expect(server.output.stdout.match(/"\/events"/g)).toHaveLength(2));
    const record = holdAnswers(site, 'conservation');
    const request = await signRequest(signer, envelope);
    const progress = await signer.send(`/envelopes/${envelope.id}/sign`, {
      method: 'POST',
      headers: { accept: 'application/x-ndjson', 'content-type': 'application/json' },
      body: JSON.stringify(request),
    });
    await record.asked;

    const stopped = server.stop('SIGTERM');
    // The stopping server ends this wait, so the signature is still under way by then.
    await waiting;
    record.release();
    const { code, stdout, stderr } = await stopped;

    expect([code, stderr, (await waiting).status]).toEqual([0, '', 200]);
    expect(await progress.text()).toContain('"stage":"done"');
    const routes = stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line).req?.route);
    expect(routes).toContain('/envelopes/:id/sign');
    const signInCode = (await site.mailTo(signer.email)).map(signInCodeIn).find(Boolean)!;
    for (const secret of [
      signInCode,
      signer.token,
      signer.email,
      request.statementSignature,
      'Reservado',
    ]) {
      expect(stdout).not.toContain(secret);
    }
  });

  it('still verifies earlier files once the seal’s key is replaced', async () => {
    const site = await siteForTest();
    const first = await site.serve();
    const signer = await signIn(site);
    const earlier = await signedPdfOf(signer);
    await first.stop('SIGTERM');

    for (const step of [
      'req -x509 -newkey rsa:2048 -nodes -subj /CN=Operator -keyout seal.key -out seal.pem',
      'pkcs12 -export -inkey seal.key -in seal.pem -passout pass:sello -out seal.p12',
    ]) {
      execFileSync('openssl', step.split(' '), { cwd: site.folder, stdio: 'ignore' });
    }
    const LACRE_SEAL_P12 = path.join(site.folder, 'seal.p12');
    await expect(site.serve({ LACRE_SEAL_P12 })).rejects.toThrow('does not open');
    await site.serve({ LACRE_SEAL_P12, LACRE_SEAL_PASSWORD: 'sello' });

    const [before, after] = [
      await verifyOnline(site, earlier),
      await verifyOnline(site, await signedPdfOf(signer)),
    ];
    expect([before.verdict, after.verdict]).toEqual(['valid', 'valid']);
    expect(JSON.stringify(after.seal)).toContain('Operator');
    const published = await (await signer.send('/seals.pem')).text();
    expect(published.match(/BEGIN CERTIFICATE/g)).toHaveLength(2);
    expect(published).toContain(readFileSync(path.join(site.folder, 'seal.pem'), 'utf8'));
  });
});
