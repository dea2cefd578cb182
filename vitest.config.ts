import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const root = fileURLToPath(new URL('.', import.meta.url));
const testsIn = (folders: string[]): string[] => folders.map(folder => `${folder}/**/*.test.ts`);

const BROWSER = ['test/acceptance', 'test/browser'];
const SERVER = ['test/operations', 'test/evidence', 'test/api', 'server', 'evidence', 'dev'];

/** A replaced module would outlive its file, and a process's memory holds what others left. */
const NEEDS_OWN_PROCESS = /\bvi\.(mock|doMock)\(|\bprocess\.(resourceUsage|memoryUsage)\b/;
const alone = [...BROWSER, ...SERVER]
  .flatMap(folder => readdirSync(root + folder, { recursive: true }).map(at => `${folder}/${at}`))
  .filter(file => file.endsWith('.test.ts'))
  .filter(file => NEEDS_OWN_PROCESS.test(readFileSync(root + file, 'utf8')));

// Loading the server's libraries takes seconds, so these files take turns in a worker.
const sharingWorkers = { isolate: false, exclude: alone };

/** On a clean clone vitest goes by each file's size, which says little of these. */
const SLOW =
  /every-|acceptance\/|credential-faults|batch-sign|stock-tools|marks|odd-pdfs|fuzz|access-matrix|crashes|outages/;

/** Project by project, since a worker is kept only within one. */
class SlowestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const rank = ({ project, moduleId }: TestSpecification): number =>
      2 * this.ctx.projects.indexOf(project) + (SLOW.test(moduleId) ? 0 : 1);
    return (await super.sort(files)).sort((a, b) => rank(a) - rank(b));
  }
}

export default defineConfig({
  resolve: {
    alias: [
      { find: /^@\//, replacement: `${root}src/` },
      { find: /^@(core|evidence|server|viewer|dev|test)\//, replacement: `${root}$1/` },
    ],
  },
  test: {
    reporters: ['default', './test/support/retry-reporter.ts'],
    setupFiles: ['test/support/fresh-modules.ts', 'test/support/seed-properties.ts'],
    sequence: { sequencer: SlowestFirst, setupFiles: 'list' },
    testTimeout: 240_000,
    hookTimeout: 120_000,
    projects: [
      {
        name: 'browser',
        include: testsIn(BROWSER),
        retry: process.env.CI ? 1 : 0,
        ...sharingWorkers,
      },
      { name: 'server', include: testsIn(SERVER), ...sharingWorkers },
      { name: 'isolated', include: [...testsIn(['core', 'viewer', 'src', 'scripts']), ...alone] },
      { name: 'interop', include: testsIn(['test/interop']) },
    ].map(test => ({ extends: true, test })),
  },
});
