import fc from 'fast-check';
import { expect, test } from 'vitest';
import { safeLink } from './safe-link';

test.each([
  ['https://example.com/anexo-12?de=a@b.example', 'example.com'],
  ['http://example.com:8080', 'example.com:8080'],
  ['mailto:legal@example.com?subject=Anexo%2012&body=Hola', 'legal@example.com'],
  ['tel:+52 55 5555 0100', '+52 55 5555 0100'],
])('%s leads to %s', (address, destination) => {
  expect(safeLink(address)?.destination).toBe(destination);
});

test.each([
  '',
  'annex.pdf',
  'javascript:void 0',
  'file:///annex.pdf',
  'data:text/html,hello',
  'lacre://envelope/1',
  'intent://example.com#Intent;end',
  'https://bank.example@example.com/',
  'https://example.com\\.bank.example/',
  'https://ex\u0430mple.com/',
  'https://example.com/\u202efdp.exe',
  'mailto:legal@example.com?attach=/a.key',
  'tel:*21*5550100#',
])('%j does not open', address => {
  expect(safeLink(address)).toBeNull();
});

test('the site that is shown is the one that a browser would reach', () => {
  const address = fc.webUrl({
    authoritySettings: { withPort: true, withUserInfo: true },
    withQueryParameters: true,
    withFragments: true,
  });
  fc.assert(
    fc.property(address, written => {
      const { href, host, username, password } = new URL(written);
      expect(safeLink(href)?.destination).toBe(username || password ? undefined : host);
    }),
  );
});
