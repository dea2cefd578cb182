import { makeIdentity } from '@dev/authorities/identity';
import { expect, test } from 'vitest';
import { SHA1_OID, SHA256_IDENTIFIER } from './algorithms';
import { CONTENT } from './cms-oids';
import { encode, oid, sequence, TAG } from './der';
import { readToken } from './token';
import { writeCms } from './write-cms';

// What is read and what is refused decides the verdict on stored files, so neither may change.

const GENERALIZED_TIME = 0x18;
const integer = (value: number) => encode(TAG.integer, Buffer.of(value));
const TRUE = encode(TAG.boolean, Buffer.of(0xff));
const DIGEST = encode(TAG.octetString, Buffer.alloc(32, 7));
const extensions = (...critical: Buffer[]) =>
  encode(TAG.context1, sequence(oid('1.2.3'), ...critical, encode(TAG.octetString)));
const REQUIRED = [
  integer(1),
  oid('1.2.3'),
  sequence(SHA256_IDENTIFIER, DIGEST),
  integer(5),
  encode(GENERALIZED_TIME, Buffer.from('20270101120000.5Z')),
];
const withImprint = (...parts: Buffer[]) => REQUIRED.with(2, sequence(...parts));
const { certificate: signer } = makeIdentity('Authority');

function tokenOf(fields: Buffer[]) {
  const content = { type: CONTENT.timestampInfo, bytes: sequence(...fields) };
  return writeCms({ signer, signature: Buffer.of(1), chain: [], content });
}

const READ = {
  'no optional field': REQUIRED,
  'an extension that is not critical': [...REQUIRED, extensions()],
  'an unknown field at its very end': [...REQUIRED, extensions(), DIGEST],
  'a length in its long form': withImprint(
    sequence(Buffer.from('068109608648016503040201', 'hex')),
    DIGEST,
  ),
};

const REFUSED = {
  'a critical extension': [...REQUIRED, extensions(TRUE)],
  'a SHA-1 imprint': withImprint(sequence(oid(SHA1_OID)), DIGEST),
  'a digest in parts': withImprint(SHA256_IDENTIFIER, encode(TAG.splitOctetString, DIGEST)),
  'an accuracy that is cut short': [...REQUIRED, sequence(Buffer.of(TAG.integer, 9))],
  'an accuracy that is no number': [...REQUIRED, sequence(TRUE)],
  'two nonces': [...REQUIRED, integer(1), integer(2)],
  'no time': REQUIRED.slice(0, -1),
};

test.each(Object.entries(READ))('reads a token with %s', (_, fields) => {
  expect(readToken(tokenOf(fields))).toMatchObject({
    policy: '1.2.3',
    imprint: Buffer.alloc(32, 7),
    serial: '05',
    time: new Date('2027-01-01T12:00:00.500Z'),
    nonce: null,
  });
});

test.each(Object.entries(REFUSED))('refuses a token with %s', (_, fields) => {
  expect(() => readToken(tokenOf(fields))).toThrow();
});
