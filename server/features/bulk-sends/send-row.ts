import { LacreError } from '@core/errors';
import { lockName } from '@server/platform/database/lock-name';
import type { BatchRow, TemplateContent, UnsentRow } from '@server/schema/template-rows';
import { saveBatch } from '@server/store/templates/stored-batch';
import type { Write } from '@server/store/templates/template-files';
import { startDraftFromTemplate, type FilledEntry } from '@server/workflows/draft-from-template';
import { IN_BULK, sendDraft } from '@server/workflows/send-draft';
import { sentWith } from './repeated-rows';

export type FilledRow = FilledEntry & Pick<UnsentRow, 'rowNumber' | 'entrySha256'>;

/** Another batch may be sending the same rows at this moment. */
async function isSentAlready({ transaction }: Write, { entrySha256 }: FilledRow): Promise<boolean> {
  await lockName(transaction, `entry:${entrySha256}`);
  return (await sentWith(transaction, entrySha256).executeTakeFirst()) !== undefined;
}

/** One transaction takes the row and sends its envelope, so no crash can lose or repeat it. */
export async function sendRow(
  write: Write,
  batch: BatchRow,
  content: TemplateContent,
  row: FilledRow,
): Promise<void> {
  const { transaction } = write;
  const { id: bulkSendId, templateId, teamId } = batch;
  const taken = await transaction
    .deleteFrom('unsentRows')
    .where('bulkSendId', '=', bulkSendId)
    .where('rowNumber', '=', row.rowNumber)
    .returning('rowNumber')
    .executeTakeFirst();
  if (!taken) return;
  if (batch.skipRepeated && (await isSentAlready(write, row))) {
    await saveBatch(transaction, batch, { skippedCount: batch.skippedCount + 1 });
    return;
  }

  const caller = await transaction
    .selectFrom('users')
    .select(['id', 'email'])
    .where('id', '=', batch.ownerId)
    .where('suspendedAt', 'is', null)
    .where('closedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new LacreError('account_suspended'));
  const call = { ...write, caller };
  const origin = { bulkSendId, templateId, teamId, sendMail: Boolean(batch.sendMail) };
  const id = await startDraftFromTemplate(call, content, row, origin);
  await sendDraft(call, id, undefined, IN_BULK);
  await saveBatch(transaction, batch, { sentCount: batch.sentCount + 1 });
}
