import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildViewer } from './build-viewer';
import { ROOT, run } from './run';

// Expo always adds itself, React and React Native to `dependencies`, which are the server's.
const manifestFile = path.join(ROOT, 'package.json');
const manifest = readFileSync(manifestFile);
process.once('exit', () => writeFileSync(manifestFile, manifest));
process.once('SIGINT', () => process.exit(130));

await buildViewer();
await run('expo', ['prebuild', '--clean', '--no-install']);
