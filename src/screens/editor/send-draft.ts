import type { ApiClient } from '@core/api/client';
import { LacreError } from '@core/errors';
import { PARTICIPANT_FIELDS } from '@core/schemas/participant';
import { readEnvelope } from '@/api/envelopes';
import type { DraftContents } from './use-draft';

/** All that the editor shows of a draft. */
function shownOf(draft: DraftContents): string {
  return JSON.stringify([
    [draft.title, draft.message, draft.ordering, draft.deadlineAt, draft.reminderEveryDays],
    draft.documents.map(({ id }) => id),
    draft.participants.map(one => PARTICIPANT_FIELDS.map(field => one[field])),
    draft.marks,
    draft.teamId,
  ]);
}

export function hasChanged(seen: DraftContents, now: DraftContents): boolean {
  return shownOf(seen) !== shownOf(now);
}

/**
 * Sending cannot be undone, so only the draft that the person has seen goes out. Its revision is
 * read here because the reply to adding a document or a participant carries none.
 */
export async function sendDraft(write: ApiClient, id: string, seen: DraftContents): Promise<void> {
  const stored = await readEnvelope(id);
  // It was sent from another device, or by an earlier try whose reply was lost.
  if (stored.status !== 'draft') return;
  if (hasChanged(seen, stored)) throw new LacreError('draft_changed');
  await write('sendEnvelope', { id, body: { revision: stored.revision } });
}
