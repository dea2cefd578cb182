import type { Handler } from '@server/http/handler';
import { readTeam } from '@server/store/teams/team-access';

const PAGE_SIZE = 50;

export const listTeamLog: Handler<'listTeamLog'> = async ({ services, caller, params, query }) => {
  const { id } = await readTeam(services.database, caller, params.id, 'administer');
  const rows = await services.database
    .selectFrom('teamLog')
    .select(['sequence', 'type', 'actorName', 'actorEmail', 'details', 'createdAt'])
    .where('teamId', '=', id)
    .where('sequence', '<', Number(query.cursor ?? Number.MAX_SAFE_INTEGER))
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
