import type { Envelope } from '@core/schemas/envelope';
import type { CallersWrite } from '@server/consequences/change-envelope';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { createDraft } from './create-draft';

/** A new draft with the same contents. Stored files never change, so the copy shares them. */
export function copyEnvelope(call: CallersWrite, source: StoredEnvelope): Promise<Envelope> {
  const { title, message, ordering, deadlineAt, reminderEveryDays } = source;
  const { teamId, externalId, bulkSendId, templateId, entrySha256 } = source;
  const fields = { title, message, ordering, deadlineAt, reminderEveryDays };
  const origin = { teamId, externalId, bulkSendId, templateId, entrySha256 };
  return createDraft(call, { ...fields, ...origin, sendMail: Boolean(source.sendMail) }, source);
}
