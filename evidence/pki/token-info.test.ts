import { AsnConvert } from '@peculiar/asn1-schema';
import { TSTInfo } from '@peculiar/asn1-tsp';
import { hasSamples, readSample } from '@test/support/samples';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SHA1_OID, SHA256_IDENTIFIER } from './algorithms';
import { encode, oid, sequence, TAG } from './der';
import { readToken, tokenIn } from './token';
import { readTokenInfo } from './token-info';

const GENERALIZED_TIME = 0x18;
const integer = (...bytes: number[]) => encode(TAG.integer, Buffer.from(bytes));
const timeOf = (text: string) => encode(GENERALIZED_TIME, Buffer.from(text));
const TRUE = encode(TAG.boolean, Buffer.of(0xff));
const extensions = (...critical: Buffer[]) =>
  encode(TAG.context1, sequence(oid('1.2.3'), ...critical, encode(TAG.octetString)));
const DIGEST = encode(TAG.octetString, Buffer.alloc(32, 7));
const REQUIRED = [
  integer(1),
  oid('1.2.3'),
  sequence(SHA256_IDENTIFIER, DIGEST),
  integer(5),
  timeOf('20270101120000Z'),
];

function bySchema(der: Uint8Array) {
  const { policy, messageImprint, serialNumber, genTime, nonce } = AsnConvert.parse(der, TSTInfo);
  return {
    policy,
    imprint: Buffer.from(messageImprint.hashedMessage.buffer),
    serial: Buffer.from(serialNumber).toString('hex'),
    time: genTime,
    nonce: nonce ? Buffer.from(nonce) : null,
  };
}

test('reads what the schema library does, with any of the optional fields', () => {
  const anyInteger = fc.uint8Array({ minLength: 1, maxLength: 20 }).map(bytes => integer(...bytes));
  const fields = fc.tuple(
    fc.constant(integer(1)),
    fc.array(fc.nat(), { maxLength: 8 }).map(arcs => oid([2, 16, ...arcs].join('.'))),
    fc.constant(REQUIRED[2]),
    anyInteger,
    fc.constantFrom('Z', '.5Z', '.123456Z', '-0600').map(end => timeOf(`20270630235958${end}`)),
    fc.option(fc.constant(sequence(integer(1))), { freq: 2 }),
    fc.option(fc.constant(TRUE), { freq: 2 }),
    fc.option(anyInteger, { freq: 2 }),
    fc.option(fc.constant(encode(TAG.context0, encode(0x82, Buffer.from('tsa')))), { freq: 2 }),
    fc.option(fc.constant(extensions()), { freq: 2 }),
  );
  fc.assert(
    fc.property(fields, each => {
      const der = sequence(...each.filter(field => field !== null));
      expect(readTokenInfo(der)).toEqual(bySchema(der));
    }),
  );
});

test.skipIf(!hasSamples).each([2018, 2021, 2022])('reads a real record of %i so too', year => {
  const { info } = readToken(tokenIn(readSample('pki', `nom151/constancia-advantage-${year}.tsr`)));
  expect(readTokenInfo(info)).toEqual(bySchema(info));
});

test.each([
  ['critical extension', [...REQUIRED, extensions(TRUE)]],
  ['not SHA-256', REQUIRED.with(2, sequence(sequence(oid(SHA1_OID)), DIGEST))],
  ['malformed', [...REQUIRED, integer(1), integer(2)]],
  ['malformed', [...REQUIRED, extensions(), extensions(TRUE)]],
  ['malformed', [...REQUIRED, DIGEST]],
  ['malformed', REQUIRED.slice(0, -1)],
  ...REQUIRED.map((_, index) => ['malformed', REQUIRED.with(index, TRUE)]),
])('refuses one that is wrong, as “%s” (%#)', (words, fields) => {
  expect(() => readTokenInfo(sequence(...fields))).toThrow(words);
});
