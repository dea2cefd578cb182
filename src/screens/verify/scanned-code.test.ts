import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readScannedCode } from './scanned-code';

const ORIGIN = 'https://firma.example.com';
const TOKEN = 'Zm9v-YmFy_YmF6cXV4MTIz';

test.each([
  `${ORIGIN}/verify/${TOKEN}`,
  ` ${ORIGIN}/verify/${TOKEN}/\n`,
  `HTTPS://FIRMA.EXAMPLE.COM:443/verify/${TOKEN}?next=/profile#top`,
])('takes only the token from %j', text => {
  expect(readScannedCode(text, ORIGIN)).toEqual({ kind: 'record', token: TOKEN });
});

test.each([
  ['https://other.example.com', 'other.example.com'],
  [`${ORIGIN}.example.org`, 'firma.example.com.example.org'],
  [`${ORIGIN}@example.org`, 'example.org'],
  [`${ORIGIN}:8443`, 'firma.example.com:8443'],
])('names the real host of a code from %s', (origin, host) => {
  const code = readScannedCode(`${origin}/verify/${TOKEN}`, ORIGIN);
  expect(code).toEqual({ kind: 'other-service', host });
});

test.each([
  '',
  TOKEN,
  'WIFI:S:Oficina;T:WPA;;',
  `javascript:/verify/${TOKEN}`,
  `${ORIGIN}/verify/scan`,
  `${ORIGIN}/verify/${TOKEN}%2F..%2Fprofile`,
  `${ORIGIN}/envelope/${TOKEN}`,
])('calls %j foreign', text => {
  expect(readScannedCode(text, ORIGIN)).toEqual({ kind: 'foreign' });
});

test('whatever follows a token, what is taken can name nothing but a record', () => {
  fc.assert(
    fc.property(fc.string(), tail => {
      const code = readScannedCode(`${ORIGIN}/verify/${TOKEN}${tail}`, ORIGIN);
      return code.kind === 'foreign' || code.token === encodeURIComponent(code.token);
    }),
  );
});
