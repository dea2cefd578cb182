import { readDataSettings } from '@server/platform/settings/read-settings';
import { Command } from 'commander';

const PROGRESS_EVERY_FILES = 500;

function showProgress(count: number): void {
  if (count % PROGRESS_EVERY_FILES === 0) console.error(`${count} files are in the bucket`);
}

async function move(): Promise<void> {
  const target = readDataSettings(process.env);
  const source = readDataSettings({ LACRE_DATA_DIR: target.dataDir });
  const { moveInstall } = await import('@server/operations/move');
  const { files, rows } = await moveInstall(source, target, showProgress);
  console.log(`Copied ${rows} rows and ${files} files. Check them with "lacre audit".`);
}

export function moveCommand(): Command {
  return new Command('move')
    .description('copy a stopped install from LACRE_DATA_DIR to PostgreSQL and the bucket')
    .action(move);
}
