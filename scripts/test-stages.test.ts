import path from 'node:path';
import { expect, it, vi } from 'vitest';
import { ROOT, run } from './run';
import { runStage, summaryOf } from './test-stages';

vi.spyOn(console, 'error').mockImplementation(() => {});

const stageOf = (name, script) => runStage(name, show => run('node', ['-e', script], {}, show));
const fileOf = (name, seconds, status = 'passed') => ({
  name: path.join(ROOT, name),
  status,
  startTime: 0,
  endTime: seconds * 1000,
  assertionResults: [{ fullName: `a test of ${name}`, status }],
});

it('ends with what a failed stage said, and names the failed tests last', async () => {
  const stages = await Promise.all([
    stageOf('good', 'console.log("all is well")'),
    stageOf('bad', 'console.log("said"); console.error("complained"); process.exitCode = 3'),
  ]);
  expect(stages.map(({ failed }) => failed)).toEqual([false, true]);

  const summary = summaryOf(stages, [fileOf('quick.ts', 2, 'failed'), fileOf('slow.ts', 70)], 72);
  for (const line of [/^said$/m, /^complained$/m, /ended with 3$/m]) expect(summary).toMatch(line);
  expect(summary).not.toContain('all is well');
  expect(summary).toMatch(/70 s {2}slow\.ts\n +2 s {2}quick\.ts/);
  expect(summary).toMatch(/FAILED: bad\n +quick\.ts\n +a test of quick\.ts$/);
});

it.each([
  ['is killed', () => stageOf('killed', 'process.kill(process.pid, "SIGKILL")')],
  ['cannot start', () => runStage('absent', show => run('./no-such-program', [], {}, show))],
])('fails a stage whose program %s', async (_, start) => {
  expect((await start()).failed).toBe(true);
});
