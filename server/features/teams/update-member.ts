import { mayInTeam } from '@core/rules/team-roles';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { signalChange } from '@server/store/change-signals';
import { findMember, hasJoined, loadMembers } from '@server/store/teams/members';
import { lockTeam } from '@server/store/teams/team-access';
import { recordTeamAct } from '@server/store/teams/team-log';
import { ensureOtherAdmin } from '@server/workflows/leave-teams';
import { endAdminsGrants, withdrawTeamsWork } from '@server/workflows/withdraw-access';

export const updateMember: Handler<'updateMember'> = inTransaction(async call => {
  const { transaction, caller, params } = call;
  const { role } = call.body;
  const { id: teamId } = await lockTeam(transaction, caller, params.id, 'administer');
  const members = await loadMembers(transaction, teamId);
  const member = findMember(members, params.memberId);
  const { id, email, name, role: earlierRole } = member;
  if (role === earlierRole) return member;

  const wasAdmin = hasJoined(member) && mayInTeam('administer', earlierRole);
  if (wasAdmin) ensureOtherAdmin(members, member);
  await transaction.updateTable('members').set({ role }).where('id', '=', id).execute();
  const ended = wasAdmin ? await endAdminsGrants(transaction, teamId, member) : undefined;

  const details = { name: name ?? email, email, role, earlierRole, ...ended?.counts };
  await recordTeamAct(call, teamId, 'role_changed', details, [email, ...(ended?.uninvited ?? [])]);
  if (hasJoined(member)) {
    if (!mayInTeam('oversee', role)) await withdrawTeamsWork(transaction, teamId, member);
    await signalChange(call, [email], { subject: 'access' });
  }
  return { ...member, role };
});
