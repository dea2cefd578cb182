import { changeEnvelope, type Change } from '@server/store/envelopes/access';
import { orderDocuments } from '../envelopes/order-parts';
import { saveChange } from '../envelopes/save-change';
import { findById } from '@server/store/envelopes/stored-envelope';
import type { Handler } from '@server/http/handler';
import { releaseFile } from '@server/platform/storage/discard-file';
import type { DocumentRow } from '@server/schema/tables';
import { envelopeIdOf } from './envelope-id';

export async function removeDocument(
  { services, transaction }: Change,
  { id, storageKey }: DocumentRow,
): Promise<void> {
  await transaction.deleteFrom('comments').where('documentId', '=', id).execute();
  await transaction.deleteFrom('documents').where('id', '=', id).execute();
  await releaseFile(services, transaction, storageKey);
}

export const deleteDocument: Handler<'deleteDocument'> = async context =>
  changeEnvelope(context, await envelopeIdOf(context), 'edit', async change => {
    const { documents } = change.envelope;
    const document = findById(documents, context.params.id);
    await removeDocument(change, document);
    await orderDocuments(
      change.transaction,
      documents.filter(other => other !== document),
    );
    await saveChange(change);
  });
