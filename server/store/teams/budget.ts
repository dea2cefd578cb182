import { LacreError } from '@core/errors';
import { monthOf } from '@core/mexico-city';
import { recordsOf } from '@core/rules/cost';
import { compiledOnce } from '@server/platform/database/compiled-once';
import type { Database } from '@server/platform/database/database';
import { lockName } from '@server/platform/database/lock-name';
import { PENDING } from '@server/schema/usage-rows';
import type { StoredEnvelope } from '../envelopes/stored-envelope';

const selectLimit = compiledOnce((database, teamId: string) =>
  database.selectFrom('teams').select('monthlyRecordLimit').where('id', '=', teamId),
);

const sumRecords = compiledOnce((database, teamId: string, months: string[]) =>
  database
    .selectFrom('usageTotals')
    .select(({ fn }) => fn.sum<number | null>('records').as('taken'))
    .where('teamId', '=', teamId)
    .where('month', 'in', months),
);

async function limitOf(database: Database, teamId: string | null): Promise<number | null> {
  if (!teamId) return null;
  const [team] = await selectLimit(database, teamId);
  return team?.monthlyRecordLimit ?? null;
}

/** The budget, less this month's records and those that envelopes under way will take. */
export async function recordsLeft(
  database: Database,
  teamId: string | null,
  now: Date | string,
): Promise<number | null> {
  const limit = await limitOf(database, teamId);
  if (!teamId || limit === null) return null;
  const [sum] = await sumRecords(database, teamId, [monthOf(now), PENDING]);
  return Math.max(0, limit - (sum?.taken ?? 0));
}

/**
 * Makes the sends of a team with a budget take turns. It comes before feeds in the order of locks,
 * so a transaction that changes anything else before it sends must take it first.
 */
export async function lockBudget(transaction: Database, teamId: string | null): Promise<void> {
  if ((await limitOf(transaction, teamId)) === null) return;
  await lockName(transaction, `budget:${teamId}`);
}

/** For the transaction that sends a draft. Nothing is checked once it is on its way. */
export async function ensureWithinBudget(
  transaction: Database,
  draft: StoredEnvelope,
  now: string,
): Promise<void> {
  await lockBudget(transaction, draft.teamId);
  const left = await recordsLeft(transaction, draft.teamId, now);
  if (left !== null && recordsOf(draft) > left) throw new LacreError('budget_exceeded');
}
