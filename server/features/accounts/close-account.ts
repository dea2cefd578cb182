import type { CallersWrite } from '@server/consequences/change-envelope';
import { resumeHeldJobs } from '@server/platform/jobs/job-table';
import { endSessions } from '@server/store/accounts/end-sessions';
import { topicOfFeed } from '@server/store/change-signals';
import { leaveAllTeams } from '@server/workflows/leave-teams';
import { removeTemplatesOf } from '@server/workflows/remove-templates';
import { leaveEnvelopes, lockEnvelopesOf } from './leave-envelopes';

async function forgetAddress({ services, transaction, caller }: CallersWrite): Promise<void> {
  const { email } = caller;
  // An envelope that was sent while the account was closing is for the address's next holder.
  const justSent = transaction
    .selectFrom('participants')
    .select('envelopeId')
    .where('email', '=', email)
    .where('accountClosed', '=', 0);
  await transaction
    .deleteFrom('inboxEntries')
    .where('email', '=', email)
    .where('envelopeId', 'not in', justSent)
    .execute();
  for (const table of ['feeds', 'feedEntries', 'changeSignals'] as const) {
    await transaction.deleteFrom(table).where('email', '=', email).execute();
  }
  // Each device that is waiting for news wakes, and finds its token refused.
  await services.wakeups.publish(transaction, [topicOfFeed(email)]);
}

/** Envelopes and comments name the account by its id, so its row stays, saying nothing of anyone. */
async function eraseProfile({ services, transaction, caller }: CallersWrite): Promise<void> {
  const closedAt = services.clock().toISOString();
  const blank = { fullName: '', taxId: null, locale: 'es', suspendedAt: null } as const;
  await transaction
    .updateTable('users')
    .set({ ...blank, email: `closed:${caller.id}`, closedAt })
    .where('id', '=', caller.id)
    .execute();
}

/** All of it or none. The transaction must hold the account's lock. */
export async function closeAccount(
  call: CallersWrite & { caller: { suspendedAt: string | null } },
): Promise<void> {
  const { services, transaction, caller } = call;
  await removeTemplatesOf(call, caller.id);
  await endSessions(call, caller, 'account_closed');
  for (const table of ['accessTokens', 'webhooks', 'idempotentReplies'] as const) {
    await transaction.deleteFrom(table).where('userId', '=', caller.id).execute();
  }
  await lockEnvelopesOf(call);
  await leaveEnvelopes(call);
  await leaveAllTeams(call);
  await eraseProfile(call);
  await forgetAddress(call);
  if (caller.suspendedAt) await resumeHeldJobs(transaction, services.clock());
}
