import { notFound } from '@core/errors';
import { mayInTeam, type TeamPermission } from '@core/rules/team-roles';
import type { Member } from '@core/schemas/team';
import type { Database } from '@server/platform/database/database';

export interface JoinedMember extends Member {
  userId: string;
  name: string;
}

export function hasJoined(member: Member): member is JoinedMember {
  return member.userId !== null;
}

/** With those who are only invited, in the order of their invitations. */
export async function loadMembers(database: Database, teamId: string): Promise<Member[]> {
  const rows = await database
    .selectFrom('members')
    .leftJoin('users', 'users.id', 'members.userId')
    .select(['members.id', 'members.email', 'role', 'invitedAt', 'joinedAt', 'userId', 'fullName'])
    .where('teamId', '=', teamId)
    .orderBy('invitedAt')
    .orderBy('members.email')
    .execute();
  return rows.map(({ fullName, ...row }) => ({
    ...row,
    name: row.userId && (fullName || row.email),
  }));
}

export function findMember(members: Member[], id: string): Member {
  const member = members.find(each => each.id === id);
  if (!member) throw notFound();
  return member;
}

export function thoseWhoMay(permission: TeamPermission, members: Member[]): JoinedMember[] {
  return members.filter(hasJoined).filter(({ role }) => mayInTeam(permission, role));
}
