import { mayInTeam, rolesThatMay, type TeamRole } from '@core/rules/team-roles';
import type { Database } from '@server/platform/database/database';
import type { EnvelopeRow } from '@server/schema/envelope-rows';

export interface Account {
  id: string;
  email: string;
  name: string;
}

export interface Sender {
  /** These four are what it was sent under or, for a draft, would be. */
  ownerName: string;
  ownerEmail: string;
  teamName: string | null;
  logoId: string | null;
  /** The accounts that act for its sender now. */
  senderSide: Account[];
  /** The one of them who follows it up. */
  assignee: Account | null;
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
function teamSideOf(envelope: Owned, colleagues: Colleague[]): Account[] {
  const isSent = envelope.status !== 'draft';
  return colleagues
    .filter(({ teamId }) => teamId === envelope.teamId)
    .filter(
      ({ account, role }) =>
        account.id === envelope.assigneeId || (isSent && mayInTeam('oversee', role)),
    )
    .map(({ account }) => account);
}

/** An envelope's row, with what its creator's account and its team are called now. */
interface Joined
  extends
    Owned,
    Pick<
      EnvelopeRow,
      'ownerId' | 'senderName' | 'senderEmail' | 'senderTeamName' | 'senderLogoId'
    > {
  fullName: string;
  email: string;
  closedAt: string | null;
  teamName: string | null;
  logoId: string | null;
}

export function senderOf(
  envelope: Joined,
  people: Pick<Account, 'email' | 'name'>[],
  colleagues: Colleague[],
): Sender {
  const { email } = envelope;
  const isDraft = envelope.status === 'draft';
  const creator = { id: envelope.ownerId, email, name: envelope.fullName || email };
  // A creator who takes part goes by the name that they listed, so that they have only one.
  const listedName = people.find(person => person.email === email)?.name;
  const ownSide = envelope.closedAt ? [] : [creator];
  const senderSide = envelope.teamId ? teamSideOf(envelope, colleagues) : ownSide;
  return {
    ownerName: envelope.senderName ?? listedName ?? creator.name,
    ownerEmail: envelope.senderEmail ?? email,
    teamName: isDraft ? envelope.teamName : envelope.senderTeamName,
    logoId: isDraft ? envelope.logoId : envelope.senderLogoId,
    senderSide,
    assignee: senderSide.find(({ id }) => id === envelope.assigneeId) ?? null,
  };
}
