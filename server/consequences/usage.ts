import { monthOf } from '@core/mexico-city';
import { COST_OF_A_SEAL, costOfPerson } from '@core/rules/cost';
import type { UsageCounts } from '@core/schemas/usage';
import { PENDING, type UsageRow } from '@server/schema/usage-rows';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { sumOf } from '@server/store/usage';
import { isDeepStrictEqual } from 'node:util';
import type { Outcome } from './outcome';

function usageOf(envelope: StoredEnvelope): UsageRow[] {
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

  const owner = { envelopeId: id, teamId, senderId: ownerId };
  return Array.from(byMonth, ([month, counts]) => ({ ...owner, month, ...counts }));
}

/** Keeps what an envelope has taken, and has yet to take, under its team and its sender. */
export async function updateUsage({ transaction, before, after }: Outcome): Promise<void> {
  const rows = usageOf(after);
  if (isDeepStrictEqual(rows, usageOf(before))) return;
  await transaction.deleteFrom('usageEntries').where('envelopeId', '=', after.id).execute();
  await transaction.insertInto('usageEntries').values(rows).execute();
}
