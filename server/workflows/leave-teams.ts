import { LacreError } from '@core/errors';
import { otherAdminOf } from '@core/rules/team-roles';
import type { Member } from '@core/schemas/team';
import { signalChange } from '@server/store/change-signals';
import { followedUpBy, handOver } from '@server/store/teams/hand-over';
import { releaseLogo } from '@server/store/teams/logos';
import {
  hasJoined,
  loadMembers,
  thoseWhoMay,
  type JoinedMember,
} from '@server/store/teams/members';
import { lockMembers } from '@server/store/teams/team-access';
import { recordTeamAct, type TeamWrite } from '@server/store/teams/team-log';
import { endAdminsGrants, withdrawTeamsWork } from './withdraw-access';

/** A team is never left without an admin. */
export function ensureOtherAdmin(members: Member[], member: Member): JoinedMember {
  const admin = otherAdminOf(members.filter(hasJoined), member);
  if (!admin) throw new LacreError('last_admin');
  return admin;
}

/** Declined, where the caller is the one invited, and otherwise withdrawn. */
export async function endInvitation(
  write: TeamWrite,
  teamId: string,
  { id, email }: Member,
): Promise<void> {
  await write.transaction.deleteFrom('members').where('id', '=', id).execute();
  const type = email === write.caller.email ? 'invitation_declined' : 'invitation_withdrawn';
  await recordTeamAct(write, teamId, type, { email }, [email]);
}

/**
 * Ends a member's access to the team's work, and passes on what they followed up. The transaction
 * must hold the team's lock. There is no heir only where nobody else is left.
 */
export async function endMembership(
  write: TeamWrite,
  teamId: string,
  leaver: JoinedMember,
  heir: JoinedMember | null,
): Promise<void> {
  const { transaction, caller } = write;
  const { name, email, userId } = leaver;
  // In the order of someone who is sending: their envelope, then their place in the team. Once that
  // place is gone they can start no other, so the hand-over misses none.
  await followedUpBy(transaction, teamId, userId).orderBy('id').forUpdate().execute();
  await transaction.deleteFrom('members').where('id', '=', leaver.id).execute();
  const inheritance = heir && {
    heirName: heir.name,
    heirEmail: heir.email,
    envelopes: String(await handOver(transaction, teamId, leaver, heir)),
  };
  const { uninvited, counts } = await endAdminsGrants(transaction, teamId, leaver);

  const type = userId === caller.id ? 'left' : 'removed';
  const details = { name, email, ...inheritance, ...counts };
  await recordTeamAct(write, teamId, type, details, [email, ...uninvited]);
  await withdrawTeamsWork(transaction, teamId, leaver);
  const overseers = thoseWhoMay('oversee', await loadMembers(transaction, teamId));
  const affected = [leaver, heir ?? leaver, ...overseers].map(member => member.email);
  await signalChange(write, affected, { subject: 'access' });
}

async function dropLogo({ services, transaction }: TeamWrite, teamId: string): Promise<void> {
  const team = transaction.selectFrom('teams').select('logoId').where('id', '=', teamId);
  const { logoId } = await team.executeTakeFirstOrThrow();
  if (!logoId) return;
  await transaction.updateTable('teams').set({ logoId: null }).where('id', '=', teamId).execute();
  await releaseLogo(services, transaction, logoId);
}

/** Locks each team that has or invites the caller, and returns their ids. */
export async function lockAllTeams({ transaction, caller }: TeamWrite): Promise<string[]> {
  const places = await transaction
    .selectFrom('members')
    .select('teamId')
    .where('email', '=', caller.email)
    .orderBy('teamId')
    .execute();
  for (const { teamId } of places) await lockMembers(transaction, teamId);
  return places.map(({ teamId }) => teamId);
}

/** For an account that is closing. A team whose only member it was is left with nobody. */
export async function leaveTeams(write: TeamWrite, lockedTeamIds: string[]): Promise<void> {
  for (const teamId of lockedTeamIds) {
    const members = await loadMembers(write.transaction, teamId);
    const own = members.find(({ email }) => email === write.caller.email);
    // An admin was removing them while they waited for the lock.
    if (!own) continue;
    if (hasJoined(own)) {
      const isAlone = members.filter(hasJoined).length === 1;
      await endMembership(write, teamId, own, isAlone ? null : ensureOtherAdmin(members, own));
      if (isAlone) await dropLogo(write, teamId);
    } else {
      await endInvitation(write, teamId, own);
    }
  }
}
