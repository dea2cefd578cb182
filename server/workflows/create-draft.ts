import type { Envelope, NewEnvelope } from '@core/schemas/envelope';
import type { Mark } from '@core/schemas/mark';
import type { NewParticipant } from '@core/schemas/participant';
import { changeEnvelope, type CallersWrite } from '@server/consequences/change-envelope';
import type { EnvelopeRow } from '@server/schema/envelope-rows';
import { ensureMaySend } from '@server/store/accounts/ensure-sender';
import { lockEnvelope } from '@server/store/envelopes/access';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import {
  insertDocument,
  insertDraft,
  insertParticipant,
  type LockedEnvelope,
  type UploadedDocument,
} from '@server/store/envelopes/save-envelope';
import { copyMarks } from '@server/store/envelopes/save-marks';
import { teamIdOf } from '@server/store/teams/team-access';
import { randomUUID } from 'node:crypto';

export type DraftFields = NewEnvelope &
  Partial<Pick<EnvelopeRow, 'bulkSendId' | 'templateId' | 'entrySha256'>>;

/** In order. Their ids serve only the marks: each part gets a new one. */
export interface DraftParts {
  documents: Omit<UploadedDocument, 'position'>[];
  participants: (NewParticipant & { id: string })[];
  marks: Mark[];
}

async function insertParts(draft: LockedEnvelope, parts: DraftParts): Promise<void> {
  const newIds = new Map<string, string>();
  function newId(oldId: string): string {
    const id = randomUUID();
    newIds.set(oldId, id);
    return id;
  }

  for (const [position, document] of parts.documents.entries()) {
    await insertDocument(draft, { ...document, id: newId(document.id), position });
  }
  for (const [orderIndex, participant] of parts.participants.entries()) {
    await insertParticipant(draft, { ...participant, id: newId(participant.id), orderIndex });
  }
  await copyMarks(draft, parts.marks, newIds);
}

/**
 * Returns the id of a draft that nobody has heard of: `announceDraft` or `sendDraft` must follow.
 * Doing both would lock the sender's feed out of its order, which can deadlock.
 */
export async function startDraft(
  call: CallersWrite,
  fields: DraftFields,
  parts?: DraftParts,
): Promise<string> {
  const { services, transaction, caller } = call;
  const teamId = teamIdOf(caller, fields.teamId);
  await ensureMaySend(call, teamId);
  const now = services.clock().toISOString();
  const owned = { ...fields, teamId, ownerId: caller.id, createdAt: now };
  const id = await insertDraft(transaction, owned);
  if (parts) {
    await insertParts({ transaction, envelope: await lockEnvelope(transaction, id), now }, parts);
  }
  return id;
}

export async function announceDraft(call: CallersWrite, id: string): Promise<Envelope> {
  const draft = await changeEnvelope(call, id, 'edit', async () => [{ type: 'edited' }]);
  return presentEnvelope(draft, call);
}

export async function createDraft(
  call: CallersWrite,
  fields: DraftFields,
  parts?: DraftParts,
): Promise<Envelope> {
  return announceDraft(call, await startDraft(call, fields, parts));
}
