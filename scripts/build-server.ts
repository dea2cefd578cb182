import { build } from 'esbuild';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { dependencies } from '../package.json';
import { ROOT } from './run';

/** Bundled CommonJS packages still call `require` for Node's own modules. */
const REQUIRE =
  "import { createRequire as requireFrom } from 'node:module';" +
  'const require = requireFrom(import.meta.url);';

export async function buildServer(output = 'dist/server'): Promise<void> {
  const outdir = path.resolve(ROOT, output);
  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      lacre: 'server/lacre.ts',
      'pdf-worker': 'server/platform/pdf-work/pdf-worker.ts',
      'seal-worker': 'server/platform/pdf-work/seal-worker.ts',
    },
    outdir,
    tsconfig: 'tsconfig.node.json',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20.19',
    external: [...Object.keys(dependencies), 'pg-native'],
    banner: { js: REQUIRE },
    logLevel: 'warning',
  });
}
