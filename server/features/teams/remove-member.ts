import { LacreError } from '@core/errors';
import { defaultHeirOf } from '@core/rules/team-roles';
import type { Member } from '@core/schemas/team';
import type { Context, Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { hasJoined, type JoinedMember } from '@server/store/teams/members';
import { lockMembers } from '@server/store/teams/team-access';
import { endInvitation, endMembership, ensureOtherAdmin } from '@server/workflows/leave-teams';
import { readRemovableMember } from './removable-member';

function heirOf(
  { caller, query }: Context<'removeMember'>,
  leaver: Member,
  members: Member[],
): JoinedMember {
  const staying = members.filter(hasJoined).filter(({ id }) => id !== leaver.id);
  const heir = query.heirId
    ? staying.find(({ id }) => id === query.heirId)
    : defaultHeirOf(staying, leaver, caller.id);
  if (!heir) throw new LacreError('heir_not_member', { field: 'heirId' });
  return heir;
}

export const removeMember: Handler<'removeMember'> = inTransaction(async call => {
  const { transaction, caller, params } = call;
  await lockMembers(transaction, params.id);
  const { member, members } = await readRemovableMember(transaction, caller, params);
  if (!hasJoined(member)) return endInvitation(call, params.id, member);
  ensureOtherAdmin(members, member);
  return endMembership(call, params.id, member, heirOf(call, member, members));
});
