import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { ROOT } from './run';

function filesUnder(input: string): string[] {
  if (!statSync(input).isDirectory()) return [input];
  return readdirSync(input)
    .sort()
    .filter(name => !name.includes('.test.'))
    .flatMap(name => filesUnder(path.join(input, name)));
}

export function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(input => filesUnder(path.join(ROOT, input)))) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds `output` unless it was last built from these same inputs. Paths start at the root. */
export async function whenChanged(
  output: string,
  inputs: string[],
  build: () => Promise<unknown>,
): Promise<void> {
  const stampFile = path.join(ROOT, 'node_modules/.cache/built', encodeURIComponent(output));
  const current = fingerprint([...inputs, 'package-lock.json']);
  const wasBuilt = existsSync(path.join(ROOT, output)) && existsSync(stampFile);
  if (wasBuilt && readFileSync(stampFile, 'utf8') === current) return;

  console.error(`Building ${output}`);
  rmSync(stampFile, { force: true });
  await build();
  mkdirSync(path.dirname(stampFile), { recursive: true });
  writeFileSync(stampFile, current);
}
