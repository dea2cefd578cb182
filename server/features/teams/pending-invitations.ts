import { notFound } from '@core/errors';
import type { Caller } from '@core/rules/state';
import type { Member, TeamInvitation } from '@core/schemas/team';
import type { Database } from '@server/platform/database/database';
import { loadMembers } from '@server/store/teams/members';
import { lockMembers } from '@server/store/teams/team-access';

const MAX_SHOWN = 50;

/** Latest first. */
export async function pendingInvitations(
  database: Database,
  by: 'members.email' | 'members.id',
  value: string,
): Promise<TeamInvitation[]> {
  const rows = await database
    .selectFrom('members')
    .innerJoin('teams', 'teams.id', 'members.teamId')
    .innerJoin('users', 'users.id', 'members.inviterId')
    .select(['teamId', 'teams.name as teamName', 'role', 'invitedAt'])
    .select(['fullName as inviterName', 'users.email as inviterEmail'])
    .where(by, '=', value)
    .where('userId', 'is', null)
    .where('teams.suspendedAt', 'is', null)
    .where('users.suspendedAt', 'is', null)
    .orderBy('invitedAt', 'desc')
    .limit(MAX_SHOWN)
    .execute();
  return rows.map(row => ({ ...row, inviterName: row.inviterName || row.inviterEmail }));
}

/** Locks the team, and finds the caller in it, whether they have accepted or not. */
export async function lockOwnPlace(
  transaction: Database,
  caller: Caller,
  teamId: string,
): Promise<Member> {
  await lockMembers(transaction, teamId);
  const place = (await loadMembers(transaction, teamId)).find(
    ({ email }) => email === caller.email,
  );
  if (!place) throw notFound();
  return place;
}
