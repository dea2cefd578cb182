import { systemClock } from '@core/clock';
import type { DataSettings } from '@server/platform/settings/settings';
import {
  reinstateAccount,
  setTeamSuspended,
  suspendAccount,
} from '@server/store/accounts/suspension';
import { openInstall } from './open-install';

export type Suspended = { email: string } | { team: string };

/** The servers may be running: each reads the change at its next call or job. */
export async function setSuspended(
  settings: DataSettings,
  who: Suspended,
  isSuspended: boolean,
): Promise<void> {
  const needs = { database: await openInstall(settings), clock: systemClock };
  const changeAccount = isSuspended ? suspendAccount : reinstateAccount;
  const change =
    'team' in who
      ? setTeamSuspended(needs, who.team, isSuspended)
      : changeAccount(needs, who.email);
  await change.finally(() => needs.database.destroy());
}
