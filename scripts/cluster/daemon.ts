import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const READY_TIMEOUT_MS = 120_000;
const KEPT_OUTPUT = 4000;

export async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => (server.address() as AddressInfo).port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

/** Starts a program, waits until `probe` passes, and returns what stops it. */
export async function startDaemon(
  program: string,
  args: string[],
  { probe, ...options }: SpawnOptions & { probe: () => Promise<unknown> },
): Promise<() => Promise<void>> {
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  let output = '';
  child.stderr.on('data', chunk => (output = (output + chunk).slice(-KEPT_OUTPUT)));
  const exited = once(child, 'exit');
  const kill = (): boolean => child.kill(options.killSignal);
  process.once('exit', kill);

  const deadline = Date.now() + READY_TIMEOUT_MS;
  for (;;) {
    try {
      await probe();
      break;
    } catch (cause) {
      if (child.exitCode !== null || Date.now() > deadline) {
        kill();
        throw new Error(`${program} did not start:\n${output}`, { cause });
      }
      await sleep(200);
    }
  }
  return async () => {
    kill();
    await exited;
  };
}
