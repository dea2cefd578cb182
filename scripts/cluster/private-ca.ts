import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Paths of PEM files. */
export interface TlsFiles {
  ca: string;
  cert: string;
  key: string;
}

/** A new CA, and a certificate under it for 127.0.0.1 and *.lacre.test. */
export function createPrivateCa(folder: string): TlsFiles {
  function issue(name: string, ...options: string[]): string {
    const request = ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-subj', `/CN=Test ${name}`];
    const files = ['-keyout', `${name}.key`, '-out', `${name}.pem`];
    execFileSync('openssl', [...request, ...files, ...options], { cwd: folder, stdio: 'pipe' });
    return path.join(folder, `${name}.pem`);
  }
  const ca = issue('ca');
  const cert = issue(
    'server',
    ...['-CA', ca, '-CAkey', 'ca.key', '-addext', 'basicConstraints=CA:FALSE'],
    ...['-addext', 'subjectAltName=IP:127.0.0.1,DNS:*.lacre.test'],
  );
  return { ca, cert, key: path.join(folder, 'server.key') };
}
