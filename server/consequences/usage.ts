import { monthOf } from '@core/mexico-city';
import { COST_OF_A_SEAL, costOfPerson } from '@core/rules/cost';
import type { UsageCounts } from '@core/schemas/usage';
import { compiledOnce } from '@server/platform/database/compiled-once';
import { NO_TEAM, PENDING, type UsageRow } from '@server/schema/usage-rows';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { sumOf } from '@server/store/usage';
import type { Outcome } from './outcome';

export function usageOf(envelope: StoredEnvelope): UsageRow[] {
  const { id, teamId, ownerId, status, sentAt, completedAt, documents, participants } = envelope;
  if (!sentAt) return [];
  const byMonth = new Map<string, UsageCounts>();
  function count(time: string | null, counts: Partial<UsageCounts>): void {
    if (!time && status === 'voided') return;
    const month = time ? monthOf(time) : PENDING;
    byMonth.set(month, sumOf([byMonth.get(month) ?? {}, counts]));
  }

  count(sentAt, { envelopes: 1 });
  for (const person of participants.filter(({ role }) => role !== 'observer')) {
    count(person.status === 'done' ? person.actedAt : null, costOfPerson(person, documents.length));
  }
  for (const { signedSha256 } of documents) count(signedSha256 && completedAt, COST_OF_A_SEAL);

  const owner = { anEnvelopeId: id, teamId: teamId ?? NO_TEAM, senderId: ownerId };
  return Array.from(byMonth, ([month, counts]) => ({ ...owner, month, ...counts }));
}

/** In the order of their keys, so that transactions lock the totals that they share alike. */
export function differences(earlier: UsageRow[], later: UsageRow[]): UsageRow[] {
  const negated = earlier.map(row => ({
    ...row,
    envelopes: -row.envelopes,
    timestamps: -row.timestamps,
    records: -row.records,
  }));
  const byKey = new Map<string, UsageRow>();
  for (const row of [...negated, ...later]) {
    const key = `${row.teamId} ${row.month} ${row.senderId}`;
    byKey.set(key, { ...row, ...sumOf([byKey.get(key) ?? {}, row]) });
  }
  return [...byKey]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, row]) => row)
    .filter(({ envelopes, timestamps, records }) => envelopes || timestamps || records);
}

const addToTotals = compiledOnce((database, rows: UsageRow[]) =>
  database
    .insertInto('usageTotals')
    .values(rows)
    .onConflict(conflict =>
      conflict.columns(['teamId', 'month', 'senderId']).doUpdateSet(row => ({
        envelopes: row('usageTotals.envelopes', '+', row.ref('excluded.envelopes')),
        timestamps: row('usageTotals.timestamps', '+', row.ref('excluded.timestamps')),
        records: row('usageTotals.records', '+', row.ref('excluded.records')),
      })),
    ),
);

/** Adds what an envelope has taken, and has yet to take, to the totals of its team and sender. */
export async function updateUsage({ transaction, before, after }: Outcome): Promise<void> {
  const rows = differences(usageOf(before), usageOf(after));
  if (rows.length > 0) await addToTotals(transaction, rows);
}
