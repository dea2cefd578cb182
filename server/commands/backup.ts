import { backUp, restore } from '@server/operations/backup';
import { readDataSettings } from '@server/platform/settings/read-settings';
import { Command } from 'commander';

export function backupCommand(): Command {
  return new Command('backup')
    .description('copy a one-machine install, running or not: database, files and trust')
    .argument('<folder>', 'a new or empty folder')
    .action(async (folder: string) => {
      await backUp(readDataSettings(process.env), folder);
      console.log(`Backed up to ${folder}`);
    });
}

export function restoreCommand(): Command {
  return new Command('restore')
    .description('restore a backup into an empty LACRE_DATA_DIR')
    .argument('<folder>', 'what "lacre backup" wrote')
    .action(async (folder: string) => {
      const takenAt = await restore(readDataSettings(process.env), folder);
      console.log(`Restored the backup taken at ${takenAt}. Check it with "lacre audit".`);
    });
}
