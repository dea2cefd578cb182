import { X509Certificate } from 'node:crypto';
import { expect, test } from 'vitest';
import { toPem } from './certificate';
import { makeSealKey } from './seal-key';

test('writes PEM as OpenSSL does, wherever the last line ends', async () => {
  const names = Array.from({ length: 48 }, (_, count) => 'a'.repeat(count + 1));
  const keys = await Promise.all(names.map(name => makeSealKey(name, new Date())));
  const certificates = keys.map(({ certificate }) => certificate);
  expect(toPem(certificates)).toBe(
    certificates.map(der => new X509Certificate(der).toString()).join(''),
  );
});
