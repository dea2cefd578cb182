import path from 'node:path';
import { buildIcons } from './build-icons';
import { buildViewer } from './build-viewer';
import { compressWeb } from './compress-web';
import { ROOT, run } from './run';
import { whenChanged } from './when-changed';

const APP_SOURCES = [
  'src',
  'core',
  'viewer',
  'assets',
  'public',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package.json',
  'tsconfig.json',
  'scripts/build-app.ts',
  'scripts/compress-web.ts',
];

const VIEWER_SOURCES = [
  'viewer',
  'scripts/build-viewer.ts',
  'scripts/light-sans.ts',
  'scripts/sans-letters.ts',
  'scripts/standard-encoding.ts',
];
const ICON_SOURCES = ['src', 'scripts/build-icons.ts', 'scripts/spelled-names.ts'];

const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

async function exportApp(
  output: string,
  options: string[],
  finish?: (folder: string) => Promise<void>,
): Promise<void> {
  await whenChanged('assets/viewer.html', VIEWER_SOURCES, buildViewer);
  await whenChanged('assets/icons', ICON_SOURCES, buildIcons);
  await whenChanged(output, APP_SOURCES, async () => {
    await run('expo', ['export', '--output-dir', output, ...options], EXPO_ENV);
    await finish?.(path.join(ROOT, output));
  });
}

export function buildWeb(): Promise<void> {
  return exportApp('dist/web', ['--platform', 'web'], compressWeb);
}

/** The phones' JavaScript, with the source maps that list what went into it. */
export function buildPhoneBundles(): Promise<void> {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  return exportApp('dist/phone', [
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    ...bytecode,
  ]);
}
