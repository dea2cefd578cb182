import { expect, it } from 'vitest';
import { requestLocale } from './request-locale';

it.each([
  [undefined, 'en'],
  ['*', 'en'],
  ['es-MX,es;q=0.9,en;q=0.8', 'es'],
  ['ES-mx', 'es'],
  ['fr, en;q=0.4, es ;q=0.5', 'es'],
  ['es;q=0', 'en'],
  ['est', 'en'],
])('Accept-Language %j is %s', (header, locale) => {
  expect(requestLocale({ headers: { 'accept-language': header } })).toBe(locale);
});
