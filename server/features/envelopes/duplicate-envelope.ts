import { insertDocument } from '../documents/upload-document';
import { recordEvents } from '../feed/record-events';
import type { Handler } from '@server/http/handler';
import { insertParticipant } from '../participants/add-participant';
import { changeEnvelope } from '@server/store/envelopes/access';
import { insertDraft } from './create-envelope';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveChange } from './save-change';

/** Stored files never change, so the copy shares them. */
export const duplicateEnvelope: Handler<'duplicateEnvelope'> = context =>
  changeEnvelope(context, context.params.id, 'duplicate', async change => {
    const { title, message, ordering, reminderEveryDays, ...source } = change.envelope;
    const copy = await insertDraft(context, change.transaction, {
      title,
      message,
      ordering,
      reminderEveryDays,
    });
    for (const document of source.documents) await insertDocument(copy, document);
    for (const participant of source.participants) await insertParticipant(copy, participant);
    await recordEvents(change, [{ type: 'duplicated', readers: [source.ownerEmail] }]);
    return presentEnvelope(await saveChange(copy), context.caller);
  });
