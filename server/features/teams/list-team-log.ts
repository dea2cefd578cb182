import type { Handler } from '@server/http/handler';
import type { Database } from '@server/platform/database/database';
import { isPostgres } from '@server/platform/database/dialect';
import { readTeam } from '@server/store/teams/team-access';
import { sql, type RawBuilder } from 'kysely';

const PAGE_SIZE = 50;

/**
 * Given an equality, PostgreSQL's statistics may have it sort the team's whole log, or go through
 * every team's by the primary key. SQLite cannot seek to a pair that ends in a row id.
 */
function isBefore(database: Database, teamId: string, sequence: number): RawBuilder<boolean> {
  return isPostgres(database)
    ? sql`team_id >= ${teamId} and (team_id, sequence) < (${teamId}, ${sequence})`
    : sql`team_id = ${teamId} and sequence < ${sequence}`;
}

export const listTeamLog: Handler<'listTeamLog'> = async ({ services, caller, params, query }) => {
  const { id } = await readTeam(services.database, caller, params.id, 'administer');
  const before = Number(query.cursor ?? Number.MAX_SAFE_INTEGER);
  const rows = await services.database
    .selectFrom('teamLog')
    .select(['sequence', 'type', 'actorName', 'actorEmail', 'details', 'createdAt'])
    .where(isBefore(services.database, id, before))
    .orderBy('teamId', 'desc')
    .orderBy('sequence', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const items = rows.slice(0, PAGE_SIZE).map(({ sequence, details, ...entry }) => ({
    ...entry,
    id: String(sequence),
    details: JSON.parse(details) as Record<string, string>,
  }));
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: last?.id ?? null };
};
