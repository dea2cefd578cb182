import { buildViewer } from './build-viewer';
import { run } from './run';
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
];

async function exportApp(
  output: string,
  options: string[],
  env: Record<string, string> = {},
): Promise<void> {
  await whenChanged('assets/viewer.html', ['viewer', 'scripts/build-viewer.ts'], buildViewer);
  await whenChanged(output, APP_SOURCES, () =>
    run('expo', ['export', '--output-dir', output, ...options], {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      CI: '1',
      ...env,
    }),
  );
}

export function buildWeb(): Promise<void> {
  return exportApp('dist/web', ['--platform', 'web']);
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
