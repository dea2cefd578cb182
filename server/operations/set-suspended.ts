import { systemClock } from '@core/clock';
import type { DataSettings } from '@server/platform/settings/settings';
import { reinstateAccount, suspendAccount } from '@server/store/accounts/suspension';
import { openInstall } from './open-install';

/** The servers may be running: each reads the change at the account's next call or job. */
export async function setSuspended(
  settings: DataSettings,
  email: string,
  isSuspended: boolean,
): Promise<void> {
  const database = await openInstall(settings);
  const change = isSuspended ? suspendAccount : reinstateAccount;
  await change({ database, clock: systemClock }, email).finally(() => database.destroy());
}
