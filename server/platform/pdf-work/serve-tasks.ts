import { LacreError, type Problem } from '@core/errors';
import { describeError } from '../describe-error';
import { startWatchdog, type Caps } from './watchdog';

export type TaskTable = Record<string, (input: never) => Promise<unknown>>;

export interface TaskRequest {
  name: string;
  input: unknown;
  caps: Caps;
}

type Outcome = { result: unknown } | { problem: Problem; field?: string; reason: string };
/** A bloated process is not used again: its leftovers would count against the next file. */
export type TaskReply = Outcome & { isBloated: boolean };

const LARGE_BUFFERS_BYTES = 16 * 1024 * 1024;
const BLOATED_BYTES = 256 * 1024 * 1024;
const ORDINARY_GROWTH_BYTES = 64 * 1024 * 1024;

/** A worker process's main loop. The pool sends it one task at a time. */
export function serveTasks(tasks: TaskTable): void {
  const guard = startWatchdog();
  // Run from source, a process is that large before its first task, and so would its successor be.
  const bloatedAt = Math.max(BLOATED_BYTES, process.memoryUsage.rss() + ORDINARY_GROWTH_BYTES);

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

  process.on('message', async (request: TaskRequest) => {
    const outcome = await answer(request);
    const { rss, arrayBuffers } = process.memoryUsage();
    process.send?.({ ...outcome, isBloated: rss > bloatedAt } satisfies TaskReply);
    // An idle process collects no garbage, and would sit on its last file's buffers.
    if (arrayBuffers > LARGE_BUFFERS_BYTES) globalThis.gc?.();
  });
  // A terminal signals the whole group. The server ends its workers once their work is done.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  process.on('disconnect', () => process.exit());
}
