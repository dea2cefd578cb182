import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import type { Database } from '@server/platform/database/database';
import { loadMembers } from '@server/store/teams/members';
import { presentTeam } from '@server/store/teams/present-team';
import { lockTeam } from '@server/store/teams/team-access';
import { recordTeamAct } from '@server/store/teams/team-log';

/** Those who are invited see its name too. */
async function everyoneIn(transaction: Database, teamId: string): Promise<string[]> {
  return (await loadMembers(transaction, teamId)).map(({ email }) => email);
}

export const updateTeam: Handler<'updateTeam'> = inTransaction(async call => {
  const { services, transaction, caller, params, body } = call;
  const before = await lockTeam(transaction, caller, params.id, 'administer');
  const after = { ...before, ...body };
  const { id, name, monthlyRecordLimit } = after;
  await transaction
    .updateTable('teams')
    .set({ name, monthlyRecordLimit })
    .where('id', '=', id)
    .execute();

  if (name !== before.name) {
    const told = await everyoneIn(transaction, id);
    await recordTeamAct(call, id, 'renamed', { name, earlierName: before.name }, told);
  }
  if (monthlyRecordLimit !== before.monthlyRecordLimit) {
    await recordTeamAct(call, id, 'budget_changed', { limit: String(monthlyRecordLimit ?? '') });
  }
  return presentTeam(after, services.settings);
});
