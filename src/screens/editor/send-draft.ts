import type { Envelope } from '@core/schemas/envelope';
import { api } from '@/api/client';
import { storeEnvelope } from '@/api/envelopes';
import { EDITOR_TEXTS } from '@/lang/editor';
import { ExplainedError } from '@/lang/explained-error';
import type { DraftContents } from './use-draft';

function itemsOf({ documents, participants }: DraftContents): string[] {
  return [...documents.map(({ id }) => id), ...participants.map(({ email }) => email)];
}

/**
 * Sending cannot be undone, and the server may hold more than the person has seen: an upload that
 * was removed too late to stop it, or something added on another device.
 */
export async function sendDraft(id: string, seen: DraftContents): Promise<Envelope> {
  const stored = await api('getEnvelope', { id });
  // An earlier try went through, and only its reply was lost.
  if (stored.status !== 'draft') return stored;

  const seenItems = new Set(itemsOf(seen));
  if (itemsOf(stored).every(item => seenItems.has(item))) return api('sendEnvelope', { id });
  storeEnvelope(stored);
  throw new ExplainedError(EDITOR_TEXTS.changedUnseen);
}
