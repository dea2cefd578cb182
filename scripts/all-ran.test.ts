import { folderForTest } from '@test/support/platform';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { ensureAllRan, testFilesIn } from './all-ran';

it('finds test files in any folder of the source, however they are named', () => {
  const root = folderForTest();
  const tests = ['bench/a.test.ts', 'core/deep/b.test.tsx', 'c.spec.js'];
  const others = ['core/b.ts', 'bench/node_modules/d.test.js', 'test/interop/e.test.ts'];
  for (const file of [...tests, ...others].map(name => path.join(root, name))) {
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, '');
  }
  expect(testFilesIn(root).sort()).toEqual(tests.map(name => path.join(root, name)).sort());
});

it('refuses a run of no file, and one that left a file out', () => {
  expect(() => ensureAllRan([], [])).toThrow('No test file matches');
  expect(() => ensureAllRan(['a', 'b'], ['a', 'a'])).toThrow('ran b.');
  expect(() => ensureAllRan(['a', 'b'], ['b', 'a'])).not.toThrow();
});
