import { MAX_PACKAGE_BYTES } from '@core/limits';
import { build } from 'esbuild';
import { expect, test } from 'vitest';
import { MAX_UNPACKED_BYTES } from './archive';

test('no rule of the product runs in the verifier, however indirectly', async () => {
  const { metafile } = await build({
    entryPoints: ['evidence/verify/verify-file.ts'],
    bundle: true,
    platform: 'node',
    packages: 'external',
    metafile: true,
    write: false,
  });
  const fromCore = Object.keys(metafile.inputs).filter(file => file.startsWith('core/'));
  // These two only help to word a report, once its verdict is settled.
  expect(fromCore.filter(file => !/^core\/(format-\d+|encoding)\//.test(file)).sort()).toEqual([
    'core/pdf-header.ts',
    'core/text.ts',
  ]);
});

test('the verifier unpacks the largest evidence file that the product can make', () => {
  expect(MAX_UNPACKED_BYTES).toBeGreaterThanOrEqual(MAX_PACKAGE_BYTES);
});
