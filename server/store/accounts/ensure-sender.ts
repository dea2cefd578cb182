import { LacreError } from '@core/errors';
import type { Caller } from '@core/rules/state';
import type { Database } from '@server/platform/database/database';
import type { Settings } from '@server/platform/settings/settings';
import { readTeam } from '../teams/team-access';

interface Sender {
  services: { settings: Settings };
  transaction: Database;
  caller: Caller;
}

export function isSender({ senders }: Settings, email: string): boolean {
  const domain = email.slice(email.lastIndexOf('@'));
  return !senders || senders.includes(email) || senders.includes(domain);
}

/** Each envelope spends the operator's storage, mail and paid records. */
export function ensureSender(settings: Settings, email: string): void {
  if (!isSender(settings, email)) throw new LacreError('sender_not_allowed');
}

/** An allowed sender founded each team, so its members need no more than their place in it. */
export async function ensureMaySend(
  { services, transaction, caller }: Sender,
  teamId: string | null,
): Promise<void> {
  if (!teamId) return ensureSender(services.settings, caller.email);
  // Their removal waits for this commit, and so hands over what it makes.
  await transaction
    .selectFrom('members')
    .select('id')
    .where('teamId', '=', teamId)
    .where('email', '=', caller.email)
    .forKeyShare()
    .execute();
  const { suspendedAt } = await readTeam(transaction, caller, teamId, 'send');
  if (suspendedAt) throw new LacreError('team_suspended');
}
