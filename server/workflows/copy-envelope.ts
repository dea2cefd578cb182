import type { Envelope } from '@core/schemas/envelope';
import type { CallersWrite } from '@server/consequences/change-envelope';
import { insertDocument, insertParticipant } from '@server/store/envelopes/save-envelope';
import { copyMarks } from '@server/store/envelopes/save-marks';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { randomUUID } from 'node:crypto';
import { createDraft } from './create-draft';

/** A new draft with the same contents. Stored files never change, so the copy shares them. */
export function copyEnvelope(call: CallersWrite, source: StoredEnvelope): Promise<Envelope> {
  const { title, message, ordering, deadlineAt, reminderEveryDays } = source;
  const { teamId, externalId, bulkSendId } = source;
  const origin = { teamId, externalId, bulkSendId, sendMail: Boolean(source.sendMail) };
  const newIds = new Map<string, string>();
  function newId(oldId: string): string {
    const id = randomUUID();
    newIds.set(oldId, id);
    return id;
  }

  return createDraft(
    call,
    { title, message, ordering, deadlineAt, reminderEveryDays, ...origin },
    async copy => {
      for (const document of source.documents) {
        await insertDocument(copy, { ...document, id: newId(document.id) });
      }
      // An observer who was removed after sending has left a gap in the order.
      for (const [orderIndex, participant] of source.participants.entries()) {
        await insertParticipant(copy, { ...participant, id: newId(participant.id), orderIndex });
      }
      await copyMarks(copy, source.marks, newIds);
    },
  );
}
