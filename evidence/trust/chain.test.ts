import { authority, keyUsage, makeIdentity } from '@dev/authorities/identity';
import { OctetString } from '@peculiar/asn1-schema';
import { KeyUsageFlags } from '@peculiar/asn1-x509';
import { expect, test } from 'vitest';
import { parseCertificate } from '../pki/certificate';
import { childrenOf, encode, readElement, sequence, TAG } from '../pki/der';
import { UntrustedError } from '../pki/ensure';
import { extension } from '../pki/issue-certificate';
import { checkChain } from './chain';

const NOW = new Date('2026-06-01');
const UNKNOWN_CRITICAL = extension('1.3.6.1.4.1.32473.1', new OctetString(1), true);
const root = makeIdentity('Root', { extensions: authority(1) });
const issuerWith = (options = {}) =>
  makeIdentity('Issuer', { issuer: root, extensions: authority(0), ...options });

function check(issuer, leafOptions = {}, production = true) {
  const leaf = makeIdentity('Leaf', { issuer, ...leafOptions });
  const anchors = [{ der: root.certificate.der, production }];
  return checkChain(leaf.certificate, anchors, NOW, leaf.chain.map(parseCertificate));
}

test('builds the path to an anchor, and takes its standing', () => {
  const chain = check(issuerWith());
  expect(chain.issuers.map(({ name }) => name)).toEqual(['Issuer', 'Root']);
  expect(chain.testEvidence).toBe(false);
  expect(check(issuerWith(), {}, false).testEvidence).toBe(true);
});

test.each([
  ['is under a look-alike root', { issuer: makeIdentity('Root', { extensions: authority(1) }) }],
  ['is no authority', { extensions: [keyUsage(KeyUsageFlags.keyCertSign)] }],
  ['may not sign certificates', { extensions: [authority(0)[0], keyUsage(KeyUsageFlags.cRLSign)] }],
  ['had expired', { notAfter: new Date('2026-05-31') }],
  ['was not yet in force', { notBefore: new Date('2026-06-02') }],
  ['has an unknown critical extension', { extensions: [...authority(0), UNKNOWN_CRITICAL] }],
  [
    'is deeper than the root allows',
    { issuer: makeIdentity('Middle', { issuer: root, extensions: authority(5) }) },
  ],
])('does not trust an issuer that %s', (_, options) => {
  expect(() => check(issuerWith(options))).toThrow(UntrustedError);
});

test('refuses a leaf out of its dates, or with an unknown critical extension', () => {
  expect(() => check(issuerWith(), { notAfter: new Date('2026-05-31') })).toThrow('not in force');
  expect(() => check(issuerWith(), { extensions: [UNKNOWN_CRITICAL] })).toThrow('critical');
});

test('ends on authorities that certify each other', () => {
  const first = makeIdentity('First', { extensions: authority(99) });
  const second = makeIdentity('Second', { issuer: first, extensions: authority(99) });
  const crossed = makeIdentity('First', {
    issuer: second,
    privateKey: first.privateKey,
    extensions: authority(99),
  });
  expect(() => check(crossed)).toThrow(UntrustedError);
});

test('refuses a certificate whose unsigned wrapping was changed', () => {
  const [body, algorithm, signature] = childrenOf(readElement(root.certificate.der));
  const withParameters = sequence(algorithm.content, encode(TAG.null));
  expect(() => parseCertificate(sequence(body.der, withParameters, signature.der))).toThrow(
    'as it was issued',
  );
  expect(() =>
    parseCertificate(sequence(body.der, algorithm.der, signature.der, encode(TAG.null))),
  ).toThrow('as it was issued');
});
