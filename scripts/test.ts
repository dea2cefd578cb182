import { mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { ensureAllRan, testFilesIn } from './all-ran';
import { buildPhoneBundles, buildWeb } from './build-app';
import { buildServer } from './build-server';
import { ROOT, run } from './run';
import { filesInReport, runStage, summaryOf, type Stage } from './test-stages';
import { BROWSER, CHECKING_TOOLS, ensureSystemTools } from './tools';

// Words after `npm test --` pick test files by path, and leave out lint and types.
const filters = process.argv.slice(2);
const isWhole = filters.length === 0;
const picked = isWhole ? [] : ['--passWithNoTests', ...filters];

// Tests spend part of their time waiting, so it takes more workers than cores to keep all busy.
const VITEST_WORKERS = Math.floor(availableParallelism() * 1.25);
const JEST_WORKERS = Math.ceil(availableParallelism() / 2);

await ensureSystemTools([BROWSER, ...CHECKING_TOOLS]);
const reports = mkdtempSync(path.join(tmpdir(), 'lacre-reports-'));
const stages: Stage[] = [];

async function passes(...stage: Parameters<typeof runStage>): Promise<boolean> {
  const ended = await runStage(...stage);
  stages.push(ended);
  return !ended.failed;
}

function runTests(runner: string, options: string[]): Promise<boolean> {
  const report = `--outputFile=${path.join(reports, runner)}`;
  return passes(runner, show => run(runner, [...options, report, ...picked], {}, show));
}

async function buildAndRunVitest(): Promise<void> {
  if (!(await passes('web and server builds', () => Promise.all([buildWeb(), buildServer()]))))
    return;
  if (isWhole) await passes('phone export', buildPhoneBundles);
  const reporters = ['default', 'json', './test/support/retry-reporter.ts'];
  await runTests('vitest', [
    ...['run', '--project=!interop', `--maxWorkers=${VITEST_WORKERS}`],
    ...reporters.map(name => `--reporter=${name}`),
  ]);
}

async function checkSource(): Promise<void> {
  for (const script of ['lint', 'typecheck']) {
    await passes(script, show => run('npm', ['run', script], {}, show));
  }
}

await Promise.all([
  buildAndRunVitest(),
  runTests('jest', ['--json', `--maxWorkers=${JEST_WORKERS}`]),
  isWhole && checkSource(),
]);

const files = ['vitest', 'jest'].flatMap(runner => filesInReport(path.join(reports, runner)));
rmSync(reports, { recursive: true });
if (!stages.some(stage => stage.failed)) {
  const ran = files.map(({ name }) => name);
  await passes('files run', async () => ensureAllRan(isWhole ? testFilesIn(ROOT) : [], ran));
}
console.error(summaryOf(stages, files, process.uptime()));
if (stages.some(stage => stage.failed)) process.exitCode = 1;
