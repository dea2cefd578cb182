import { refuseIf } from '@core/errors';
import { refusalOf } from '@core/rules/permissions';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { signalChange } from '@server/store/change-signals';
import { lockEnvelope } from '@server/store/envelopes/access';
import { readersOf } from '@server/store/envelopes/people';
import { removeDocument } from '@server/store/envelopes/save-envelope';

export const deleteEnvelope: Handler<'deleteEnvelope'> = inTransaction(async call => {
  const { services, transaction, caller, params } = call;
  const draft = await lockEnvelope(transaction, params.id);
  refuseIf(refusalOf('edit', draft, caller));

  for (const document of draft.documents) await removeDocument(services, transaction, document);
  await transaction.deleteFrom('participants').where('envelopeId', '=', draft.id).execute();
  await transaction.deleteFrom('inboxEntries').where('envelopeId', '=', draft.id).execute();
  await transaction.deleteFrom('envelopes').where('id', '=', draft.id).execute();
  await signalChange(call, readersOf(draft), { subject: 'envelope', envelopeId: draft.id });
});
