import fc from 'fast-check';
import { X509Certificate } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { testAuthorities } from '@test/support/pki';
import { readCertificate } from './certificate';
import { CredentialError } from './credential-error';

const { issue } = await testAuthorities();
const { certificate: der } = await issue();
const reference = new X509Certificate(der);
const pem = reference.toString();

describe('readCertificate', () => {
  it('reads a person’s e.firma', () => {
    expect(readCertificate(der)).toMatchObject({
      holderName: 'XOCHILT CASAS CHAVEZ',
      taxId: 'CACX7605101P8',
      representativeTaxId: null,
      serial: Buffer.from(reference.serialNumber, 'hex').toString(),
      notBefore: new Date(reference.validFrom),
      notAfter: new Date(reference.validTo),
      isEfirma: true,
    });
  });

  it.each([
    { name: 'FERNANDO CASTILLO ÑABARRO', taxId: 'CAÑF770131PA3', representativeTaxId: null },
    { name: 'HERRERIA & CIA, SA', taxId: 'H&E951128469', representativeTaxId: 'CAÑF770131PA3' },
  ])('reads $name', async ({ name, ...taxIds }) => {
    const { certificate } = await issue({ name, ...taxIds });
    expect(readCertificate(certificate)).toMatchObject({ holderName: name, ...taxIds });
  });

  it('tells an invoice seal from an e.firma', async () => {
    expect(readCertificate((await issue({ kind: 'csd' })).certificate).isEfirma).toBe(false);
  });

  it.each(
    Object.entries({
      PEM: pem,
      'PEM with a mark and Windows line ends': `\uFEFF${pem.replaceAll('\n', '\r\n')}`,
      'PEM in UTF-16': Buffer.from(`\uFEFF${pem}`, 'utf16le'),
      'PEM on one line': pem.replaceAll('\n', ''),
      'PEM quoted in a mail': pem.replace(/^/gm, '>\u00A0'),
      'PEM under a description': `Bag Attributes\nsubject=CN = Ñ\n${pem}\nEnd.`,
      'bare base64, as in an invoice': der.toString('base64'),
      'DER with a line end after it': Buffer.concat([der, Buffer.from('\r\n')]),
    }),
  )('reads %s as it reads DER', (_, file) => {
    expect(readCertificate(Buffer.from(file))).toEqual(readCertificate(der));
  });

  it('refuses a file cut anywhere', () => {
    fc.assert(
      fc.property(fc.nat(der.length - 1), length => {
        expect(() => readCertificate(der.subarray(0, length))).toThrow(/or it is damaged/);
      }),
    );
  });

  it('answers any damage with sound facts or a message of its own', () => {
    fc.assert(
      fc.property(fc.nat(der.length - 1), fc.nat(255), (at, byte) => {
        let facts;
        try {
          facts = readCertificate(Buffer.from(der).fill(byte, at, at + 1));
        } catch (error) {
          return error instanceof CredentialError;
        }
        return !Number.isNaN(facts.notAfter.getTime() + facts.notBefore.getTime());
      }),
      { numRuns: 500 },
    );
  });
});
