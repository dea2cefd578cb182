import { build, type Format } from 'esbuild';
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { ROOT } from './run';

const PDFJS = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const RESOURCE_FOLDERS = ['cmaps', 'standard_fonts', 'wasm'];
// pdf.js can load its colour profiles only over a network, and draws without them.
const UNUSABLE_RESOURCES = /qcms/i;

async function bundle(entryPoint: string, format: Format = 'iife'): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    write: false,
    format,
    target: ['safari16.4', 'chrome110'],
    logOverride: { 'empty-import-meta': 'silent' },
  });
  return outputFiles.map(file => file.text).join('');
}

function hashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

function dataBlock(id: string, text: string): string {
  return `<script type="text/plain" id="${id}">${text}</script>`;
}

function resourceBlocks(folder: string): string[] {
  return readdirSync(path.join(PDFJS, folder))
    .filter(name => !UNUSABLE_RESOURCES.test(name))
    .map(name => {
      const encoding = /^LICENSE|\.js$/.test(name) ? 'utf8' : 'base64';
      return dataBlock(`${folder}/${name}`, readFileSync(path.join(PDFJS, folder, name), encoding));
    });
}

/** The PDF viewer as one page that holds all it needs and may reach nothing else. */
export async function viewerPage(): Promise<string> {
  const [script, worker, buttonStates, style] = await Promise.all([
    bundle('viewer/main.ts'),
    bundle('viewer/worker.ts'),
    bundle('viewer/button-states.ts', 'esm'),
    bundle('viewer/viewer.css'),
  ]);
  const policy = [
    "default-src 'none'",
    // Only the page's own script can make a blob, which it does of the scripts that it holds.
    `script-src ${hashSource(script)} blob: 'wasm-unsafe-eval'`,
    `style-src ${hashSource(style)}`,
    'worker-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ];
  return [
    '<!doctype html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<style>${style}</style></head><body>`,
    dataBlock('worker', worker),
    `<script>${script}</script>`,
    dataBlock('button-states', buttonStates),
    ...RESOURCE_FOLDERS.flatMap(resourceBlocks),
    '</body></html>',
  ].join('\n');
}

export async function buildViewer(): Promise<void> {
  mkdirSync(path.join(ROOT, 'assets'), { recursive: true });
  writeFileSync(path.join(ROOT, 'assets/viewer.html'), await viewerPage());
}
