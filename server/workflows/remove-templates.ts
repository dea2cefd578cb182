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
  // Nobody could reach those of a team that it leaves empty.
  const joined = transaction.selectFrom('members').select('teamId');
  const emptied = joined
    .where('userId', '=', userId)
    .where('teamId', 'not in', joined.where('userId', '<>', userId));
  const templates = await transaction
    .selectFrom('templates')
    .select('id')
    .where(row =>
      row.or([row('ownerId', '=', userId).and('teamId', 'is', null), row('teamId', 'in', emptied)]),
    )
    .execute();
  for (const { id } of templates) await removeTemplate(write, id);
}
