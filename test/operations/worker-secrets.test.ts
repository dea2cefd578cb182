import { download, sendEnvelope, sign, signatory, whenSealed } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { startTestSandbox } from '@test/support/sandbox';
import { serialize } from 'node:v8';
import { expect, it, onTestFinished, vi } from 'vitest';
import { formOf } from '@test/support/client';

const given = vi.hoisted(() => []);

vi.mock('node:child_process', async importOriginal => {
  const original = await importOriginal();
  function fork(entry, options) {
    const child = original.fork(entry, options);
    const send = child.send.bind(child);
    given.push({ entry, env: process.env, ...options });
    child.send = message => given.push(message) && send(message);
    return child;
  }
  return { ...original, fork };
});

it('gives no worker the seal’s key or a credential, in a message or its environment', async () => {
  const env = {
    LACRE_OCSP_HEADERS: '{"X-Api-Key": "s3cret-of-ocsp"}',
    LACRE_TIMESTAMP_HEADERS: '{"X-Api-Key": "s3cret-of-stamps"}',
    LACRE_RECORD_HEADERS: '{"X-Api-Key": "s3cret-of-records"}',
  };
  for (const [name, value] of Object.entries(env)) vi.stubEnv(name, value);
  vi.stubEnv('PROVIDER_KEY', 's3cret-under-another-name');
  onTestFinished(() => void vi.unstubAllEnvs());
  const sandbox = await startTestSandbox({ env });
  onTestFinished(sandbox.close);

  const signer = await signIn(sandbox);
  const envelope = await sendEnvelope(signer, { participants: [signatory(signer)] });
  await whenSealed(signer, await sign(signer, envelope));
  const body = formOf({}, await download(signer, envelope.documents[0].id, 'evidence'));
  const report = await (await signer.send('/verifications', { method: 'POST', body })).json();
  expect(report.verdict).toBe('valid');

  const { database } = sandbox.server.services;
  const seal = await database.selectFrom('seals').selectAll().executeTakeFirstOrThrow();
  const everything = serialize(given);
  expect({
    certificate: everything.includes(seal.certificate),
    key: everything.includes(seal.privateKey),
    credential: everything.includes('s3cret'),
  }).toEqual({ certificate: true, key: false, credential: false });
});
