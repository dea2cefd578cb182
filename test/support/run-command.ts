import type { Command } from 'commander';
import { vi } from 'vitest';

/** Runs one of the `lacre` commands in this process. */
export async function runCommand(command: Command, ...args: string[]) {
  const spies = [vi.spyOn(console, 'log'), vi.spyOn(console, 'error')];
  for (const spy of spies) spy.mockImplementation(() => {});
  for (const each of [command, ...command.commands])
    each.exitOverride().configureOutput({ writeErr() {} });
  try {
    await command.parseAsync(args, { from: 'user' });
    const [out, errors] = spies.map(spy => spy.mock.calls.join('\n'));
    return { out, errors, exitCode: process.exitCode ?? 0 };
  } finally {
    for (const spy of spies) spy.mockRestore();
    process.exitCode = 0;
  }
}
