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

/** Each envelope spends the operator's storage, mail and paid records. */
export function ensureSender({ senders }: Settings, email: string): void {
  const domain = email.slice(email.lastIndexOf('@'));
  if (senders && !senders.includes(email) && !senders.includes(domain)) {
    throw new LacreError('sender_not_allowed');
  }
}

/** An allowed sender founded each team, so its members need no more than their place in it. */
export async function ensureMaySend(
  { services, transaction, caller }: Sender,
  teamId: string | null,
): Promise<void> {
  if (teamId) await readTeam(transaction, caller, teamId, 'send');
  else ensureSender(services.settings, caller.email);
}
