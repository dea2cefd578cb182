import type { CallersWrite } from '@server/consequences/change-envelope';
import { endSessions } from '@server/store/accounts/end-sessions';
import { signalChange } from '@server/store/change-signals';

export async function signOutEverywhere(call: CallersWrite): Promise<void> {
  await endSessions(call, call.caller, 'signed_out_everywhere');
  // Each device that is waiting for news wakes, and finds its token refused.
  await signalChange(call, [call.caller.email], { subject: 'account' });
}
