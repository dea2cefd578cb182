import { execFileSync } from 'node:child_process';
import {
  chownSync,
  copyFileSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ensureSystemTools, findTool, type SystemTool } from '../tools';
import { freePorts, startDaemon } from './daemon';
import type { TlsFiles } from './private-ca';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function postgresTool(): SystemTool {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const offPath = versions.map(version => path.join(DEBIAN_VERSIONS, version, 'bin/initdb'));
  return { programs: ['initdb', ...offPath], debian: 'postgresql', homebrew: 'postgresql' };
}

/** PostgreSQL refuses to run as root. */
function ordinaryUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway PostgreSQL on loopback, installed first if need be. */
export async function startPostgres(
  tls?: TlsFiles,
): Promise<{ url: string; stop(): Promise<void> }> {
  await ensureSystemTools([postgresTool()]);
  const initdb = realpathSync(findTool(postgresTool()) ?? 'initdb');
  const program = (name: string): string => path.join(path.dirname(initdb), name);
  const folder = mkdtempSync(path.join(tmpdir(), 'lacre-postgres-'));
  const user = ordinaryUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  const setup = ['--username=lacre', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync'];
  execFileSync(initdb, ['-D', folder, ...setup], options);
  if (tls) {
    for (const [name, file] of Object.entries({ 'server.crt': tls.cert, 'server.key': tls.key })) {
      copyFileSync(file, path.join(folder, name));
      if (user) chownSync(path.join(folder, name), user.uid, user.gid);
    }
  }

  const [port] = await freePorts(1);
  const url = `postgres://lacre@127.0.0.1:${port}/postgres`;
  const listen = ['-h', '127.0.0.1', '-p', String(port), '-k', folder, '-N', '500'];
  if (tls) listen.push('--ssl=on');
  const stop = await startDaemon(program('postgres'), ['-D', folder, ...listen], {
    ...options,
    killSignal: 'SIGQUIT',
    probe: async () => execFileSync(program('pg_isready'), ['-d', url]),
  });
  return { url, stop: () => stop().then(() => rmSync(folder, { recursive: true })) };
}
