import type { CallersWrite } from '@server/consequences/change-envelope';
import { signalChange } from '@server/store/change-signals';
import { readersOf } from '@server/store/envelopes/people';
import { removeDocument } from '@server/store/envelopes/save-envelope';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';

/** The transaction must hold the draft's lock. */
export async function deleteDraft(
  call: Omit<CallersWrite, 'caller'>,
  draft: StoredEnvelope,
): Promise<void> {
  const { services, transaction } = call;
  for (const document of draft.documents) await removeDocument(services, transaction, document);
  await transaction.deleteFrom('participants').where('envelopeId', '=', draft.id).execute();
  await transaction.deleteFrom('inboxEntries').where('envelopeId', '=', draft.id).execute();
  await transaction.deleteFrom('envelopes').where('id', '=', draft.id).execute();
  await signalChange(call, readersOf(draft), { subject: 'envelope', envelopeId: draft.id });
}
