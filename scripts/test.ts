import { buildPhoneBundles, buildWeb } from './build-app';
import { buildServer } from './build-server';
import { run } from './run';
import { BROWSER, CHECKING_TOOLS, ensureSystemTools } from './tools';

// Words after `npm test --` pick test files by path, and leave out lint and types.
const filters = process.argv.slice(2);
const picked = filters.length > 0 ? ['--passWithNoTests', ...filters] : [];

await ensureSystemTools([BROWSER, ...CHECKING_TOOLS]);
await Promise.all([buildWeb(), buildServer()]);
if (filters.length === 0) {
  await Promise.all([run('npm', ['run', 'lint']), run('npm', ['run', 'typecheck'])]);
  await buildPhoneBundles();
}
await run('vitest', ['run', '--project=!interop', ...picked]);
await run('jest', picked);
