import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const READY_TIMEOUT_MS = 120_000;
const KEPT_OUTPUT = 4000;

/**
 * A port that is merely given up may go to another process before its program starts. While a
 * connection stays open on it, the system offers it to nobody, and yet a server can ask for it.
 */
async function reservePort(): Promise<number> {
  const server = createServer(accepted => accepted.unref());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  connect(port, '127.0.0.1').unref();
  await once(server, 'connection');
  server.close();
  return port;
}

/** Loopback ports where nothing listens, kept for as long as this process lives. */
export function freePorts(count: number): Promise<number[]> {
  return Promise.all(Array.from({ length: count }, reservePort));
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
