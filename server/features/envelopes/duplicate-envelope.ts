import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { insertDocument, insertParticipant } from '@server/store/envelopes/save-envelope';
import { randomUUID } from 'node:crypto';
import { createDraft } from './create-envelope';

/** Stored files never change, so the copy shares them. */
export const duplicateEnvelope: Handler<'duplicateEnvelope'> = inTransaction(async call => {
  const source = await changeEnvelope(call, call.params.id, 'duplicate', async ({ envelope }) =>
    envelope.status === 'draft' ? [] : [{ type: 'duplicated' }],
  );
  const { title, message, ordering, reminderEveryDays } = source;
  return createDraft(call, { title, message, ordering, reminderEveryDays }, async copy => {
    for (const document of source.documents) {
      await insertDocument(copy, { ...document, id: randomUUID() });
    }
    for (const participant of source.participants) {
      await insertParticipant(copy, { ...participant, id: randomUUID() });
    }
  });
});
