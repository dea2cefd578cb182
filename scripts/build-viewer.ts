import { build, type Format } from 'esbuild';
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { PACK_END, PACKS, type Pack, type PackIndex } from '../viewer/packs';
import { ROOT } from './run';
import { unhinted } from './unhint-font';

const PDFJS = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

type Files = [path: string, bytes: Buffer][];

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

function pdfjsFiles(folder: string, pattern: RegExp): Files {
  const names = readdirSync(path.join(PDFJS, folder)).filter(name => pattern.test(name));
  return names.map(name => [`${folder}/${name}`, readFileSync(path.join(PDFJS, folder, name))]);
}

function fontFiles(name: string): Files {
  const licence = name.startsWith('Foxit') ? 'LICENSE_FOXIT' : 'LICENSE_LIBERATION';
  const files = pdfjsFiles('standard_fonts', new RegExp(`^${name}\\.|${licence}`));
  return files.map(([file, bytes]) => [file, file.endsWith('.ttf') ? unhinted(bytes) : bytes]);
}

/** Each goes with its licence. pdf.js's colour profiles are left out: it would need a network. */
async function filesOf(pack: Pack): Promise<Files> {
  switch (pack) {
    case 'button-states':
      return [['button-states.js', Buffer.from(await bundle('viewer/button-states.ts', 'esm'))]];
    case 'cmaps':
      return pdfjsFiles('cmaps', /./);
    case 'jbig2':
      return pdfjsFiles('wasm', /jbig2/i);
    case 'openjpeg':
      return pdfjsFiles('wasm', /OPENJPEG|openjpeg\.wasm/);
    case 'openjpeg-script':
      return pdfjsFiles('wasm', /OPENJPEG|openjpeg.*\.js/);
    default:
      return fontFiles(pack);
  }
}

async function makePacks(): Promise<{ packs: Map<Pack, Buffer>; index: PackIndex }> {
  const packs = new Map<Pack, Buffer>();
  const index: PackIndex = {};
  for (const pack of PACKS) {
    const files = await filesOf(pack);
    let end = 0;
    for (const [name, bytes] of files) index[name] = [pack, end, (end += bytes.length)];
    packs.set(pack, Buffer.concat([...files.map(([, bytes]) => bytes), Buffer.from(PACK_END)]));
  }
  return { packs, index };
}

/** The PDF viewer: a page that may reach nothing, and the packs that it asks the app for. */
export async function makeViewer(): Promise<{ page: string; packs: Map<Pack, Buffer> }> {
  const [script, worker, style, { packs, index }] = await Promise.all([
    bundle('viewer/main.ts'),
    bundle('viewer/worker.ts'),
    bundle('viewer/viewer.css'),
    makePacks(),
  ]);
  const policy = [
    "default-src 'none'",
    // Only the page's own script can make a blob, which it does of its worker and the packs' scripts.
    `script-src ${hashSource(script)} blob: 'wasm-unsafe-eval'`,
    `style-src ${hashSource(style)}`,
    'worker-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ];
  const page = [
    '<!doctype html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<style>${style}</style></head><body>`,
    dataBlock('worker', worker),
    dataBlock('packs', JSON.stringify(index)),
    `<script>${script}</script>`,
    '</body></html>',
  ].join('\n');
  return { page, packs };
}

export async function buildViewer(): Promise<void> {
  const { page, packs } = await makeViewer();
  const folder = path.join(ROOT, 'assets/viewer');
  mkdirSync(folder, { recursive: true });
  for (const [pack, bytes] of packs) writeFileSync(path.join(folder, `${pack}.pack`), bytes);
  writeFileSync(`${folder}.html`, page);
}
