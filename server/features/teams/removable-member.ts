import { refuseIf } from '@core/errors';
import type { Caller } from '@core/rules/state';
import { teamRefusalOf } from '@core/rules/team-roles';
import type { Member } from '@core/schemas/team';
import type { Database } from '@server/platform/database/database';
import { findMember, loadMembers } from '@server/store/teams/members';
import { readTeam } from '@server/store/teams/team-access';

/** An admin may remove anyone, and anyone themselves. */
export async function readRemovableMember(
  database: Database,
  caller: Caller,
  { id, memberId }: { id: string; memberId: string },
): Promise<{ member: Member; members: Member[] }> {
  const { role } = await readTeam(database, caller, id, 'send');
  const members = await loadMembers(database, id);
  const member = findMember(members, memberId);
  if (member.userId !== caller.id) refuseIf(teamRefusalOf('administer', role));
  return { member, members };
}
