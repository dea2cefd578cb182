import { toLine } from '@core/text';
import type { Suspended } from '@server/operations/set-suspended';
import { readDataSettings } from '@server/platform/settings/read-settings';
import { SetupError } from '@server/platform/setup-error';
import { Command } from 'commander';
import { parseEmail } from './parse-email';

function whoIsNamed(email?: string, team?: string): Suspended {
  if (email && !team) return { email };
  if (team && !email) return { team };
  throw new SetupError('Give either an account’s address or --team.');
}

function changeCommand(
  name: string,
  isSuspended: boolean,
  report: (who: Suspended) => string,
): Command {
  return new Command(name)
    .argument('[email]', 'the account’s address', parseEmail)
    .option('--team <team>', 'a team’s name or id, in place of an address', toLine)
    .action(async (email: string | undefined, { team }: { team?: string }) => {
      const who = whoIsNamed(email, team);
      const settings = readDataSettings(process.env);
      const { setSuspended } = await import('@server/operations/set-suspended');
      await setSuspended(settings, who, isSuspended);
      console.log(report(who));
    });
}

export function suspendCommand(): Command {
  return changeCommand('suspend', true, who =>
    'team' in who
      ? `Suspended ${who.team}. It cannot send or invite, and its mail is held.`
      : `Suspended ${who.email}. Its sessions and API tokens have been revoked.`,
  ).description('stop an account, or a team’s sending, at once on every server');
}

export function reinstateCommand(): Command {
  return changeCommand('reinstate', false, who =>
    'team' in who
      ? `${who.team} can send again. Any mail that was held now goes out.`
      : `${who.email} can sign in. Any mail and webhooks that were held now go out.`,
  ).description('undo the suspension of an account or a team');
}
