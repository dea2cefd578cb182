import { build, type Format } from 'esbuild';
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { PACK_END, PACKS, type Pack, type PackIndex } from '../viewer/packs';
import { lightSans } from './light-sans';
import { ROOT } from './run';

function folderOf(name: string): string {
  return path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
}

const PDFJS = folderOf('pdfjs-dist');
const ARIMO = folderOf('@expo-google-fonts/arimo');

const ARIMO_STYLES: Record<string, string> = {
  Regular: '400Regular',
  Bold: '700Bold',
  Italic: '400Regular_Italic',
  BoldItalic: '700Bold_Italic',
};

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

/**
 * Answers for pdf.js's Liberation Sans. That is version 1.07.4, which is under the GPL although the
 * file beside it gives the Open Font License.
 */
function sansFiles(style: string): Files {
  const arimo = ARIMO_STYLES[style];
  const font = lightSans(readFileSync(path.join(ARIMO, `${arimo}/Arimo_${arimo}.ttf`)));
  return [
    ['standard_fonts/LICENSE_ARIMO', readFileSync(path.join(ARIMO, 'LICENSE_FONT'))],
    [`standard_fonts/LiberationSans-${style}.ttf`, font],
  ];
}

function fontFiles(name: string): Files {
  return name.startsWith('Foxit')
    ? pdfjsFiles('standard_fonts', new RegExp(`^${name}\\.|LICENSE_FOXIT`))
    : sansFiles(name.replace('LacreSans-', ''));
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
