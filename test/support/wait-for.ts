import { setTimeout as sleep } from 'node:timers/promises';

/** The first truthy answer. Free of any test runner, so that benchmarks can use it too. */
export async function waitFor<Value>(
  what: string,
  look: () => Value | Promise<Value>,
  timeoutMs = 90_000,
) {
  const deadline = performance.now() + timeoutMs;
  for (let pause = 10; performance.now() < deadline; pause = Math.min(pause * 1.5, 200)) {
    const found = await look();
    if (found) return found as Exclude<NonNullable<Value>, false>;
    await sleep(pause);
  }
  throw new Error(`Gave up waiting for ${what}`);
}
