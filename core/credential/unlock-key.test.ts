import fc from 'fast-check';
import forge from 'node-forge';
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { testAuthorities, XOCHILT } from '@test/support/pki';
import { readCertificate } from './certificate';
import { MAX_KEY_ROUNDS } from './limits';
import { unlockKey } from './unlock-key';

const { issue, privateKey, scratch } = await testAuthorities();
const files = await issue();
const certificate = readCertificate(files.certificate);
const { password } = XOCHILT;
scratch.write('plain.pem', privateKey.export({ format: 'pem', type: 'pkcs8' }));

function converted(command) {
  scratch.openssl(`${command} -in plain.pem -passout pass:${password} -out converted`);
  return scratch.read('converted');
}

function exported(key, passphrase, type = 'pkcs8') {
  return Buffer.from(key.export({ type, format: 'pem', cipher: 'aes-128-cbc', passphrase }));
}

function expectToSign(keyFile, typed) {
  const digest = createHash('sha256').update('contract').digest();
  expect(Buffer.from(unlockKey(keyFile, typed, certificate).sign(digest, randomBytes))).toEqual(
    sign('sha256', Buffer.from('contract'), privateKey),
  );
}

describe('unlockKey', () => {
  it('opens a key as SAT writes it', () => expectToSign(files.key, password));

  it.each([
    'pkcs8 -topk8 -v2 des3 -v2prf hmacWithSHA1',
    'pkcs8 -topk8 -v2 des3 -v2prf hmacWithSHA256 -outform DER',
    'pkcs8 -topk8 -v2 aes128 -v2prf hmacWithSHA1 -iter 1024',
    'pkcs8 -topk8 -v2 aes192',
    'pkcs8 -topk8 -v2 aes256 -outform DER',
    'rsa -traditional -des3',
    'rsa -traditional -aes256',
  ])('opens one converted by openssl %s', command => expectToSign(converted(command), password));

  it.each([
    'pkcs8 -topk8 -scrypt',
    'pkcs8 -topk8 -v1 PBE-SHA1-3DES',
    'pkcs8 -topk8 -v2 camellia128',
    `pkcs8 -topk8 -v2 aes256 -iter ${MAX_KEY_ROUNDS + 1}`,
  ])('asks for the original of one converted by openssl %s', command => {
    expect(() => unlockKey(converted(command), password, certificate)).toThrow(/cannot open/);
  });

  it('opens the key of a .pfx as release 2.0.0 stored it', () => {
    const { asn1, pki } = forge;
    const plain = asn1.fromDer(
      privateKey.export({ format: 'der', type: 'pkcs8' }).toString('latin1'),
    );
    const options = { algorithm: 'aes256', prfAlgorithm: 'sha256', count: 2048 } as const;
    const stored = asn1.toDer(pki.encryptPrivateKeyInfo(plain, 'contraseña', options));
    expectToSign(Buffer.from(stored.getBytes(), 'latin1'), 'contraseña');
  });

  it('takes an ñ as SAT or OpenSSL stored it, however the keyboard sends it', async () => {
    const latin1 = (await issue({ password: 'contraseña' })).key;
    for (const keyFile of [latin1, exported(privateKey, 'contraseña')]) {
      expectToSign(keyFile, 'contraseña');
      expectToSign(keyFile, 'contraseña'.normalize('NFD'));
    }
  });

  it('forgives spaces pasted around a password', () => expectToSign(files.key, ` ${password}\n`));

  it('opens with any password, and with no other', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), typed => {
        const keyFile = exported(privateKey, typed, 'pkcs1');
        expectToSign(keyFile, typed);
        expect(() => unlockKey(keyFile, `${typed}x`, certificate)).toThrow(
          /^Incorrect key password$/,
        );
      }),
      { numRuns: 30 },
    );
  });

  it.each(['', '12345678A', '\ud800'])('calls %j an incorrect password', typed => {
    expect(() => unlockKey(files.key, typed, certificate)).toThrow(/^Incorrect key password$/);
  });

  it.each([
    ['rsa', { modulusLength: 1024 }],
    ['ec', { namedCurve: 'P-256' }],
  ])('says that another %s key is not the certificate’s', (type, options) => {
    const other = exported(generateKeyPairSync(type, options).privateKey, password);
    expect(() => unlockKey(other, password, certificate)).toThrow(/does not belong/);
  });

  it('does not blame the password for a damaged key', () => {
    const damaged = Buffer.from(files.key);
    damaged[damaged.length - 200] ^= 1;
    expect(() => unlockKey(damaged, password, certificate)).toThrow(/key file is damaged/);
  });
});
