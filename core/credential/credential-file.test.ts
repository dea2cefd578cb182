import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { testAuthorities } from '@test/support/pki';
import { MAX_CREDENTIAL_FILE_BYTES } from '../limits';
import { readCertificate } from './certificate';
import { CredentialError } from './credential-error';
import { extractEncryptedKey } from './encrypted-key';

const { issue, privateKey, scratch } = await testAuthorities();
const { certificate, key } = await issue();
const plainPem = privateKey.export({ format: 'pem', type: 'pkcs8' });
scratch.write('plain.pem', plainPem);

function madeBy(command, name = 'made') {
  scratch.openssl(`${command} -out ${name}`);
  return scratch.read(name);
}

function problemOf(read, file) {
  try {
    read(Buffer.from(file));
    return null;
  } catch (error) {
    return error.problem;
  }
}

const website = madeBy('req -x509 -key plain.pem -subj /CN=example.com', 'website.pem');

describe('a file picked by mistake', () => {
  it.each([
    ['the key', key, 'key_for_certificate', null],
    ['the certificate', certificate, null, 'certificate_for_key'],
    ['a key with no password', plainPem, 'key_for_certificate', 'key_unencrypted'],
    [
      'a traditional key with no password',
      privateKey.export({ format: 'der', type: 'pkcs1' }),
      'key_for_certificate',
      'key_unencrypted',
    ],
    [
      'a .req',
      madeBy('req -new -key plain.pem -subj /CN=Signer -outform DER'),
      'certificate_request',
      'certificate_request',
    ],
    [
      'a .pfx',
      madeBy('pkcs12 -export -inkey plain.pem -in website.pem -passout pass:a'),
      'pkcs12_bundle',
      'pkcs12_bundle',
    ],
    ['a website’s certificate', website, 'not_taxpayer_certificate', 'certificate_for_key'],
    ['a public key', madeBy('pkey -in plain.pem -pubout'), 'not_certificate', 'not_key'],
    ['a PDF', '%PDF-1.7\n', 'not_certificate', 'not_key'],
    ['an empty file', '', 'not_certificate', 'not_key'],
    [
      'a file past the limit',
      Buffer.concat([certificate], MAX_CREDENTIAL_FILE_BYTES + 1),
      'not_certificate',
      'not_key',
    ],
  ])('is named for what it is: %s', (_, file, asCertificate, asKey) => {
    expect(problemOf(readCertificate, file)).toBe(asCertificate);
    expect(problemOf(extractEncryptedKey, file)).toBe(asKey);
  });

  it('gets a message whatever it holds', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 300 }), fc.boolean(), (noise, likeDer) => {
        const file = Uint8Array.of(...(likeDer ? [0x30, 0x81, noise.length] : []), ...noise);
        expect(() => readCertificate(file)).toThrow(CredentialError);
        expect(() => extractEncryptedKey(file)).toThrow(CredentialError);
      }),
    );
  });
});

it('keeps only the encrypted key of a PEM that holds more', () => {
  const label = 'ENCRYPTED PRIVATE KEY';
  const both = `${plainPem}-----BEGIN ${label}-----\n${key.toString('base64')}\n-----END ${label}-----`;
  expect(Buffer.from(extractEncryptedKey(Buffer.from(both)))).toEqual(key);
});
