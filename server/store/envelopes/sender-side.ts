import { mayInTeam, rolesThatMay, type TeamRole } from '@core/rules/team-roles';
import type { Database } from '@server/platform/database/database';
import type { EnvelopeRow } from '@server/schema/envelope-rows';

export interface Account {
  id: string;
  email: string;
  name: string;
}

type Owned = Pick<EnvelopeRow, 'teamId' | 'assigneeId' | 'status'>;

interface Colleague {
  account: Account;
  teamId: string;
  role: TeamRole;
}

/** The members who may be on the sender's side of any of these envelopes. */
export async function loadColleagues(database: Database, envelopes: Owned[]): Promise<Colleague[]> {
  const teamIds = [...new Set(envelopes.flatMap(({ teamId }) => teamId ?? []))];
  if (teamIds.length === 0) return [];
  const assigneeIds = [...new Set(envelopes.map(({ assigneeId }) => assigneeId))];
  const rows = await database
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['users.id', 'users.email', 'fullName', 'teamId', 'role'])
    .where('teamId', 'in', teamIds)
    .where(row => row('role', 'in', rolesThatMay('oversee')).or('userId', 'in', assigneeIds))
    .orderBy('users.email')
    .execute();
  return rows.map(({ id, email, fullName, ...member }) => ({
    ...member,
    account: { id, email, name: fullName || email },
  }));
}

/** Of a team's envelope: whoever follows it up and, once it is sent, those who oversee the team. */
export function teamSideOf(envelope: Owned, colleagues: Colleague[]): Account[] {
  const isSent = envelope.status !== 'draft';
  return colleagues
    .filter(({ teamId }) => teamId === envelope.teamId)
    .filter(
      ({ account, role }) =>
        account.id === envelope.assigneeId || (isSent && mayInTeam('oversee', role)),
    )
    .map(({ account }) => account);
}
