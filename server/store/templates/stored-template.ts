import { LacreError, notFound } from '@core/errors';
import type { Caller } from '@core/rules/state';
import { mayInTeam } from '@core/rules/team-roles';
import type { Database } from '@server/platform/database/database';
import type { TemplateContent, TemplateRow } from '@server/schema/template-rows';
import { teamsOf } from '../teams/team-access';

/** A template as one caller has it. */
export interface StoredTemplate extends TemplateRow, TemplateContent {
  teamName: string | null;
  canEdit: boolean;
}

/** The caller's own and those of their teams, the last changed first. */
export async function listTemplatesOf(
  database: Database,
  caller: Caller,
  onlyId?: string,
): Promise<StoredTemplate[]> {
  const teams = await teamsOf(database, caller).execute();
  let query = database
    .selectFrom('templates')
    .selectAll()
    .where(row =>
      row.or([
        row('ownerId', '=', caller.id).and('teamId', 'is', null),
        ...teams.map(({ id }) => row('teamId', '=', id)),
      ]),
    );
  if (caller.onlyTeamId) query = query.where('teamId', '=', caller.onlyTeamId);
  if (onlyId) query = query.where('id', '=', onlyId);

  const rows = await query.orderBy('updatedAt', 'desc').orderBy('id').execute();
  return rows.map(row => {
    const team = teams.find(({ id }) => id === row.teamId);
    return {
      ...(JSON.parse(row.contentJson) as TemplateContent),
      ...row,
      teamName: team?.name ?? null,
      canEdit: !team || mayInTeam('oversee', team.role),
    };
  });
}

/** Loads a template for a caller who may use it, and refuses any other. */
export async function readTemplate(
  database: Database,
  caller: Caller,
  id: string,
  seenRevision?: number,
): Promise<StoredTemplate> {
  const [template] = await listTemplatesOf(database, caller, id);
  if (!template) throw notFound();
  const { revision } = template;
  if ((seenRevision ?? revision) !== revision) throw new LacreError('template_changed');
  return template;
}
