import type { SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { onTestFinished } from 'vitest';
import { startDaemon } from '../../../scripts/cluster/daemon';

/** Resolves once the program accepts connections on the port. It is stopped when the test ends. */
export async function serveOnLoopback(
  port: number,
  [program, ...args]: string[],
  options: SpawnOptions,
) {
  async function probe() {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    socket.destroy();
  }
  onTestFinished(await startDaemon(program, args, { ...options, probe }));
}
