import fc from 'fast-check';
import { X509Certificate } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { testAuthorities } from '@test/support/pki';
import { MAX_CREDENTIAL_FILE_BYTES } from '../limits';
import { blocksIn } from './credential-file';
import { MAX_CREDENTIAL_FILES } from './limits';
import { decryptPrivateKey } from './private-key';
import { sortFiles } from './sort-files';

const { issue, privateKey, scratch } = await testAuthorities();
const { certificate, key } = await issue();
const seal = await issue({ kind: 'csd' });
const plainPem = privateKey.export({ format: 'pem', type: 'pkcs8' });
scratch.write('plain.pem', plainPem);

function madeBy(command) {
  scratch.openssl(`${command} -out made`);
  return scratch.read('made');
}

const sort = files =>
  sortFiles(Object.entries(files).map(([name, bytes]) => ({ name, bytes: Buffer.from(bytes) })));

describe('a file picked by mistake', () => {
  it.each([
    ['plain.pem', plainPem, 'key_unencrypted'],
    ['plain.key', privateKey.export({ format: 'der', type: 'pkcs1' }), 'key_unencrypted'],
    ['scrypt.key', madeBy('pkcs8 -topk8 -scrypt -in plain.pem -passout pass:a'), 'key_unsupported'],
    ['request', madeBy('req -new -key plain.pem -subj /CN=A -outform DER'), 'certificate_request'],
    ['Renovacion.ren', 'signed request', 'certificate_request'],
    ['site.cer', madeBy('req -x509 -key plain.pem -subj /CN=a.mx'), 'not_taxpayer_certificate'],
    ['seal.cer', seal.certificate, 'invoice_seal'],
    ['public.pem', madeBy('pkey -in plain.pem -pubout'), 'not_credential'],
    ['acuse.pdf', '%PDF-1.7\n', 'not_credential'],
    ['empty.cer', '', 'not_certificate'],
    ['cut.KEY', key.subarray(0, 900), 'not_key'],
    ['huge.cer', Buffer.concat([certificate], MAX_CREDENTIAL_FILE_BYTES + 1), 'not_certificate'],
  ])('is named for what it is, and spoils no whole e.firma: %s', (name, bytes, problem) => {
    expect(sort({ [name]: bytes })).toEqual({ certificates: [], keys: [], bundles: [], problem });
    expect(sort({ [name]: bytes, certificate, key })).toEqual(sort({ certificate, key }));
  });

  it('gets a message whatever it holds', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 300 }), fc.boolean(), (noise, likeDer) => {
        const file = Uint8Array.of(...(likeDer ? [0x30, 0x81, noise.length] : []), ...noise);
        expect(sort({ file }).problem).toBe('not_credential');
      }),
    );
  });
});

it('goes by contents, not by names', () => {
  expect(sort({ 'a.key': certificate, 'a.cer': key })).toMatchObject({
    certificates: [{ name: 'a.key', facts: { taxId: 'CACX7605101P8' } }],
    keys: [{ name: 'a.cer' }],
    problem: null,
  });
});

it('keeps a certificate whose key is damaged, and no key that came with an invoice seal', () => {
  expect(sort({ certificate, 'a.key': '' })).toMatchObject({
    certificates: [{ name: 'certificate' }],
    problem: 'not_key',
  });
  expect(sort(seal)).toMatchObject({ keys: [], problem: 'invoice_seal' });
});

it.each(['pkcs8', 'pkcs1'])('keeps only the encrypted %s key of a PEM that holds more', type => {
  const locked = privateKey.export({ type, format: 'pem', cipher: 'aes-128-cbc', passphrase: 'a' });
  const { certificates, keys } = sort({
    all: new X509Certificate(certificate) + plainPem + locked,
  });
  expect(certificates).toHaveLength(1);
  expect(keys.flatMap(({ bytes }) => blocksIn(bytes))).toMatchObject([{ content: 'key' }]);
  expect(decryptPrivateKey(keys[0].bytes, 'a')).toEqual(decryptPrivateKey(key, '12345678a'));
});

it('refuses more files than the limit', () => {
  const files = Array(MAX_CREDENTIAL_FILES + 1).fill({ name: 'a.key', bytes: key });
  expect(() => sortFiles(files)).toThrow('more than 100 files');
});
