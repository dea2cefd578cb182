import { RECORD_POLICY } from '@dev/authorities/tokens';
import { parseCertificate, toPem } from '@evidence/pki/certificate';
import {
  checkSignedAttributes,
  checkSigningCertificate,
  isSignatureOver,
} from '@evidence/pki/check-cms';
import { digestWith, sha256 } from '@evidence/pki/digest';
import { readCms } from '@evidence/pki/read-cms';
import { writeCms } from '@evidence/pki/write-cms';
import { answering, outcomeOf, testAuthorities } from '@test/support/pki';
import { sign } from 'node:crypto';
import { describe, expect, test } from 'vitest';

const { scratch, sandbox, client, issue, privateKey } = await testAuthorities();
const { openssl, read, write } = scratch;
const CONTENT = Buffer.from('%PDF contrato\r\n');
const signer = parseCertificate((await issue()).certificate);

write('content', CONTENT);
for (const [name, holder] of Object.entries({
  ...sandbox.identities,
  signer: { certificate: signer, privateKey },
})) {
  write(`${name}.pem`, toPem([holder.certificate.der]));
  write(`${name}.key`, holder.privateKey.export({ format: 'pem', type: 'pkcs8' }));
}

async function askSandbox(url: string) {
  const reply = await fetch(url, {
    method: 'POST',
    body: read('request'),
    headers: { connection: 'close' },
  });
  write('reply', Buffer.from(await reply.arrayBuffer()));
}

const servedByOpenssl = (command: string) =>
  answering(request => {
    write('request', request);
    openssl(command);
    return read('reply');
  });

describe('openssl accepts', () => {
  test.each(['good', 'revoked', 'unknown'])('the sandbox’s OCSP answer "%s"', async kind => {
    write('asked.pem', toPem([(await issue({ kind })).certificate]));
    openssl('ocsp -issuer signerIssuer.pem -cert asked.pem -reqout request');
    await askSandbox(sandbox.settings.ocsp.url);
    const output = openssl(
      'ocsp -reqin request -respin reply -resp_text -CAfile signerRoot.pem -verify_other signerIssuer.pem',
    );
    expect(output).toContain('Response verify OK');
    expect(output).toContain(`Cert Status: ${kind}`);
    expect(output).not.toMatch(/warning/i);
  });

  test('the sandbox’s time stamp', async () => {
    openssl('ts -query -data content -sha256 -cert -out request');
    await askSandbox(sandbox.settings.timestamp.url);
    expect(openssl('ts -verify -queryfile request -in reply -CAfile timestampRoot.pem')).toContain(
      'Verification: OK',
    );
  });

  test('the sandbox’s record as CMS and, like a real one, not as a time stamp', async () => {
    write('reply', (await client().conserve(sha256(CONTENT))).response);
    expect(() => openssl('ts -verify -data content -in reply -CAfile recordRoot.pem')).toThrow(
      'purpose',
    );
    openssl('ts -reply -in reply -token_out -out token');
    expect(
      openssl('cms -verify -purpose any -inform der -in token -CAfile recordRoot.pem'),
    ).toContain('successful');
  });

  test('our detached signature, over its content alone', async () => {
    const signature = sign('sha256', CONTENT, privateKey);
    const { token } = await client().timestamp(sha256(signature));
    const chain = [sandbox.identities.signerIssuer.certificate.der];
    write('ours.p7s', writeCms({ signer, signature, chain, timestampToken: token }));
    const verify = 'cms -verify -binary -inform der -in ours.p7s -CAfile signerRoot.pem -content';
    expect(openssl(`${verify} content`)).toContain('successful');
    expect(() => openssl(`${verify} signer.pem`)).toThrow('Verification failure');
  });
});

describe('we accept', () => {
  const serial = signer.serial.toString('hex').toUpperCase();

  test.each([
    ['good', `V\t491231000000Z\t\t${serial}`, 'delegatedResponder', '', /^accepted/],
    [
      'good, named by key',
      `V\t491231000000Z\t\t${serial}`,
      'delegatedResponder',
      '-resp_key_id -nmin 1 -rmd sha1',
      /^accepted/,
    ],
    [
      'good, from the issuer',
      `V\t491231000000Z\t\t${serial}`,
      'signerIssuer',
      '-resp_no_certs',
      /^accepted/,
    ],
    [
      'revoked',
      `R\t491231000000Z\t250101000000Z\t${serial}`,
      'delegatedResponder',
      '',
      /^certificate_revoked/,
    ],
    [
      'revoked, with a reason',
      `R\t491231000000Z\t250101000000Z,keyCompromise\t${serial}`,
      'delegatedResponder',
      '',
      /^certificate_revoked/,
    ],
    ['unknown', 'V\t491231000000Z\t\t01', 'delegatedResponder', '', /does not know/],
  ])('openssl’s OCSP answer: %s', async (_, entry, responder, options, outcome) => {
    write('index', `${entry}\tunknown\t/CN=signer\n`);
    const url = await servedByOpenssl(
      `ocsp -index index -CA signerIssuer.pem -rsigner ${responder}.pem -rkey ${responder}.key -reqin request -respout reply ${options}`,
    );
    expect(await outcomeOf(client({ ocsp: { url } }).checkSigner(signer.der))).toMatch(outcome);
  });

  function opensslStamper(settings = {}) {
    const all = {
      serial: 'serial',
      default_policy: RECORD_POLICY,
      digests: 'sha256',
      signer_digest: 'sha256',
      ...settings,
    };
    write('serial', '01');
    write('tsa.cnf', ['[stamper]', ...Object.entries(all).map(pair => pair.join('='))].join('\n'));
    return servedByOpenssl(
      'ts -reply -config tsa.cnf -section stamper -signer timestamper.pem -inkey timestamper.key -queryfile request -out reply',
    );
  }

  test.each([
    { ess_cert_id_alg: 'sha1' },
    { ess_cert_id_alg: 'sha256', accuracy: 'millisecs:500', clock_precision_digits: 6 },
    { ess_cert_id_alg: 'sha512', signer_digest: 'sha512', ess_cert_id_chain: 'yes' },
    { accuracy: 'secs:1,millisecs:500,microsecs:100', ordering: 'yes', tsa_name: 'yes' },
  ])('openssl’s time stamp with %o', async settings => {
    const timestamp = { url: await opensslStamper(settings), policy: RECORD_POLICY };
    expect(await outcomeOf(client({ timestamp }).timestamp(sha256(CONTENT)))).toBe('accepted');
  });

  test('openssl’s refusal, and pass on its reason', async () => {
    const timestamp = { url: await opensslStamper(), policy: '1.2.3' };
    expect(await outcomeOf(client({ timestamp }).timestamp(sha256(CONTENT)))).toMatch(
      /refused.*policy is not supported/,
    );
  });

  function signedByOpenssl(options: string) {
    openssl(
      `cms -sign -binary -in content -signer signer.pem -inkey signer.key -outform der -out theirs ${options}`,
    );
    return readCms(read('theirs'));
  }

  test('openssl’s signature without attributes', () => {
    const { signature, signer: found } = signedByOpenssl('-noattr -md sha256');
    expect(isSignatureOver(sha256(CONTENT), signature, found.publicKey)).toBe(true);
    expect(isSignatureOver(sha256(signature), signature, found.publicKey)).toBe(false);
  });

  test.each(['-md sha256', '-md sha384', '-stream -nodetach', '-keyopt rsa_padding_mode:pss'])(
    'openssl’s CAdES signature with %s',
    options => {
      const cms = signedByOpenssl(`-cades ${options}`);
      checkSigningCertificate(cms);
      checkSignedAttributes(cms, digestWith(cms.scheme.hash, CONTENT));
      expect(() => checkSignedAttributes(cms, digestWith(cms.scheme.hash, Buffer.of(1)))).toThrow(
        'has changed',
      );
    },
  );

  test('no signature over SHA-1', () => {
    expect(() => signedByOpenssl('-md sha1')).toThrow('not supported');
  });
});
