import { readSettings } from '@server/platform/settings/read-settings';
import { Command } from 'commander';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

/** This file lies two folders below the package's root, as source and once bundled. */
const PACKAGED_WEB_FOLDER = join(import.meta.dirname, '../../dist/web');

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  if (existsSync(PACKAGED_WEB_FOLDER)) settings.webFolder ??= PACKAGED_WEB_FOLDER;
  const stopAsked = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const { startServer } = await import('../start-server');
  const server = await startServer(settings);

  await stopAsked;
  server.services.log.info('Stopping');
  await server.close();
  process.exit();
}

export function serveCommand(): Command {
  return new Command('serve').description('run the server').action(serve);
}
