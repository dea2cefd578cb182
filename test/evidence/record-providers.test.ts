import { PROVIDER_ACCOUNT } from '@dev/authorities/provider-routes';
import { RECORD_POLICY } from '@dev/authorities/tokens';
import { createAuthorities } from '@evidence/authorities/authorities';
import { sealDocument } from '@evidence/package/seal-document';
import { verifyFile } from '@evidence/verify/verify-file';
import { Environment } from '@server/platform/settings/environment';
import { readAuthorities } from '@server/platform/settings/read-authorities';
import { followInstructions } from '@test/support/instructions';
import { unpackIn } from '@test/support/pdf-tools';
import { outcomeOf } from '@test/support/pki';
import { startSealing } from '@test/support/sealed-package';
import { randomBytes } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';

const sealing = await startSealing();
afterAll(sealing.close);
const { ocsp, timestamp, conservation } = sealing.sandbox.settings;

const ACCOUNT = {
  LACRE_OCSP_URL: ocsp.url,
  LACRE_TIMESTAMP_URL: timestamp.url,
  LACRE_RECORD_URL: new URL(conservation.url).origin,
  LACRE_RECORD_POLICY: RECORD_POLICY,
  LACRE_RECORD_USER: PROVIDER_ACCOUNT.user,
  LACRE_RECORD_PASSWORD: PROVIDER_ACCOUNT.password,
  LACRE_RECORD_ENTITY: PROVIDER_ACCOUNT.entity,
  LACRE_RECORD_TOKEN: PROVIDER_ACCOUNT.token,
};

const settingsFor = (name: string, changes = {}) =>
  Environment.read({ ...ACCOUNT, LACRE_RECORD_PROVIDER: name, ...changes }, env =>
    readAuthorities(env, 30_000),
  );
const clientOf = (name: string, changes = {}) =>
  createAuthorities(settingsFor(name, changes), sealing.trust, () => new Date());

test.each(['sovos', 'codex', 'cincel'])(
  'a record from %s makes evidence that Lacre and openssl verify',
  async name => {
    const tools = { ...sealing.tools, authorities: clientOf(name) };
    const { evidenceZip } = await sealDocument(await sealing.prepare(), tools);
    expect((await verifyFile(evidenceZip, sealing.trust)).report.verdict).toBe('valid');
    const folder = await unpackIn(sealing.dataDir, evidenceZip);
    expect(followInstructions(folder, sealing.trustFolder).verified).toBe(true);
  },
);

test.each([
  ['sovos', 'Estado: 2; Descripcion: Cuenta de usuario o contraseña inválida'],
  ['codex', 'message: Token inválido'],
  ['cincel', 'HTTP 401: “message: Token inválido”'],
])('a refusal by %s is given in its own words', async (name, words) => {
  const wrong = { LACRE_RECORD_PASSWORD: 'otra-clave', LACRE_RECORD_TOKEN: 'otra-clave' };
  expect(await outcomeOf(clientOf(name, wrong).conserve(randomBytes(32)))).toContain(words);
});

test.each([
  ['https://psc.example.com', ''],
  ['https://psc.example.com/v3/', ''],
  ['https://psc.example.com/v3/timestamps/{hash}.asn1?x', ''],
  ['https://psc.example.com/pilot/', '/pilot'],
  ['https://psc.example.com/pilot/v3', '/pilot'],
])('an account is read as people paste it: %s', (LACRE_RECORD_URL, prefix) => {
  const pasted = { LACRE_RECORD_URL, LACRE_RECORD_TOKEN: 'Bearer abc\n' };
  expect(settingsFor(' Cincel', pasted).conservation).toMatchObject({
    url: `https://psc.example.com${prefix}/v3/timestamps/{{hashHex}}.asn1`,
    headers: { authorization: 'Bearer abc' },
  });
});

test('the settings name what a recipe lacks', () => {
  const none = { LACRE_RECORD_POLICY: '', LACRE_RECORD_TOKEN: '' };
  expect(settingsFor('sovos', none).conservation.policy).toBe('2.16.484.101.10.316.2.1.1.2.1');
  expect(() => settingsFor('codex', none)).toThrow(/POLICY is required.*TOKEN is required/s);
  expect(() => settingsFor('otro')).toThrow('must be one of sovos, codex, cincel');
});
