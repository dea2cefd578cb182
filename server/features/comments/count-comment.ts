import type { Change } from '@server/store/envelopes/access';

export async function countComment(
  { transaction }: Change,
  documentId: string,
  step: 1 | -1,
): Promise<void> {
  await transaction
    .updateTable('documents')
    .set(row => ({ commentCount: row('commentCount', '+', step) }))
    .where('id', '=', documentId)
    .execute();
}
