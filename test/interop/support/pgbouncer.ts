import { folderForTest } from '@test/support/platform';
import { chmodSync, copyFileSync, writeFileSync } from 'node:fs';
import { machine } from 'node:os';
import path from 'node:path';
import { freePorts } from '../../../scripts/cluster/daemon';
import { programs, tls } from './programs';
import { serveOnLoopback } from './serve-on-loopback';

/** The same database through PgBouncer, which demands TLS and a password. */
export async function behindPgBouncer(url: string) {
  const { port: postgresPort, username, pathname } = new URL(url);
  const folder = folderForTest();
  const [port] = await freePorts(1);
  writeFileSync(path.join(folder, 'users.txt'), `"${username}" "secret"\n`);
  writeFileSync(
    path.join(folder, 'pgbouncer.ini'),
    [
      '[databases]',
      `* = host=127.0.0.1 port=${postgresPort}`,
      '[pgbouncer]',
      'listen_addr = 127.0.0.1',
      `listen_port = ${port}`,
      'unix_socket_dir =',
      'pool_mode = session',
      'auth_type = scram-sha-256',
      'auth_file = users.txt',
      'client_tls_sslmode = require',
      'client_tls_cert_file = cert',
      'client_tls_key_file = key',
      // It refuses to run as root.
      process.getuid() === 0 ? 'user = nobody' : '',
    ].join('\n'),
  );
  for (const name of ['cert', 'key']) {
    copyFileSync(tls[name], path.join(folder, name));
    chmodSync(path.join(folder, name), 0o644);
  }
  chmodSync(folder, 0o711);

  const root = programs.pgbouncerFolder;
  await serveOnLoopback(port, [`${root}/usr/sbin/pgbouncer`, 'pgbouncer.ini'], {
    cwd: folder,
    env: { LD_LIBRARY_PATH: `${root}/usr/lib/${machine()}-linux-gnu` },
  });
  return `postgres://${username}:secret@127.0.0.1:${port}${pathname}`;
}
