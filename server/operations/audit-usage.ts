import { differences, usageOf } from '@server/consequences/usage';
import type { Database } from '@server/platform/database/database';
import type { DataSettings } from '@server/platform/settings/settings';
import type { UsageRow } from '@server/schema/usage-rows';
import { loadEnvelopes } from '@server/store/envelopes/stored-envelope';
import { pagesOfEnvelopeIds } from './audit';
import { openInstall } from './open-install';

const loadTotals = (database: Database): Promise<UsageRow[]> =>
  database.selectFrom('usageTotals').selectAll().execute();

async function recount(database: Database): Promise<UsageRow[]> {
  const bySender = new Map<string, UsageRow[]>();
  for await (const ids of pagesOfEnvelopeIds(database)) {
    for (const envelope of await loadEnvelopes(database, ids)) {
      const rows = [...(bySender.get(envelope.ownerId) ?? []), ...usageOf(envelope)];
      bySender.set(envelope.ownerId, differences([], rows));
    }
  }
  return [...bySender.values()].flat();
}

/**
 * Yields each usage total that its envelopes do not add up to. The servers may be running, so a
 * sender whose totals move during the count is passed over.
 */
export async function* auditUsage(settings: DataSettings): AsyncGenerator<string> {
  const database = await openInstall(settings);
  try {
    const stored = await loadTotals(database);
    const counted = await recount(database);
    const moved = differences(stored, await loadTotals(database));
    const busy = new Set(moved.map(({ senderId }) => senderId));
    for (const excess of differences(counted, stored)) {
      const { teamId, month, senderId, envelopes, timestamps, records } = excess;
      if (busy.has(senderId)) continue;
      const line = `usage of account ${senderId}${teamId && ` in team ${teamId}`}, ${month}`;
      yield `${line}: off by ${envelopes} envelopes, ${timestamps} time stamps and ${records} records`;
    }
  } finally {
    await database.destroy();
  }
}
