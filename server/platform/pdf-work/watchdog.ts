import { Worker } from 'node:worker_threads';

export interface Caps {
  /** Time spent computing: waiting for a busy machine does not count. */
  computeMs: number;
  /** The whole process's resident memory, which unlike a heap limit includes Buffers. */
  memoryMb: number;
}

// A thread of its own, since the main one may be deep in a loop that a file sent it into.
const WATCH = `
  const { parentPort } = require('node:worker_threads');
  const server = process.ppid;
  let timer;
  parentPort.on('message', caps => {
    clearInterval(timer);
    if (!caps) return;
    const [startedAt, usedBefore] = [performance.now(), process.cpuUsage()];
    timer = setInterval(() => {
      const { user, system } = process.cpuUsage(usedBefore);
      const computeMs = Math.min((user + system) / 1000, performance.now() - startedAt);
      const memoryMb = process.memoryUsage.rss() / 2 ** 20;
      if (computeMs > caps.computeMs || memoryMb > caps.memoryMb || process.ppid !== server) {
        process.kill(process.pid, 'SIGKILL');
      }
    }, 20);
  });
`;

export type Guard = <Result>(caps: Caps, work: () => Promise<Result>) => Promise<Result>;

/** The guard ends this process if its work passes the caps, or outlives the server. */
export function startWatchdog(): Guard {
  const watchdog = new Worker(WATCH, { eval: true, execArgv: [] });
  watchdog.unref();
  return async (caps, work) => {
    watchdog.postMessage(caps);
    try {
      return await work();
    } finally {
      watchdog.postMessage(null);
    }
  };
}
