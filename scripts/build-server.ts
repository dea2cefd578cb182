import { FAMILIES } from '@evidence/pages/font-files';
import { build } from 'esbuild';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { dependencies } from '../package.json';
import { ROOT } from './run';
import { fingerprint } from './when-changed';

/** Bundled CommonJS packages still call `require` for Node's own modules. */
const REQUIRE =
  "import { createRequire as requireFrom } from 'node:module';" +
  'const require = requireFrom(import.meta.url);';

const WORKERS = {
  'pdf-worker': 'server/platform/pdf-work/pdf-worker.ts',
  'seal-worker': 'server/platform/pdf-work/seal-worker.ts',
  'fill-worker': 'server/platform/pdf-work/fill-worker.ts',
  'sheet-worker': 'server/platform/pdf-work/sheet-worker.ts',
};

const WORKER_SOURCES = [
  'core',
  'evidence',
  'server/platform',
  'scripts/build-server.ts',
  'package-lock.json',
];

async function bundle(entryPoints: Record<string, string>, output: string): Promise<void> {
  const outdir = path.resolve(ROOT, output);
  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints,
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

/** Puts the fonts and their licences where the bundle resolves them, without the other weights. */
async function copyFonts(output: string): Promise<void> {
  const fonts = FAMILIES.flatMap(({ files }) => Object.values(files));
  const licences = fonts.map(font => path.join(font, '../../LICENSE_FONT'));
  for (const file of new Set([...fonts, ...licences])) {
    const installed = path.join('node_modules', file);
    await cp(path.join(ROOT, installed), path.resolve(ROOT, output, installed));
  }
}

export async function buildServer(output = 'dist/server'): Promise<void> {
  await bundle({ lacre: 'server/lacre.ts', ...WORKERS }, output);
  await copyFonts(output);
}

/** The folder of today's workers. From source, each takes seconds to start. */
export async function builtWorkers(): Promise<string> {
  const version = fingerprint(WORKER_SOURCES);
  const folder = path.join(ROOT, 'dist/workers', version.slice(0, 16));
  if (existsSync(folder)) return folder;

  const unfinished = `${folder}-${randomUUID()}`;
  await bundle(WORKERS, unfinished);
  // Another process may have finished the same build first.
  await rename(unfinished, folder).catch(() => rm(unfinished, { recursive: true }));
  return folder;
}
