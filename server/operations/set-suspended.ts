import { systemClock } from '@core/clock';
import { createLog } from '@server/platform/log';
import type { DataSettings } from '@server/platform/settings/settings';
import { openWakeups } from '@server/platform/wakeups/wakeups';
import { reinstateAccount, suspendAccount } from '@server/store/accounts/suspension';
import { openInstall } from './open-install';

/** The servers may be running: each reads the change at the account's next call or job. */
export async function setSuspended(
  settings: DataSettings,
  email: string,
  isSuspended: boolean,
): Promise<void> {
  const database = await openInstall(settings);
  try {
    const wakeups = await openWakeups(settings.database, createLog('error'));
    const change = isSuspended ? suspendAccount : reinstateAccount;
    await change({ database, wakeups, clock: systemClock }, email).finally(wakeups.close);
  } finally {
    await database.destroy();
  }
}
