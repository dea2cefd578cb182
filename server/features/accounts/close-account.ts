import type { CallersWrite } from '@server/consequences/change-envelope';
import { resumeHeldJobs } from '@server/platform/jobs/job-table';
import type { UserRow } from '@server/schema/account-rows';
import { endSessions } from '@server/store/accounts/end-sessions';
import { topicOfFeed } from '@server/store/change-signals';
import { lockMembers } from '@server/store/teams/team-access';
import { leaveAllTeams } from '@server/workflows/leave-teams';
import { removeTemplatesOf } from '@server/workflows/remove-templates';
import { leaveEnvelopes } from './leave-envelopes';

/** All before anything is changed, and in the order that other writes take: teams, then envelopes. */
async function lockTeamsAndEnvelopes({ transaction, caller }: CallersWrite): Promise<void> {
  const places = transaction
    .selectFrom('members')
    .select('teamId')
    .where('email', '=', caller.email);
  for (const { teamId } of await places.orderBy('teamId').execute()) {
    await lockMembers(transaction, teamId);
  }
  const ids = transaction
    .selectFrom('participants')
    .select('envelopeId as id')
    .where('email', '=', caller.email)
    .union(transaction.selectFrom('envelopes').select('id').where('assigneeId', '=', caller.id));
  const envelopes = transaction.selectFrom('envelopes').select('id').where('id', 'in', ids);
  await envelopes.orderBy('id').forUpdate().execute();
}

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
export async function closeAccount(call: CallersWrite & { caller: UserRow }): Promise<void> {
  const { services, transaction, caller } = call;
  await removeTemplatesOf(call, caller.id);
  await lockTeamsAndEnvelopes(call);
  await endSessions(call, caller, 'account_closed');
  // Those that it made for a team end as it leaves, which that team's log records.
  for (const table of ['accessTokens', 'webhooks'] as const) {
    const made = transaction.deleteFrom(table).where('userId', '=', caller.id);
    await made.where('teamId', 'is', null).execute();
  }
  await transaction.deleteFrom('idempotentReplies').where('userId', '=', caller.id).execute();
  await leaveEnvelopes(call);
  // Without their name, which the log of a team that only invited them has never had.
  await leaveAllTeams({ ...call, caller: { ...caller, fullName: '' } });
  await eraseProfile(call);
  await forgetAddress(call);
  if (caller.suspendedAt) await resumeHeldJobs(transaction, services.clock());
}
