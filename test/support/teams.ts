import type { TeamRole } from '@core/rules/team-roles';
import type { Member, Team } from '@core/schemas/team';
import { clientOf } from './client';
import type { Person } from './people';

type Someone = Pick<Person, 'api' | 'email'>;

export function foundTeam(founder: Someone, fields = {}): Promise<Team> {
  return founder.api('createTeam', { body: { name: 'Kemper Urgate', ...fields } });
}

/** Invites the person, who accepts. */
export async function addMember(
  admin: Someone,
  { id }: Pick<Team, 'id'>,
  person: Someone,
  role: TeamRole = 'member',
): Promise<Member> {
  const member = await admin.api('inviteMember', { id, body: { email: person.email, role } });
  await person.api('joinTeam', { id });
  return member;
}

/** A client that holds a new API token of the team's. */
export async function teamClient(place: { url: string }, admin: Someone, team: Pick<Team, 'id'>) {
  const body = { name: 'Loans', teamId: team.id };
  const { id, token } = await admin.api('createApiToken', { body });
  return { ...clientOf(place, token), tokenId: id, token };
}
