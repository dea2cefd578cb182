import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Dict, Ref, syntaxOf, Token } from './objects';
import { Parser } from './parser';
import { asciiString, bytesOf, hexString } from './strings';

const parse = (text: string) => new Parser(Buffer.from(text, 'latin1')).value();
const escaped = (bytes: Uint8Array) => Buffer.from(bytes).toString('hex').replace(/../g, '#$&');

it('reads back whatever is written', () => {
  const name = fc.uint8Array().map(bytes => parse(`/${escaped(bytes)}`));
  const { value } = fc.letrec(tie => ({
    value: fc.oneof(
      { maxDepth: 3 },
      name,
      fc.nat(),
      fc.constantFrom(null, new Token('true'), new Token('.0000049'), new Token('-3')),
      fc.nat().map(number => new Ref(number)),
      fc.string().map(asciiString),
      fc.uint8Array().map(hexString),
      fc.array(tie('value')),
      fc.array(fc.tuple(name, tie('value'))).map(entries => new Dict(entries)),
    ),
  }));
  fc.assert(fc.property(value, given => void expect(parse(syntaxOf(given))).toEqual(given)));
});

it('tells names apart by their bytes, however they are spelled', () => {
  expect(['/Año', '/A#F1o', '/#41#f1o'].map(parse)).toEqual(Array(3).fill('A#f1o'));
  expect(['/A#F3o', '/A#C3#B1o'].map(parse)).toEqual(['A#f3o', 'A#c3#b1o']);
});

it('takes no name for one that it read before', () => {
  const spelling = fc.stringMatching(/^[AB#14é]{0,4}$/);
  fc.assert(
    fc.property(fc.array(spelling, { minLength: 200 }), spellings => {
      const whole = spellings.filter(each => !/#(?![AB14]{2})/.test(each));
      const bytesIn = (name: string) =>
        name.replace(/#(..)/g, (_, hex) => String.fromCharCode(Number.parseInt(hex, 16)));
      const read = whole.map(each => parse(`/${each}`));
      expect(read.map(bytesIn)).toEqual(whole.map(bytesIn));
    }),
  );
  // These two have the same hash.
  expect(['/Aa', '/BB', '/Aa'].map(parse)).toEqual(['Aa', 'BB', 'Aa']);
});

it.each([
  ['(a\\r\\051\\\n(b))', 'a\r)(b)'],
  ['<4 1 5>', 'AP'],
])('finds the bytes of the string %j', (written, bytes) => {
  expect(bytesOf(parse(written)).toString('latin1')).toBe(bytes);
});

it.each(['(open', '[1 2', '<< /A >>', '<< /A ) >>', '[1 0R]', '['.repeat(300)])(
  'refuses what viewers would each mend in their own way: %#',
  text => {
    expect(() => parse(text)).toThrow(expect.objectContaining({ problem: 'pdf_would_change' }));
  },
);
