import JSZip from 'jszip';
import { execFileSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestFile } from './envelopes';
import type { TestCredential } from './people';

export async function zipOf(entries: Record<string, Uint8Array | string>): Promise<TestFile> {
  const zip = new JSZip();
  for (const [name, contents] of Object.entries(entries)) zip.file(name, contents);
  const bytes = await zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
  return { name: 'FIEL.zip', bytes };
}

/** Made by stock OpenSSL, with its `pkcs12 -export` options. */
export function pfxOf(credential: TestCredential, password: string, options = ''): TestFile {
  const { certificate, key, password: passphrase } = credential;
  const plain = createPrivateKey({ key, format: 'der', type: 'pkcs8', passphrase });
  const folder = mkdtempSync(path.join(tmpdir(), 'lacre-pfx-'));
  try {
    const pem = `${new X509Certificate(certificate)}${plain.export({ format: 'pem', type: 'pkcs8' })}`;
    writeFileSync(path.join(folder, 'both.pem'), pem);
    const command = `pkcs12 -export -in both.pem ${options}`.trim().split(' ');
    const bytes = execFileSync('openssl', [...command, '-passout', `pass:${password}`], {
      cwd: folder,
      stdio: 'pipe',
    });
    return { name: 'efirma.pfx', bytes };
  } finally {
    rmSync(folder, { recursive: true });
  }
}
