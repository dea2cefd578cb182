import { LacreError, type Problem } from '@core/errors';
import { describeError } from '../describe-error';
import { startWatchdog, type Caps } from './watchdog';

export type TaskTable = Record<string, (input: never) => Promise<unknown>>;

export interface TaskRequest {
  name: string;
  input: unknown;
  caps: Caps;
}

export type TaskReply = { result: unknown } | { problem: Problem; reason: string };

const LARGE_BUFFERS_BYTES = 16 * 1024 * 1024;

/** A worker process's main loop. The pool sends it one task at a time. */
export function serveTasks(tasks: TaskTable): void {
  const guard = startWatchdog();

  async function answer({ name, input, caps }: TaskRequest): Promise<TaskReply> {
    try {
      return { result: await guard(caps, async () => tasks[name]?.(input as never)) };
    } catch (error) {
      return error instanceof LacreError
        ? { problem: error.problem, reason: describeError(error.cause ?? '') }
        : { problem: 'internal_error', reason: describeError(error) };
    }
  }

  process.on('message', async (request: TaskRequest) => {
    process.send?.(await answer(request));
    // An idle process collects no garbage, and would sit on its last file's buffers.
    if (process.memoryUsage().arrayBuffers > LARGE_BUFFERS_BYTES) globalThis.gc?.();
  });
  // A terminal signals the whole group. The server ends its workers once their work is done.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  process.on('disconnect', () => process.exit());
}
