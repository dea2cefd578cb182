import { makeIdentity } from '@dev/authorities/identity';
import { PROVIDER_ACCOUNT } from '@dev/authorities/provider-routes';
import { STAND_IN_SERVICES } from '@dev/stand-ins';
import { saveAnchor } from '@evidence/trust/trust-store';
import { XOCHILT } from '@test/support/pki';
import { daysAfter, SEAL_PASSWORD, writeSealFile } from '@test/support/seal-files';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startFaultyBucket } from './support/faulty-bucket';
import { siteForTest } from './support/site-for-test';

const saying = (code: number, words: string) => ({ code, stdout: expect.stringContaining(words) });

describe('lacre doctor', () => {
  it('passes a sound set-up, with records over RFC 3161, a recipe or a template', async () => {
    const site = await siteForTest();
    const { origin } = new URL(site.env.LACRE_RECORD_URL);
    const recipe = {
      LACRE_RECORD_PROVIDER: 'cincel',
      LACRE_RECORD_URL: origin,
      LACRE_RECORD_TOKEN: PROVIDER_ACCOUNT.token,
    };
    const template = {
      LACRE_RECORD_URL: `${origin}/api/certificate/nom-hash`,
      LACRE_RECORD_HEADERS: JSON.stringify({ Authorization: `Bearer ${PROVIDER_ACCOUNT.token}` }),
      LACRE_RECORD_TEMPLATE: path.join(site.folder, 'request.json'),
      LACRE_RECORD_REPLY_FIELD: 'file',
    };
    writeFileSync(template.LACRE_RECORD_TEMPLATE, '\uFEFF{"nom_hash":"{{hashHex}}"}\r\n');
    for (const settings of [{}, recipe, template]) {
      expect(await site.lacre(['doctor'], settings)).toMatchObject({
        code: 0,
        stdout: expect.stringMatching(/^(ok .*\n){9}$/),
      });
    }
  });

  it('fails a responder that does not admit this machine', async () => {
    const site = await siteForTest();
    const LACRE_OCSP_URL = `${site.env.LACRE_OCSP_URL}/restricted`;
    expect(await site.lacre(['doctor'], { LACRE_OCSP_URL })).toMatchObject(
      saying(1, 'FAIL  OCSP: The responder answered unauthorized'),
    );
  });

  it('asks the responder about a real certificate', async () => {
    const site = await siteForTest();
    const file = path.join(site.folder, 'e.firma.cer');
    for (const [kind, outcome] of Object.entries({
      good: saying(0, `ok    OCSP: says that “${XOCHILT.name}” is good`),
      revoked: saying(0, 'is revoked'),
      unknown: saying(1, 'FAIL  OCSP: The responder does not know the certificate'),
    })) {
      writeFileSync(file, (await site.issueCredential({ ...XOCHILT, kind })).certificate);
      expect(await site.lacre(['doctor', '--certificate', file])).toMatchObject(outcome);
    }
  });

  it('sends one real message, and fails a relay that will not take it', async () => {
    const site = await siteForTest();
    const mailing = (to: string) => site.lacre(['doctor', '--mail-to', to]);
    expect(await mailing('ana@example.com')).toMatchObject(saying(0, 'took a message'));
    expect(await site.mailTo('ana@example.com')).toHaveLength(1);
    expect(await mailing('ana@no-relay.test')).toMatchObject(saying(1, 'Relay access denied'));
    expect(await mailing('ana@example.invalid')).toMatchObject(saying(1, 'refuses this address'));
    expect((await mailing('ana')).stderr).toContain('must be an e-mail address');
  });

  it('warns of a provider’s certificate and a seal that end within 60 days', async () => {
    const site = await siteForTest();
    const { trustFolder, identities } = site.authorities;
    const pin = (terms = {}) => {
      const { certificate } = makeIdentity('PSC', { issuer: identities.recordRoot, ...terms });
      return saveAnchor(trustFolder, 'records', certificate.der);
    };
    const seal = {
      LACRE_SEAL_P12: path.join(site.folder, 'seal.p12'),
      LACRE_SEAL_PASSWORD: SEAL_PASSWORD,
    };
    const notAfter = daysAfter(new Date(), 59);
    await pin({ notAfter });
    writeSealFile(seal.LACRE_SEAL_P12, makeIdentity('Operator', { notAfter }));
    const { code, stdout } = await site.lacre(['doctor'], seal);
    const lastDay = notAfter.toISOString().slice(0, 10);
    expect(code).toBe(0);
    expect(stdout).toContain(`WARN  conservation records: “PSC” expires on ${lastDay}`);
    expect(stdout).toContain(`WARN  seal: “Operator” expires on ${lastDay}`);

    await pin();
    writeSealFile(seal.LACRE_SEAL_P12, makeIdentity('Operator'));
    expect((await site.lacre(['doctor'], seal)).stdout).toMatch(/^(ok .*\n){10}$/);
  });

  it('names all that is broken, each with what to mend, and shows no password', async () => {
    const site = await siteForTest();
    const bucket = await startFaultyBucket();
    onTestFinished(bucket.close);
    bucket.setFault({ down: true });
    for (const service of STAND_IN_SERVICES) site.setFault(service, { nonsense: true });
    const wrongServer = `lacre:hunter2@${new URL(bucket.env.LACRE_STORAGE_URL).host}`;

    const { code, stdout } = await site.lacre(['doctor'], {
      ...bucket.env,
      LACRE_DATABASE_URL: `postgres://${wrongServer}/lacre`,
      LACRE_SMTP_URL: `smtp://${wrongServer}`,
      LACRE_TRUST_DIR: path.join(site.folder, 'empty'),
      LACRE_TIMEOUT_MS: '500',
    });

    expect(code).toBe(1);
    expect(stdout).toMatch(/^(FAIL .+: .+\n {6}.*(LACRE_|lacre trust add).*\n){9}$/);
    expect(stdout).not.toContain('hunter2');
  });
});
