import type { CallersWrite } from '@server/consequences/change-envelope';
import { resumeHeldJobs } from '@server/platform/jobs/job-table';
import type { UserRow } from '@server/schema/account-rows';
import { contactBookOf } from '@server/schema/contact-rows';
import { endSessions } from '@server/store/accounts/end-sessions';
import { topicOfFeed } from '@server/store/change-signals';
import { leaveTeams, lockAllTeams } from '@server/workflows/leave-teams';
import { removeTemplatesOf } from '@server/workflows/remove-templates';
import { randomUUID } from 'node:crypto';
import { leaveEnvelopes } from './leave-envelopes';

async function lockEnvelopes({ transaction, caller }: CallersWrite): Promise<void> {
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

/** Closing is no way out of a suspension: a blank account holds it, until the operator lifts it. */
async function keepSuspension(
  { services, transaction }: CallersWrite,
  { email, suspendedAt }: UserRow,
): Promise<void> {
  const now = services.clock();
  const blank = { fullName: '', locale: 'es', createdAt: now.toISOString() } as const;
  await transaction
    .insertInto('users')
    .values({ ...blank, id: randomUUID(), email, suspendedAt })
    .execute();
  await resumeHeldJobs(transaction, now);
}

/** All of it or none. The transaction must hold the account's lock. */
export async function closeAccount(call: CallersWrite & { caller: UserRow }): Promise<void> {
  const { transaction, caller } = call;
  // In the order that other writes lock them: teams, bulk sends, envelopes.
  const teamIds = await lockAllTeams(call);
  await removeTemplatesOf(call, caller.id);
  await lockEnvelopes(call);
  await endSessions(call, caller, 'account_closed');
  // Those that it made for a team end as it leaves, which that team's log records.
  for (const table of ['accessTokens', 'webhooks'] as const) {
    const made = transaction.deleteFrom(table).where('userId', '=', caller.id);
    await made.where('teamId', 'is', null).execute();
  }
  await transaction.deleteFrom('idempotentReplies').where('userId', '=', caller.id).execute();
  await leaveEnvelopes(call);
  const ownBook = contactBookOf(null, caller.id);
  await transaction.deleteFrom('contacts').where('book', '=', ownBook).execute();
  // Without their name, which the log of a team that only invited them has never had.
  await leaveTeams({ ...call, caller: { ...caller, fullName: '' } }, teamIds);
  await eraseProfile(call);
  await forgetAddress(call);
  if (caller.suspendedAt) await keepSuspension(call, caller);
}
