import type { Caller } from '@core/rules/state';
import type { TeamRole } from '@core/rules/team-roles';
import type { ClosingEffects } from '@core/schemas/account';
import type { Database } from '@server/platform/database/database';
import type { Tables } from '@server/platform/database/platform-tables';
import type { EnvelopeIds } from '@server/store/teams/hand-over';
import { teamsOf } from '@server/store/teams/team-access';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';

type TeamEffect = ClosingEffects['teams'][number];

export interface OpenWork {
  teams: TeamEffect[];
  /** Its drafts and open envelopes that would have nobody left on their sender's side. */
  abandoned: EnvelopeIds;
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
  const abandoned = database
    .selectFrom('envelopes')
    .select('id')
    .where('assigneeId', '=', caller.id)
    .where('status', 'in', ['draft', 'in_progress'])
    .where(row => row.or([row('teamId', 'is', null), ...ending.map(id => row('teamId', '=', id))]));
  return { teams, abandoned };
}

/** The sent envelopes in which this person has a place. */
export function placesOf(
  database: Database,
  { email }: Caller,
): SelectQueryBuilder<Tables, 'participants' | 'envelopes', { envelopeId: string }> {
  return database
    .selectFrom('participants')
    .innerJoin('envelopes', 'envelopes.id', 'participants.envelopeId')
    .select('envelopeId')
    .where('email', '=', email)
    .where('accountClosed', '=', 0)
    .where('envelopes.status', '<>', 'draft');
}

export async function closingEffectsOf(
  database: Database,
  caller: Caller,
): Promise<ClosingEffects> {
  const { teams, abandoned } = await findOpenWork(database, caller);
  async function countOf(rows: Expression<unknown>): Promise<number> {
    const counted = sql<{ count: number }>`select count(*) as count from ${rows} as found`;
    return (await counted.execute(database)).rows[0]?.count ?? 0;
  }
  const awaited = placesOf(database, caller)
    .where('envelopes.status', '=', 'in_progress')
    .where('role', '<>', 'observer')
    .where('actedAt', 'is', null)
    .except(abandoned.clearSelect().select('id as envelopeId'));
  return {
    draftCount: await countOf(abandoned.where('status', '=', 'draft')),
    voidedCount: await countOf(abandoned.where('status', '=', 'in_progress')),
    awaitedCount: await countOf(awaited),
    teams,
  };
}
