import { LacreError, type Problem } from '@core/errors';
import { describeError } from '../describe-error';
import { startWatchdog, type Caps } from './watchdog';

export type TaskTable = Record<string, (input: never) => Promise<unknown>>;

export interface TaskRequest {
  name: string;
  input: unknown;
  caps: Caps;
}

/** Tells a worker that its caller has no more tasks for it. */
export type Dismissal = 'dismissed';

type Outcome = { result: unknown } | { problem: Problem; field?: string; reason: string };
/** A bloated process is not used again: its leftovers would count against the next file. */
export type TaskReply = Outcome & { isBloated: boolean };

const LARGE_BUFFERS_BYTES = 16 * 1024 * 1024;
const BLOATED_BYTES = 256 * 1024 * 1024;
const ORDINARY_GROWTH_BYTES = 64 * 1024 * 1024;

/**
 * A worker process's main loop. The pool sends it one task at a time. `forget` drops whatever the
 * tasks of one caller have left for each other.
 */
export function serveTasks(tasks: TaskTable, forget?: () => void): void {
  const guard = startWatchdog();
  // Run from source, a process is that large before its first task, and so would its successor be.
  const bloatedAt = Math.max(BLOATED_BYTES, process.memoryUsage.rss() + ORDINARY_GROWTH_BYTES);
  const collectAt = process.memoryUsage().arrayBuffers + LARGE_BUFFERS_BYTES;

  async function answer({ name, input, caps }: TaskRequest): Promise<Outcome> {
    try {
      return { result: await guard(caps, async () => tasks[name]?.(input as never)) };
    } catch (error) {
      return error instanceof LacreError
        ? {
            problem: error.problem,
            field: error.details.field,
            reason: describeError(error.cause ?? ''),
          }
        : { problem: 'internal_error', reason: describeError(error) };
    }
  }

  function rest(): void {
    forget?.();
    // An idle process collects no garbage, and would sit on its last file's buffers.
    if (process.memoryUsage().arrayBuffers > collectAt) globalThis.gc?.();
  }

  process.on('message', async (request: TaskRequest | Dismissal) => {
    if (request === 'dismissed') return rest();
    const outcome = await answer(request);
    const isBloated = process.memoryUsage.rss() > bloatedAt;
    process.send?.({ ...outcome, isBloated } satisfies TaskReply);
  });
  // A terminal signals the whole group. The server ends its workers once their work is done.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  process.on('disconnect', () => process.exit());
}
