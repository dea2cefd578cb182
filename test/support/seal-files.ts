import { toPem } from '@evidence/pki/certificate';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

export const SEAL_PASSWORD = 'sello';

/** Writes an identity as an operator would, with openssl. */
export function writeSealFile(file: string, { certificate, privateKey }) {
  const pem = `${file}.pem`;
  writeFileSync(
    pem,
    toPem([certificate.der]) + privateKey.export({ format: 'pem', type: 'pkcs8' }),
  );
  const options = ['-in', pem, '-out', file, '-passout', `pass:${SEAL_PASSWORD}`];
  execFileSync('openssl', ['pkcs12', '-export', ...options]);
}

export const daysAfter = (time: Date, days: number) => new Date(time.getTime() + days * 86_400_000);
