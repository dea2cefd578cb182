import type { ClosingEffects } from '@core/schemas/account';
import type * as Accounts from '@server/operations/accounts';
import { readSettings } from '@server/platform/settings/read-settings';
import { SetupError } from '@server/platform/setup-error';
import { Command } from 'commander';
import { parseEmail } from './parse-email';

const TEAM_OUTCOMES = {
  leaves: 'an admin takes over their envelopes',
  ends: 'it ends, as it has no other member',
  needs_admin: 'they are its only admin, and must first make someone else one',
};

async function withHolder(
  email: string,
  use: (accounts: typeof Accounts, holder: Accounts.Holder) => Promise<void>,
): Promise<void> {
  const settings = readSettings(process.env);
  const accounts = await import('@server/operations/accounts');
  await accounts.withHolder(settings, email, holder => use(accounts, holder));
}

function describeEffects({ draftCount, voidedCount, awaitedCount, teams }: ClosingEffects): string {
  return [
    `Drafts to delete: ${draftCount}`,
    `Open envelopes of their own to void: ${voidedCount}`,
    `Others’ envelopes that await them: ${awaitedCount}`,
    ...teams.map(({ name, outcome }) => `Team ${name}: ${TEAM_OUTCOMES[outcome]}`),
  ].join('\n');
}

export function accountCommand(): Command {
  const account = new Command('account').description('answer a person’s request about their data');
  const about = (name: string, description: string): Command =>
    account.command(name).description(description).argument('<email>', 'their address', parseEmail);

  about('export', 'write all that is held of them to a ZIP')
    .argument('<file>', 'the ZIP to make')
    .action(async (email: string, file: string) => {
      await withHolder(email, (accounts, holder) => accounts.exportTo(holder, file));
      console.log(`Wrote the data of ${email} to ${file}.`);
    });

  about('close', 'close their account for good, and keep sent envelopes as evidence')
    .option('--yes', 'do it; without this, only say what it would do')
    .action((email: string, { yes }: { yes?: boolean }) =>
      withHolder(email, async (accounts, holder) => {
        console.log(describeEffects(await accounts.effectsOfClosing(holder)));
        if (!yes) throw new SetupError('Nothing was changed. To close it for good, add --yes.');
        const left = await accounts.close(holder);
        console.log(`Closed ${email}. Sent envelopes that name them are kept as evidence.`);
        if (left > 0)
          console.log(`Envelopes left for the server to delete, void or update: ${left}`);
      }),
    );

  about('sign-out', 'end their sessions on every device').action(async (email: string) => {
    await withHolder(email, (accounts, holder) => accounts.signOut(holder));
    console.log(`Signed ${email} out everywhere. Their API tokens still work.`);
  });
  return account;
}
