import type { Caller } from '@core/rules/state';
import type { TeamRole } from '@core/rules/team-roles';
import type { ClosingEffects } from '@core/schemas/account';
import type { Database } from '@server/platform/database/database';
import { teamsOf } from '@server/store/teams/team-access';

type TeamEffect = ClosingEffects['teams'][number];

/** The ids of an account's unfinished envelopes, by what closing does to them. */
export interface OpenWork {
  teams: TeamEffect[];
  drafts: string[];
  /** Nobody would be left on their sender's side. */
  abandoned: string[];
  /** They go on, and this person has a place in them. */
  joined: { envelopeId: string; isAwaited: boolean }[];
}

function outcomeOf(role: TeamRole, colleagues: { role: TeamRole }[]): TeamEffect['outcome'] {
  if (colleagues.length === 0) return 'ends';
  const isLastAdmin = role === 'admin' && colleagues.every(other => other.role !== 'admin');
  return isLastAdmin ? 'needs_admin' : 'leaves';
}

async function teamEffectsOf(database: Database, caller: Caller): Promise<TeamEffect[]> {
  const effects: TeamEffect[] = [];
  for (const { id, name, role } of await teamsOf(database, caller).orderBy('teams.id').execute()) {
    const members = database.selectFrom('members').select('role').where('teamId', '=', id);
    const colleagues = await members.where('userId', '!=', caller.id).execute();
    effects.push({ id, name, outcome: outcomeOf(role, colleagues) });
  }
  return effects;
}

export async function findOpenWork(database: Database, caller: Caller): Promise<OpenWork> {
  const teams = await teamEffectsOf(database, caller);
  const ending = teams.filter(({ outcome }) => outcome === 'ends').map(({ id }) => id);
  const followed = await database
    .selectFrom('envelopes')
    .select(['id', 'status', 'teamId'])
    .where('assigneeId', '=', caller.id)
    .where('status', 'in', ['draft', 'in_progress'])
    .execute();
  const own = followed.filter(({ teamId }) => !teamId || ending.includes(teamId));
  const abandoned = own.filter(({ status }) => status !== 'draft').map(({ id }) => id);
  const places = await database
    .selectFrom('participants')
    .innerJoin('envelopes', 'envelopes.id', 'participants.envelopeId')
    .select(['envelopeId', 'role', 'actedAt'])
    .where('email', '=', caller.email)
    .where('accountClosed', '=', 0)
    .where('envelopes.status', '=', 'in_progress')
    .execute();

  return {
    teams,
    drafts: own.filter(({ status }) => status === 'draft').map(({ id }) => id),
    abandoned,
    joined: places
      .filter(({ envelopeId }) => !abandoned.includes(envelopeId))
      .map(({ envelopeId, role, actedAt }) => ({
        envelopeId,
        isAwaited: role !== 'observer' && !actedAt,
      })),
  };
}

export async function closingEffectsOf(
  database: Database,
  caller: Caller,
): Promise<ClosingEffects> {
  const { teams, drafts, abandoned, joined } = await findOpenWork(database, caller);
  return {
    draftCount: drafts.length,
    voidedCount: abandoned.length,
    awaitedCount: joined.filter(({ isAwaited }) => isAwaited).length,
    teams,
  };
}
