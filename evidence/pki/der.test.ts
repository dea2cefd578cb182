import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { childrenOf, encode, octetsOf, readElement, sequence, TAG } from './der';

const hex = (text: string) => Buffer.from(text.replaceAll(' ', ''), 'hex');

test.each([0, 1, 127, 128, 255, 256, 65_535, 65_536])(
  'writes a length of %i as the schema library does',
  length => {
    const bytes = Buffer.alloc(length, 0xff);
    const expected = Buffer.from(AsnConvert.serialize(new OctetString(bytes)));
    expect(encode(TAG.octetString, bytes).equals(expected)).toBe(true);
  },
);

test('reads back whatever it joined', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ maxLength: 300, size: 'max' })), parts => {
      const joined = sequence(...parts.map(part => encode(TAG.octetString, part)));
      const read = childrenOf(readElement(joined)).map(child => octetsOf(child).toString('hex'));
      expect(read).toEqual(parts.map(part => Buffer.from(part).toString('hex')));
    }),
  );
});

test('reads the indefinite lengths and split strings of streaming encoders', () => {
  const [text, after] = childrenOf(readElement(hex('3080 2480 040161 04026263 0000 0500 0000')));
  expect(octetsOf(text).toString()).toBe('abc');
  expect(after.tag).toBe(TAG.null);
});

test.each([
  ['nothing', ''],
  ['a length past the end', '3005 0500'],
  ['a child longer than its parent', '3002 0405 0000000000'],
  ['a cut length', '3084 ff'],
  ['an indefinite length that never ends', '3080 0500'],
  ['endless nesting', '3080'.repeat(50_000)],
])('refuses %s', (_, bytes) => {
  expect(() => childrenOf(readElement(hex(bytes)))).toThrow('malformed');
});
