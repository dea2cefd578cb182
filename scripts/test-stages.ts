import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './run';

const SLOWEST_FILES = 15;
const LINES_REPEATED = 120;

export interface Stage {
  name: string;
  seconds: number;
  failed: boolean;
  lines: string[];
}

/** In the JSON report that vitest and jest both write. */
export interface FileResult {
  name: string;
  status: string;
  startTime: number;
  endTime: number;
  assertionResults: { fullName: string; status: string }[];
}

/** Stages run side by side, so each line shows whose it is. One that fails stops no other. */
export async function runStage(
  name: string,
  work: (show: (line: string) => void) => Promise<unknown>,
): Promise<Stage> {
  const start = performance.now();
  const lines: string[] = [];
  function show(line: string): void {
    lines.push(line);
    console.error(`${name} | ${line}`);
  }
  let failed = false;
  try {
    await work(show);
  } catch (error) {
    failed = true;
    show(String(error));
  }
  return { name, seconds: (performance.now() - start) / 1000, failed, lines };
}

/** A runner that crashed has written no report. */
export function filesInReport(report: string): FileResult[] {
  return existsSync(report) ? JSON.parse(readFileSync(report, 'utf8')).testResults : [];
}

const timed = (seconds: number, what: string): string =>
  `${seconds.toFixed(0).padStart(6)} s  ${what}`;

function failuresIn({ name, status, assertionResults }: FileResult): string[] {
  if (status !== 'failed') return [];
  const tests = assertionResults.filter(test => test.status === 'failed');
  return [`  ${path.relative(ROOT, name)}`, ...tests.map(({ fullName }) => `    ${fullName}`)];
}

/** How a run ends: what failed stages last said, where the time went, and the verdict. */
export function summaryOf(stages: Stage[], files: FileResult[], seconds: number): string {
  const failed = stages.filter(stage => stage.failed);
  const slowest = files
    .map(({ name, startTime, endTime }) => ({ name, seconds: (endTime - startTime) / 1000 }))
    .sort((a, b) => b.seconds - a.seconds)
    .slice(0, SLOWEST_FILES);
  return [
    ...failed.flatMap(({ name, lines }) => [
      `\nThe end of ${name}:`,
      ...lines.slice(-LINES_REPEATED),
    ]),
    '\nSlowest files:',
    ...slowest.map(file => timed(file.seconds, path.relative(ROOT, file.name))),
    '\nStages, which overlap:',
    ...stages.map(stage => timed(stage.seconds, stage.name)),
    timed(seconds, 'in all'),
    failed.length > 0 ? `\nFAILED: ${failed.map(({ name }) => name).join(', ')}` : '\nPassed.',
    ...files.flatMap(failuresIn),
  ].join('\n');
}
