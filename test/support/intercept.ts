import { onTestFinished, vi } from 'vitest';
import { serversBehind } from './cluster';
import type { TestSandbox } from './sandbox';

/**
 * Until the test ends, `around` takes the place of a service's method, which `proceed` runs. It
 * does so on every server: a spy on `services` alone misses what the cluster's second one takes.
 */
export function intercept(
  { server }: Pick<TestSandbox, 'server'>,
  service: string,
  method: string,
  around: (proceed: () => Promise<unknown>, ...input: unknown[]) => Promise<unknown>,
) {
  for (const { services } of serversBehind(server)) {
    const original = services[service][method];
    const spy = vi
      .spyOn(services[service], method)
      .mockImplementation((...input) => around(() => original(...input), ...input));
    onTestFinished(() => spy.mockRestore());
  }
}
