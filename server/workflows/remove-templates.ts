import { discardBatch } from '@server/store/templates/stored-batch';
import { removeTemplate, type Write } from '@server/store/templates/template-files';

/**
 * For an account that is closing: deletes its own templates and bulk sends, and the unsent rows of
 * those that it began for a team. It waits for a row on its way out, so call it before any envelope
 * or feed is locked.
 */
export async function removeTemplatesOf(write: Write, userId: string): Promise<void> {
  const { transaction } = write;
  const batches = transaction.selectFrom('bulkSends').selectAll().where('ownerId', '=', userId);
  for (const batch of await batches.orderBy('id').forUpdate().execute()) {
    await discardBatch(write, batch, batch.teamId ? {} : { record: false });
  }
  const templates = transaction.selectFrom('templates').select('id').where('ownerId', '=', userId);
  for (const { id } of await templates.where('teamId', 'is', null).execute()) {
    await removeTemplate(write, id);
  }
}
