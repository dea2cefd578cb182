import { removeDocument } from '../documents/delete-document';
import type { Handler } from '@server/http/handler';
import { changeEnvelope } from '@server/store/envelopes/access';

export const deleteEnvelope: Handler<'deleteEnvelope'> = context =>
  changeEnvelope(context, context.params.id, 'edit', async change => {
    const { transaction, envelope } = change;
    for (const document of envelope.documents) await removeDocument(change, document);
    await transaction.deleteFrom('participants').where('envelopeId', '=', envelope.id).execute();
    await transaction.deleteFrom('inboxEntries').where('envelopeId', '=', envelope.id).execute();
    await transaction.deleteFrom('envelopes').where('id', '=', envelope.id).execute();
  });
