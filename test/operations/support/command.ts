import { waitFor } from '@test/support/wait-for';
import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { buildServer } from '../../../scripts/build-server';
import { ROOT } from '../../../scripts/run';

export type Env = Record<string, string>;

/** The `lacre` command as it ships, in a folder that no other test rebuilds. */
export async function buildCommand() {
  const folder = path.join(ROOT, 'dist', `server-${randomUUID()}`);
  await buildServer(folder);
  return { bin: path.join(folder, 'lacre.js'), remove: () => rmSync(folder, { recursive: true }) };
}

function start(bin: string, args: string[], env: Env) {
  const child = spawn(bin, args, { env: { PATH: process.env.PATH, ...env } });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, ...output }));
  return { child, output, ended };
}

export function runLacre(bin: string, args: string[], env: Env) {
  return start(bin, args, env).ended;
}

/** Resident megabytes of a process and of its workers, by process id. */
async function memoryOfFamily(pid: number) {
  const { stdout } = await promisify(execFile)('ps', ['-A', '-o', 'pid=,ppid=,rss=']);
  const rows = stdout.split('\n').map(line => line.trim().split(/\s+/).map(Number));
  const family = rows.filter(([own, parent]) => own === pid || parent === pid);
  return new Map(family.map(([own, , kilobytes]) => [own!, kilobytes! / 1024]));
}

/** Resolves once `lacre serve` listens. */
export async function serveLacre(bin: string, env: Env) {
  const { child, output, ended } = start(bin, ['serve'], env);
  await waitFor('the server', async () => {
    if (child.exitCode !== null) throw new Error(`The server ended: ${(await ended).stderr}`);
    return output.stdout.includes('Server listening');
  });
  return {
    pid: child.pid!,
    output,
    memory: () => memoryOfFamily(child.pid!),
    stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return ended;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof serveLacre>>;
