import { LacreError } from '@core/errors';
import type { Database } from '@server/platform/database/database';

interface Part {
  id: string;
}

/** The parts in the order of `ids`, which must name each of them once. */
export function sameMembers(parts: Part[], ids: string[], field: string): Part[] {
  if (ids.length !== parts.length || !parts.every(({ id }) => ids.includes(id))) {
    throw new LacreError('invalid_request', { field });
  }
  return ids.map(id => ({ id }));
}

export async function orderDocuments(transaction: Database, documents: Part[]): Promise<void> {
  for (const [position, { id }] of documents.entries()) {
    await transaction.updateTable('documents').set({ position }).where('id', '=', id).execute();
  }
}

export async function orderParticipants(transaction: Database, people: Part[]): Promise<void> {
  for (const [orderIndex, { id }] of people.entries()) {
    await transaction
      .updateTable('participants')
      .set({ orderIndex })
      .where('id', '=', id)
      .execute();
  }
}
