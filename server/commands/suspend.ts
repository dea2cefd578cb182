import { readDataSettings } from '@server/platform/settings/read-settings';
import { Command } from 'commander';
import { parseEmail } from './parse-email';

async function changeAccount(email: string, isSuspended: boolean): Promise<void> {
  const settings = readDataSettings(process.env);
  const { setSuspended } = await import('@server/operations/set-suspended');
  await setSuspended(settings, email, isSuspended);
}

export function suspendCommand(): Command {
  return new Command('suspend')
    .description('stop an account at once, on every server')
    .argument('<email>', 'the account’s address', parseEmail)
    .action(async (email: string) => {
      await changeAccount(email, true);
      console.log(`Suspended ${email}. Its sessions and API tokens have been revoked.`);
    });
}

export function reinstateCommand(): Command {
  return new Command('reinstate')
    .description('let a suspended account sign in again')
    .argument('<email>', 'the account’s address', parseEmail)
    .action(async (email: string) => {
      await changeAccount(email, false);
      console.log(`${email} can sign in. Any mail and webhooks that were held now go out.`);
    });
}
