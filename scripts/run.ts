import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const ROOT = path.resolve(import.meta.dirname, '..');

/** Runs a program from the repository's root. Its output goes to `show`, or to standard error. */
export async function run(
  program: string,
  args: string[],
  env: Record<string, string> = {},
  show?: (line: string) => void,
): Promise<void> {
  const PATH = [path.join(ROOT, 'node_modules', '.bin'), process.env.PATH].join(path.delimiter);
  const output = show ? 'pipe' : 2;
  const child = spawn(program, args, {
    cwd: ROOT,
    env: { ...process.env, PATH, ...env },
    stdio: ['ignore', output, output],
  });
  for (const input of [child.stdout, child.stderr]) {
    if (input && show) createInterface({ input }).on('line', show);
  }
  const [code, signal] = (await once(child, 'close')) as [number | null, string | null];
  if (code !== 0) throw new Error(`"${program} ${args.join(' ')}" ended with ${code ?? signal}`);
}
