import { tellApp } from './bridge';
import { noteNumberedFont, reportIncomplete } from './incomplete';
import { workerAddress } from './resources';
import { AWAKE, HEARTBEAT_MS, LOSS, NUMBERED_FONT } from './worker-signals';

const MAX_START_MS = 10_000;
// A large picture can keep a slow phone's worker from answering for a long time.
const MAX_SILENCE_MS = 60_000;

/** Calls back once, when the worker has crashed or fallen silent. */
function watch(worker: Worker, onLost: (hadStarted: boolean) => void): void {
  let hasStarted = false;
  let silentMs = 0;
  // Counted in ticks, since the clock runs on while a phone keeps the app asleep.
  const timer = setInterval(() => {
    silentMs += HEARTBEAT_MS;
    if (silentMs > (hasStarted ? MAX_SILENCE_MS : MAX_START_MS)) giveUp();
  }, HEARTBEAT_MS);

  function giveUp(): void {
    clearInterval(timer);
    worker.terminate();
    onLost(hasStarted);
  }

  worker.addEventListener('message', ({ data }) => {
    hasStarted ||= data !== AWAKE;
    silentMs = 0;
    if (data === LOSS) reportIncomplete();
    if (data === NUMBERED_FONT) noteNumberedFont();
  });
  worker.addEventListener('error', event => {
    event.preventDefault();
    giveUp();
  });
}

/**
 * A thread for pdf.js to parse on. Where no worker starts it is this one, and the result null.
 * A worker needs this thread free until it is awake, and then starts by itself.
 */
export async function startWorker(onAwake: () => void): Promise<Worker | null> {
  const script = workerAddress();
  try {
    return await new Promise<Worker>((resolve, reject) => {
      const worker = new Worker(script);
      worker.addEventListener('message', ({ data }) =>
        data === AWAKE ? onAwake() : resolve(worker),
      );
      watch(worker, hadStarted =>
        hadStarted ? tellApp({ type: 'failed' }) : reject(new Error('The worker did not start')),
      );
    });
  } catch {
    await import(script);
    return null;
  }
}
