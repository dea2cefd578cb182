import { createHash, createPrivateKey, randomBytes, sign } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { hasSamples, readSample, sampleManifest } from '@test/support/samples';
import { readCertificate } from './certificate';
import { decryptPrivateKey } from './private-key';
import { createSigningKey } from './signing-key';
import { unlockKey } from './unlock-key';

const entries = sampleManifest('pki');
const credentials = entries.filter(({ file }) => file.startsWith('test-credentials/'));
const read = file => readSample('pki', file);
const sha256 = bytes => createHash('sha256').update(bytes).digest();

describe.skipIf(!hasSamples)('SAT’s test credentials', () => {
  it.each(credentials.filter(({ type }) => type === 'certificate'))('reads $file', entry => {
    const certificate = readCertificate(read(entry.file));
    expect(certificate).toMatchObject({
      holderName: entry.holderName,
      taxId: entry.rfc,
      representativeTaxId: entry.representativeRfc,
      serial: entry.serial,
      notBefore: new Date(entry.notBefore),
      notAfter: new Date(entry.notAfter),
      isEfirma: entry.kind === 'FIEL',
    });
    expect(certificate.publicKey.modulus.toString(2)).toHaveLength(entry.keyBits);
    expect(sha256(certificate.der).toString('hex')).toBe(entry.sha256);
  });

  it.each(credentials.filter(({ type }) => type === 'privateKey'))('signs with $file', entry => {
    const file = read(entry.file);
    const key = entry.matchesCertificate
      ? unlockKey(file, entry.password, readCertificate(read(entry.matchesCertificate)))
      : createSigningKey(decryptPrivateKey(file, entry.password));
    const passphrase = Buffer.from(entry.passwordBytesHex, 'hex');
    const reference = createPrivateKey({ key: file, format: 'der', type: 'pkcs8', passphrase });

    expect(Buffer.from(key.sign(sha256(file), randomBytes))).toEqual(
      sign('sha256', file, reference),
    );
    expect(() => decryptPrivateKey(file, `${entry.password}x`)).toThrow('Incorrect key password');
  });

  it('tells an old key from the renewed certificate’s', () => {
    const renewed = readCertificate(read('test-credentials/fiel-person-CACX-2023.cer'));
    const oldKey = read('test-credentials/expired-fiel-person-CACX-2019.key');
    expect(() => unlockKey(oldKey, '12345678a', renewed)).toThrow(/does not belong/);
  });

  it.each(entries.filter(({ file }) => file.startsWith('ca-')))(
    'does not take the authority $file for a taxpayer',
    ({ file }) => {
      expect(() => readCertificate(read(file))).toThrow(/to a taxpayer/);
    },
  );
});
