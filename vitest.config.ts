import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const root = fileURLToPath(new URL('.', import.meta.url));

export default defineConfig({
  resolve: {
    alias: [
      { find: /^@\//, replacement: `${root}src/` },
      { find: /^@(core|evidence|server|viewer|dev|test)\//, replacement: `${root}$1/` },
    ],
  },
  test: {
    reporters: ['default', './test/support/retry-reporter.ts'],
    setupFiles: ['test/support/seed-properties.ts'],
    testTimeout: 240_000,
    hookTimeout: 120_000,
    projects: Object.entries({
      unit: ['{core,evidence,server,viewer,dev,src,scripts}/**/*.test.ts'],
      api: ['test/api/**/*.test.ts'],
      evidence: ['test/evidence/**/*.test.ts'],
      operations: ['test/operations/**/*.test.ts'],
      browser: ['test/{acceptance,browser}/**/*.test.ts'],
      interop: ['test/interop/**/*.test.ts'],
    }).map(([name, include]) => ({
      extends: true,
      test: { name, include, retry: name === 'browser' && process.env.CI ? 1 : 0 },
    })),
  },
});
