import { rolesThatMay } from '@core/rules/team-roles';
import type { Handler } from '@server/http/handler';
import { admitToBatch, findBatch } from '@server/store/templates/stored-batch';
import { presentBulkSend, presentSummary } from './present-bulk-send';

const RECENT = 50;

export const getBulkSend: Handler<'getBulkSend'> = async call => {
  const { database } = call.services;
  const found = await findBatch(database, call.params.id);
  return presentBulkSend(database, await admitToBatch(database, call.caller, found), call);
};

/** The newest of those that `admitToBatch` would show. */
export const listBulkSends: Handler<'listBulkSends'> = async call => {
  const { services, caller, query } = call;
  const teams = services.database
    .selectFrom('members')
    .select('teamId')
    .where('email', '=', caller.email)
    .where('userId', '=', caller.id);
  const overseen = teams.where('role', 'in', rolesThatMay('oversee'));
  let batches = services.database
    .selectFrom('bulkSends')
    .select(['id', 'ownerId', 'teamId', 'templateId', 'templateName', 'fileName', 'status'])
    .select(['rowCount', 'sentCount', 'skippedCount', 'haltReason', 'refusedRow', 'resumesAt'])
    .select(['createdAt', 'startedAt', 'updatedAt'])
    .where(row =>
      row.or([
        row('ownerId', '=', caller.id).and(row('teamId', 'is', null).or('teamId', 'in', teams)),
        row('teamId', 'in', overseen).and('startedAt', 'is not', null),
      ]),
    );
  if (caller.onlyTeamId) batches = batches.where('teamId', '=', caller.onlyTeamId);
  if (query.templateId) batches = batches.where('templateId', '=', query.templateId);
  const recent = await batches.orderBy('createdAt', 'desc').orderBy('id').limit(RECENT).execute();
  return { items: recent.map(batch => presentSummary(batch, call)) };
};
