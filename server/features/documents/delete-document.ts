import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { orderDocuments, removeDocument } from '@server/store/envelopes/save-envelope';
import { removeMarksOf } from '@server/store/envelopes/save-marks';
import { envelopeIdOfDocument, findById } from '@server/store/envelopes/stored-envelope';

export const deleteDocument: Handler<'deleteDocument'> = inTransaction(async call => {
  const { services, transaction, params } = call;
  const envelopeId = await envelopeIdOfDocument(transaction, params.id);
  await changeEnvelope(call, envelopeId, 'edit', async locked => {
    const { documents } = locked.envelope;
    await removeDocument(services, transaction, findById(documents, params.id));
    await removeMarksOf(locked, params.id);
    const rest = documents.map(({ id }) => id).filter(id => id !== params.id);
    await orderDocuments(transaction, rest);
    return [{ type: 'edited' }];
  });
});
