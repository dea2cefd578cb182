import { testAuthorities } from '@test/support/pki';
import { expect, test } from 'vitest';
import { sha256 } from './digest';
import { certificatesIn, toPem } from './certificate';
import { readSealKey } from './pkcs12';
import { sealCapacity, signSeal } from './seal';
import { makeSealKey } from './seal-key';

const { scratch, client } = await testAuthorities();
const { openssl, read, write } = scratch;
const CONTENT = Buffer.from('the byte range');

openssl(
  'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=CA -keyout ec.key -out ec.pem',
);
openssl(
  'req -x509 -newkey rsa:2048 -nodes -utf8 -subj /CN=Compañía -keyout rsa.key -out rsa.pem -CA ec.pem -CAkey ec.key',
);

function exported(name: string, password: string, options = '') {
  openssl(
    `pkcs12 -export -inkey ${name}.key -in ${name}.pem -out seal.p12 -passout pass:${password} ${options}`,
  );
  return read('seal.p12');
}

async function expectToSeal(key, root: string) {
  const { cms } = await signSeal(sha256(CONTENT), key, client());
  expect(cms.length).toBeLessThan(sealCapacity(key));
  write('seal.p7s', cms);
  write('content', CONTENT);
  const verify = `cms -verify -cades -binary -inform der -in seal.p7s -content content -purpose any -CAfile ${root}`;
  expect(openssl(verify)).toContain('Verification successful');
}

test('openssl accepts a seal under a key made at first start', async () => {
  const key = await makeSealKey('Lacre', new Date());
  write('made.pem', toPem([key.certificate]));
  await expectToSeal(key, 'made.pem');
});

const TRIPLE_DES = '-keypbe PBE-SHA1-3DES -certpbe PBE-SHA1-3DES -macalg sha1';

test.each([
  ['rsa', 'secret', '-certfile ec.pem'],
  ['rsa', 'secret', TRIPLE_DES],
  ['rsa', 'contraseña', ''],
  ['rsa', 'contraseña', TRIPLE_DES],
  ['rsa', '', ''],
  ['ec', 'secret', ''],
])('reads PKCS#12 with an %s key and the password "%s" %s', async (name, password, options) => {
  const key = readSealKey(exported(name, password, options), password);
  expect([key.certificate]).toEqual(certificatesIn(read(`${name}.pem`)));
  expect(key.chain).toEqual(options.includes('certfile') ? certificatesIn(read('ec.pem')) : []);
  await expectToSeal(key, 'ec.pem');
});

test('says what is wrong with a PKCS#12 file', () => {
  expect(() => readSealKey(exported('ec', 'secret'), 'other')).toThrow('password is wrong');
  expect(() => readSealKey(exported('ec', 'contraseña'), 'contraseñas')).toThrow(
    'password is wrong',
  );
  expect(() => readSealKey(read('ec.pem'), '')).toThrow('not PKCS#12');
  expect(() => readSealKey(exported('ec', 'a', '-nokeys'), 'a')).toThrow('no private key');
  expect(() => readSealKey(exported('ec', 'a', '-nocerts'), 'a')).toThrow('no certificate');
});

test('an expired certificate seals nothing, as the result would never verify', async () => {
  const key = await makeSealKey('Lacre', new Date('2001-01-01'));
  await expect(signSeal(sha256(CONTENT), key, client())).rejects.toThrow('not in force');
});
