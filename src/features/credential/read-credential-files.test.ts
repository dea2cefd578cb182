import fc from 'fast-check';
import { createPrivateKey, randomBytes } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { readCertificate } from '@core/credential/certificate';
import { CredentialError } from '@core/credential/credential-error';
import { MAX_CREDENTIAL_ZIP_BYTES, MAX_KEY_ROUNDS } from '@core/credential/limits';
import { pbes2Cipher } from '@core/credential/pbes2';
import { openBundle } from '@core/credential/pkcs12';
import { unlockAnyKey } from '@core/credential/unlock-key';
import { newRsaKey } from '@dev/authorities/identity';
import { pfxOf, zipOf } from '@test/support/credential-files';
import { testAuthorities, XOCHILT } from '@test/support/pki';
import { hasSamples, readSample } from '@test/support/samples';
import { openBundles, readCredentialFiles } from './read-credential-files';

vi.mock('@/device/crypto', () => ({ randomBytes: length => randomBytes(length) }));

const { issue } = await testAuthorities();
const { password } = XOCHILT;
const efirma = { ...(await issue()), password };
const sealRequest = { kind: 'csd', password: 'sello', privateKey: await newRsaKey() };
const seal = { ...(await issue(sealRequest)), password: 'sello' };

async function foundIn(...files) {
  const { found, error } = await readCredentialFiles(files);
  if (error) throw error;
  return found;
}

/** Returns the key file that a device would store. */
async function unlock({ certificates, keys }, typed, { certificate } = efirma) {
  expect(certificates.map(({ bytes }) => Buffer.from(bytes))).toEqual([certificate]);
  const keyFiles = keys.map(({ bytes }) => bytes);
  const { keyFile } = await unlockAnyKey(keyFiles, typed, readCertificate(certificate), vi.fn());
  return Buffer.from(keyFile);
}

const openPfx = async (pfx, typed) => openBundles((await foundIn(pfx)).bundles, typed);

describe('a ZIP', () => {
  const folder = 'SAT/FIEL_CACX7605101P8_20230509114423';
  const asPeopleMakeIt = {
    'SAT/CSD_Matriz/CSD_Matriz.cer': seal.certificate,
    'SAT/CSD_Matriz/CSD_Matriz.key': seal.key,
    'SAT/CSD_Matriz/CSD_Matriz.sdg': 'request',
    [`${folder}/cacx7605101p8.CER`]: efirma.certificate,
    [`${folder}/Claveprivada_FIEL_CACX7605101P8.key`]: efirma.key,
    [`${folder}/Requerimiento_FIEL.req`]: 'request',
    [`${folder}/Renovación_FIEL.ren`]: 'request',
    [`${folder}/acuse.pdf`]: randomBytes(200_000),
    [`__MACOSX/${folder}/._Claveprivada_FIEL_CACX7605101P8.key`]: '\x00\x05\x16\x07',
    '.DS_Store': '',
  };

  it('gives the e.firma, and its key rather than the invoice seal’s', async () => {
    const found = await foundIn(await zipOf(asPeopleMakeIt));
    expect(await unlock(found, password)).toEqual(efirma.key);
    await expect(unlock(found, seal.password)).rejects.toThrow('Incorrect key password');
  });

  it('may hold the key alone, with the certificate beside it', async () => {
    const zip = await zipOf({ 'a.key': efirma.key, '__MACOSX/._a.key': 'twin', 'a.req': '' });
    expect(await foundIn(zip)).toMatchObject({ certificates: [], keys: [{ name: 'a.key' }] });
    const found = await foundIn(zip, { name: 'a.cer', bytes: efirma.certificate });
    expect(await unlock(found, password)).toEqual(efirma.key);
  });

  it('may hold a .pfx for the e.firma and another for the seal', async () => {
    const zip = await zipOf({
      'sello.pfx': pfxOf(seal, 'b').bytes,
      'fiel.p12': pfxOf(efirma, 'a').bytes,
    });
    await unlock(await openPfx(zip, 'a'), 'a');
    await expect(openPfx(zip, 'b')).rejects.toThrow('Incorrect key password');
  });

  const edited = async edit => {
    const zip = await zipOf({ 'a.key': efirma.key });
    return { ...zip, bytes: edit(zip.bytes) };
  };
  function markEncrypted(bytes) {
    bytes[bytes.indexOf('PK\x01\x02') + 8] |= 1;
    return bytes;
  }

  it.each([
    ['invoice_seal', () => zipOf({ 'a.cer': seal.certificate, 'a.key': seal.key })],
    ['zip_without_credential', () => zipOf({ 'word/document.xml': '' })],
    ['zip_locked', () => edited(markEncrypted)],
    ['zip_unreadable', () => edited(bytes => bytes.subarray(0, 700))],
    ['zip_too_large', () => edited(bytes => Buffer.concat([bytes], MAX_CREDENTIAL_ZIP_BYTES + 1))],
    ['not_key', () => zipOf({ 'swollen.key': Buffer.concat([efirma.key], 5_000_000) })],
    [
      'too_many_files',
      () => zipOf(Object.fromEntries(Array.from({ length: 101 }, (_, n) => [`${n}.key`, '']))),
    ],
  ])('is refused as %s, unless the two files come beside it', async (problem, make) => {
    const zip = await make();
    await expect(foundIn(zip)).rejects.toMatchObject({ problem });
    const loose = [efirma.certificate, efirma.key].map(bytes => ({ name: 'loose', bytes }));
    expect(await unlock(await foundIn(zip, ...loose), password)).toEqual(efirma.key);
  });
});

describe('a .pfx', () => {
  const KINDS = {
    'AES, as OpenSSL 3 makes it': '',
    'RC2 and triple DES, as OpenSSL 1 made it': '-legacy',
    'triple DES alone': '-legacy -descert',
    'old and new ciphers together': '-legacy -keypbe AES-128-CBC',
    'single DES under PBKDF2, which no .key file uses': '-legacy -keypbe DES-CBC',
    'its certificate in the clear, and no MAC': '-certpbe NONE -nomac',
  };

  describe.each(Object.entries(KINDS))('with %s', (_, options) => {
    it.each(['12345678a', 'contraseña', 'año€🔑'])('opens with %s alone', async secret => {
      const pfx = pfxOf(efirma, secret, options);
      const found = await openPfx(pfx, ` ${secret.normalize('NFD')} `);
      await unlock(found, secret);
      await expect(openPfx(pfx, `${secret}x`)).rejects.toThrow('Incorrect key password');
    });
  });

  it.each(['-legacy', ''])('calls every wrong password wrong (%s)', options => {
    // A few decrypt to noise that passes for padded data.
    const { bytes } = pfxOf(efirma, 'right', `-iter 1 ${options}`);
    for (let attempt = 0; attempt < 400; attempt++) {
      const open = () => openBundle(bytes, `wrong ${attempt}`, { pbes2Cipher, randomBytes });
      expect(open).toThrow('Incorrect key password');
    }
  });

  it('gives a key that OpenSSL opens with the password, and not without it', async () => {
    const stored = await unlock(await openPfx(pfxOf(efirma, 'other'), 'other'), 'other');
    const open = (key, passphrase) =>
      createPrivateKey({ key, format: 'der', type: 'pkcs8', passphrase });
    expect(open(stored, 'other').equals(open(efirma.key, password))).toBe(true);
    expect(() => open(stored, '')).toThrow();
  });

  it.each([
    ['key_unencrypted', efirma, '', ''],
    ['key_unencrypted', efirma, 'a', '-keypbe NONE'],
    ['bundle_incomplete', efirma, 'a', '-nokeys'],
    ['bundle_unreadable', efirma, 'a', '-certpbe CAMELLIA-128-CBC'],
    ['bundle_unreadable', efirma, 'a', `-iter ${MAX_KEY_ROUNDS + 1}`],
    ['invoice_seal', seal, 'a', ''],
  ])('is refused as %s (%#)', async (problem, files, secret, options) => {
    await expect(openPfx(pfxOf(files, secret, options), 'a')).rejects.toMatchObject({ problem });
  });

  it('answers any damage with its files or a message of its own', async () => {
    const { name, bytes } = pfxOf(efirma, 'a', '-iter 1');
    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), (at, byte) =>
        openPfx({ name, bytes: Buffer.from(bytes).fill(byte, at, at + 1) }, 'a').then(
          found => found.keys.length === 1,
          error => error instanceof CredentialError,
        ),
      ),
      { numRuns: 60 },
    );
  });

  it.skipIf(!hasSamples)('keeps every byte of a certificate from SAT with an Ñ', async () => {
    const [certificate, key] = ['cer', 'key'].map(ending =>
      readSample('pki', 'test-credentials', `fiel-person-enye-CANF-2023.${ending}`),
    );
    const files = { certificate, key, password };
    await unlock(await openPfx(pfxOf(files, password, '-legacy'), password), password, files);
  });
});
