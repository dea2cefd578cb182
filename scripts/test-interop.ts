import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createPrivateCa } from './cluster/private-ca';
import { run } from './run';
import { ensureCondaTool, ensureDebianPackages, ensureSystemTools, OPENSSL } from './tools';

await ensureSystemTools([OPENSSL]);
const programs = {
  pyhanko: await ensureCondaTool('pyhanko=0.17', 'pyhanko'),
  verapdf: await ensureCondaTool('verapdf', 'verapdf'),
  caddy: await ensureCondaTool('caddy>=2.11', 'caddy'),
  compose: await ensureCondaTool('docker-compose>=5', 'docker-compose'),
  pgbouncerFolder: await ensureDebianPackages('pgbouncer'),
  postfixFolder: await ensureDebianPackages(
    'postfix',
    ...['sasl2-bin', 'libsasl2-modules', 'libsasl2-modules-db'],
  ),
};

const folder = mkdtempSync(path.join(tmpdir(), 'lacre-ca-'));
const tls = createPrivateCa(folder);
await run('vitest', ['run', '--project=interop', ...process.argv.slice(2)], {
  TEST_INTEROP: JSON.stringify({ programs, tls }),
  // Node reads this only as it starts. The servers under test do not inherit it.
  NODE_EXTRA_CA_CERTS: tls.ca,
}).finally(() => rmSync(folder, { recursive: true }));
