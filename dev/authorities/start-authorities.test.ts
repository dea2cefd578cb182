import { readCertificate } from '@core/credential/certificate';
import { unlockKey } from '@core/credential/unlock-key';
import { createAuthorities } from '@evidence/authorities/authorities';
import { testAuthorities } from '@test/support/pki';
import { hasSamples, readSample } from '@test/support/samples';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startAuthorities } from './start-authorities';

const clock = () => new Date();
const { scratch, sandbox, issue, trust, privateKey } = await testAuthorities(clock);
const FERNANDO = {
  taxId: 'CAÑF770131PA3',
  name: 'FERNANDO CASTILLO ÑABARRO',
  password: 'contraseña',
};
const COMPANY = {
  taxId: 'EKU9003173C9',
  name: 'ESCUELA KEMPER URGATE SA DE CV',
  representativeTaxId: 'VADA800927DJ3',
};

test('the app reads a credential and unlocks its key', async () => {
  const { certificate, key } = await issue(FERNANDO);
  const facts = readCertificate(certificate);
  expect(facts).toMatchObject({ holderName: FERNANDO.name, taxId: FERNANDO.taxId, isEfirma: true });
  expect(facts.serial).toMatch(/^\d{20}$/);
  expect(await unlockKey(key, FERNANDO.password, facts)).toBeTruthy();
});

describe.skipIf(!hasSamples)('beside SAT’s own files', () => {
  /** Depths, types and identifiers; of a certificate, from its dates on, with its extensions. */
  function shapeOf(der: Buffer) {
    scratch.write('shape.der', der);
    const dump = scratch.openssl('asn1parse -inform der -in shape.der');
    const own = dump.includes('UTCTIME')
      ? dump.slice(dump.indexOf('UTCTIME'))
      : dump.replace(/\[HEX.*/g, '');
    return own.match(/d=\d+|OBJECT.*|\[HEX.*|(?<=(prim|cons): )\w+/g);
  }

  test.each([
    ['fiel-person-CACX-2023', {}],
    ['fiel-person-enye-CANF-2023', FERNANDO],
    ['fiel-company-EKU-2023', COMPANY],
  ])('a credential has the shape of %s', async (name, holder) => {
    const { certificate, key } = await issue(holder);
    expect(shapeOf(certificate)).toEqual(
      shapeOf(readSample('pki', `test-credentials/${name}.cer`)),
    );
    expect(shapeOf(key)).toEqual(shapeOf(readSample('pki', `test-credentials/${name}.key`)));
  });
});

test('after a restart, the earlier trust folder still fits', async () => {
  const again = await startAuthorities({ dataDir: scratch.at('data'), clock });
  onTestFinished(again.close);
  const client = createAuthorities(again.settings, trust, clock);
  const { certificate } = await again.issueCredential({ ...FERNANDO, privateKey });
  const digest = Buffer.alloc(32);
  const answers = [
    client.checkSigner(certificate),
    client.timestamp(digest),
    client.conserve(digest),
  ];
  expect(await Promise.all(answers)).toMatchObject(answers.map(() => ({ testEvidence: true })));
});

test('its TLS certificate serves the names and addresses asked for, and no other', async () => {
  const { cert, ca } = await sandbox.issueTlsCertificate(['localhost', '192.0.2.7']);
  scratch.write('tls.pem', cert);
  scratch.write('ca.pem', ca);
  const verify = (host: string) =>
    scratch.openssl(`verify -CAfile ca.pem -purpose sslserver ${host} tls.pem`);
  expect(verify('-verify_hostname localhost')).toContain('OK');
  expect(verify('-verify_ip 192.0.2.7')).toContain('OK');
  expect(() => verify('-verify_ip 192.0.2.8')).toThrow('mismatch');
});
