import { LacreError } from '@core/errors';
import { fork, type ChildProcess } from 'node:child_process';
import { getPriority, setPriority } from 'node:os';
import { dirname, extname, join } from 'node:path';
import type { Dismissal, TaskReply, TaskRequest, TaskTable } from './serve-tasks';
import type { Caps } from './watchdog';

const IDLE_MS = 5 * 60 * 1000;
/** For work that hangs without computing. */
const HUNG_MS = 5 * 60 * 1000;
/** A worker parses what strangers send, and any other variable may hold a secret. */
const INHERITED_VARIABLES = ['PATH', 'LD_LIBRARY_PATH', 'TMPDIR', 'TZ', 'TSX_TSCONFIG_PATH'];

/** For workers that yield the processor to the server and to other workers. */
export const HALF_SHARE_NICENESS = 3;

/** What the TypeScript loader takes, where a worker runs from source. */
export const LOADER_MB = import.meta.url.endsWith('.ts') ? 200 : 0;

/** Unless a folder of bundles is given, a worker's file lies beside this one, as source or bundled. */
export function workerEntry(name: string, folder?: string): string {
  if (folder) return join(folder, `${name}.js`);
  return join(import.meta.dirname, name + extname(import.meta.filename));
}

export type RunTask<Tasks extends TaskTable> = <Name extends keyof Tasks & string>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
  caps: Caps,
) => Promise<Awaited<ReturnType<Tasks[Name]>>>;

export interface ProcessPool<Tasks extends TaskTable> {
  /** Takes an idle process or starts one: the caller bounds how many run at once. */
  run: RunTask<Tasks>;
  /** Keeps one process for all of `work`, whose tasks can then leave things there for each other. */
  hold<Result>(work: (run: RunTask<Tasks>) => Promise<Result>): Promise<Result>;
  close(): void;
}

function startProcess(entry: string, niceness: number, flags: string[]): ChildProcess {
  const loader = entry.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = fork(entry, {
    cwd: dirname(entry),
    env: Object.fromEntries(INHERITED_VARIABLES.map(name => [name, process.env[name]])),
    execArgv: [...loader, '--expose-gc', ...flags],
    serialization: 'advanced',
    // A parser's warnings may quote the document.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  if (child.pid) setPriority(child.pid, Math.max(niceness, getPriority()));
  return child;
}

function ask(child: ChildProcess, request: TaskRequest): Promise<TaskReply> {
  return new Promise((resolve, reject) => {
    const hung = setTimeout(() => child.kill('SIGKILL'), HUNG_MS).unref();
    const onExit = (code: number | null, signal: string | null): void => {
      const cause = new Error(`The ${request.name} worker ended with ${signal ?? `code ${code}`}`);
      reject(new LacreError(signal ? 'pdf_too_complex' : 'internal_error', { cause }));
    };
    child.once('exit', onExit).once('error', reject);
    child.once('message', (reply: TaskReply) => {
      clearTimeout(hung);
      child.off('exit', onExit).off('error', reject);
      resolve(reply);
    });
    child.send(request);
  });
}

/** Processes and not threads: only a process's memory can be capped whole, and given back. */
export function createProcessPool<Tasks extends TaskTable>(
  entry: string,
  niceness = 0,
  flags: string[] = [],
): ProcessPool<Tasks> {
  const alive = new Set<ChildProcess>();
  const idle = new Map<ChildProcess, NodeJS.Timeout>();
  let closed = false;

  function retire(child: ChildProcess): void {
    clearTimeout(idle.get(child));
    idle.delete(child);
    if (alive.delete(child)) child.kill('SIGKILL');
  }

  function take(): ChildProcess {
    if (closed) throw new Error('The server is stopping');
    const warmest = [...idle.keys()].at(-1);
    if (warmest) {
      clearTimeout(idle.get(warmest));
      idle.delete(warmest);
      return warmest;
    }
    const child = startProcess(entry, niceness, flags);
    alive.add(child);
    return child.on('exit', () => retire(child)).on('error', () => retire(child));
  }

  async function hold<Result>(work: (run: RunTask<Tasks>) => Promise<Result>): Promise<Result> {
    const child = take();
    let isReusable = true;
    try {
      return await work(async (name, input, caps): Promise<never> => {
        isReusable = false;
        const reply = await ask(child, { name, input, caps });
        isReusable = !reply.isBloated;
        if ('problem' in reply) {
          throw new LacreError(reply.problem, { field: reply.field, cause: reply.reason });
        }
        return reply.result as never;
      });
    } finally {
      if (isReusable && alive.has(child)) {
        child.send('dismissed' satisfies Dismissal);
        idle.set(child, setTimeout(() => retire(child), IDLE_MS).unref());
      } else retire(child);
    }
  }

  return {
    hold,
    run: (name, input, caps) => hold(run => run(name, input, caps)),
    close() {
      closed = true;
      alive.forEach(retire);
    },
  };
}
