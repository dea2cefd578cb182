import { LacreError } from '@core/errors';
import { MAX_MEMBERS } from '@core/limits';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { DAY_MS } from '@server/platform/time';
import { loadMembers } from '@server/store/teams/members';
import { lockTeam } from '@server/store/teams/team-access';
import { recordTeamAct } from '@server/store/teams/team-log';
import { randomUUID } from 'node:crypto';

const INVITATIONS_PER_ACCOUNT = { max: MAX_MEMBERS, windowMs: DAY_MS };
const INVITATIONS_TO_ONE_ADDRESS = { max: 10, windowMs: DAY_MS };

/** Inviting someone again mails them again, and changes the role that they are offered. */
export const inviteMember: Handler<'inviteMember'> = inTransaction(async call => {
  const { services, transaction, caller, params } = call;
  const { limiter, jobs, clock } = services;
  const { email, role } = call.body;
  const team = await lockTeam(transaction, caller, params.id, 'administer');
  if (team.suspendedAt) throw new LacreError('team_suspended');
  const members = await loadMembers(transaction, team.id);
  const known = members.find(member => member.email === email);
  if (known?.joinedAt) throw new LacreError('already_member', { field: 'email' });
  if (!known && members.length >= MAX_MEMBERS) throw new LacreError('too_many_members');
  const key = `team-invitations:${caller.id}`;
  await limiter.hit(key, INVITATIONS_PER_ACCOUNT, { transaction });
  await limiter.hit(`${key}:${email}`, INVITATIONS_TO_ONE_ADDRESS, { transaction });

  const id = known?.id ?? randomUUID();
  const invitedAt = clock().toISOString();
  const offer = { role, invitedAt, inviterId: caller.id };
  await transaction
    .insertInto('members')
    .values({ id, teamId: team.id, email, ...offer })
    .onConflict(conflict => conflict.column('id').doUpdateSet(offer))
    .execute();
  const options = { accountId: caller.id };
  await jobs.enqueue(transaction, 'send-team-invitation', { memberId: id }, options);
  await recordTeamAct(call, team.id, 'invited', { email, role }, [email]);
  return { id, email, role, invitedAt, joinedAt: null, userId: null, name: null };
});
