import { build } from 'esbuild';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { ROOT } from './run';
import { spelledIn } from './spelled-names';

const OUTPUT = path.join(ROOT, 'assets/icons');

/** The font and the table of names that the phones' icon set imports. */
async function wholeSet(): Promise<{ font: Buffer; glyphs: Record<string, number> }> {
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: [createRequire(import.meta.url).resolve('@expo/vector-icons/Ionicons')],
    bundle: true,
    write: false,
    metafile: true,
    packages: 'external',
    loader: { '.js': 'jsx', '.ttf': 'empty' },
  });
  function imported(extension: string): Buffer {
    const file = Object.keys(metafile.inputs).find(name => name.endsWith(extension));
    if (!file) throw new Error(`The icon set imports no ${extension} file`);
    return readFileSync(path.join(ROOT, file));
  }
  return { font: imported('.ttf'), glyphs: JSON.parse(imported('.json').toString()) };
}

function appSource(): string {
  const folder = path.join(ROOT, 'src');
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(name => /(?<!\.test)\.tsx?$/.test(name))
    .map(name => readFileSync(path.join(folder, name), 'utf8'))
    .join('\n');
}

/** The browser's icon set: only the icons that the app's source names. */
export async function buildIcons(): Promise<void> {
  const { font, glyphs } = await wholeSet();
  const isUsed = spelledIn(appSource());
  const used = Object.entries(glyphs).filter(([name]) => isUsed(name));
  const characters = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));
  const subset = await subsetFont(font, characters, { targetFormat: 'woff2' });
  mkdirSync(OUTPUT, { recursive: true });
  writeFileSync(path.join(OUTPUT, 'ionicons.woff2'), subset);
  writeFileSync(path.join(OUTPUT, 'glyphs.json'), JSON.stringify(Object.fromEntries(used)));
}
