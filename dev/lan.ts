import { SetupError } from '@server/platform/setup-error';
import { mkdir, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import type { SandboxAuthorities } from './authorities/start-authorities';

/** The settings that let a phone on the same network in, over HTTPS under the sandbox's CA. */
export async function lanSettings(
  authorities: SandboxAuthorities,
  dataDir: string,
  port: number,
): Promise<Record<string, string>> {
  const addresses = Object.values(networkInterfaces())
    .flatMap(entries => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  if (addresses.length === 0)
    throw new SetupError('This machine is on no network that a phone could share.');

  const { cert, key } = await authorities.issueTlsCertificate([
    ...addresses,
    'localhost',
    '127.0.0.1',
  ]);
  const folder = path.join(dataDir, 'tls');
  const files = {
    LACRE_TLS_CERT: path.join(folder, 'server.pem'),
    LACRE_TLS_KEY: path.join(folder, 'server.key'),
  };
  await mkdir(folder, { recursive: true });
  await writeFile(files.LACRE_TLS_CERT, cert);
  await writeFile(files.LACRE_TLS_KEY, key, { mode: 0o600 });
  return { ...files, LACRE_HOST: '0.0.0.0', LACRE_PUBLIC_URL: `https://${addresses[0]}:${port}` };
}
