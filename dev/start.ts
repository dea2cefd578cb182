import { describeError } from '@server/platform/describe-error';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildWeb } from '../scripts/build-app';
import { ROOT } from '../scripts/run';
import { startSandbox } from './sandbox';

// The others could aim the sandbox at a real database, store or authority.
const PASSED_SETTINGS = {
  LACRE_LOG_LEVEL: 'warn',
  LACRE_BROWSER_SIGNING: '',
  LACRE_ALLOW_PRIVATE_WEBHOOKS: '',
  LACRE_TIMEOUT_MS: '',
  LACRE_PDF_WORKERS: '',
};

async function start(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const passed = Object.entries(PASSED_SETTINGS).map(([name, usual]) => [
    name,
    process.env[name] ?? usual,
  ]);
  const dataDir = path.resolve(process.env.LACRE_DATA_DIR || path.join(ROOT, '.sandbox'));

  await buildWeb();
  const sandbox = await startSandbox({
    dataDir,
    port: Number(process.env.PORT || 4151),
    extraTrustFolder: process.env.LACRE_SANDBOX_TRUST,
    lan: values.lan,
    env: { ...Object.fromEntries(passed), LACRE_WEB_DIR: path.join(ROOT, 'dist/web') },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void sandbox.close().finally(() => process.exit()));
  }

  console.log(`
Lacre's sandbox is running. What it signs has no legal value.

  App       ${sandbox.url}
  Console   ${sandbox.consoleUrl}   test logins, their codes, credentials, a sample contract
  Data      ${dataDir}

Ctrl+C stops it.`);
}

await start().catch((error: unknown) => {
  console.error(`The sandbox could not start. ${describeError(error)}`);
  process.exit(1);
});
