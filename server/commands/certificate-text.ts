import { toLine } from '@core/text';
import type { Certificate } from '@evidence/pki/certificate';
import { KNOWN_AUTHORITIES } from '@evidence/trust/known-authorities';
import { InvalidArgumentError } from 'commander';

export function parseFingerprint(typed: string): string {
  // Also as openssl and browsers show it.
  const digits = typed.replace(/^.*=|[\s:\p{Cf}-]/gu, '').toLowerCase();
  if (/^[0-9a-f]{64}$/.test(digits)) return digits;
  throw new InvalidArgumentError('A SHA-256 fingerprint has 64 hexadecimal digits.');
}

export function describeCertificate({ name, fingerprint }: Certificate, note: string): string {
  const known = KNOWN_AUTHORITIES[fingerprint];
  return `  ${toLine(name)}${known ? ` (${known.name})` : ''}\n    ${fingerprint}\n    ${note}`;
}
