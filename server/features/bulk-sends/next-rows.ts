import { MAX_PDF_BYTES } from '@core/limits';
import { hasBacklog } from '@server/platform/jobs/job-table';
import type { Services } from '@server/platform/services';
import type { BatchRow, UnsentRow } from '@server/schema/template-rows';
import { contentOf } from '@server/store/templates/stored-batch';
import { setTimeout as sleep } from 'node:timers/promises';

/** A step is short, so that accounts take turns and a stop wastes little. */
const ROWS_PER_STEP = 25;
const BYTES_PER_STEP = MAX_PDF_BYTES;

const MAX_WAITING_MAILS = 25;
const MAIL_POLL_MS = 50;
const MAIL_POLLS = 40;

/** A batch keeps pace with its mail, or its sender's next envelope would queue behind thousands. */
async function waitForMail({ database, clock }: Services, accountId: string): Promise<boolean> {
  for (let poll = 0; poll < MAIL_POLLS; poll++) {
    const mail = { kind: 'send-envelope-mail', now: clock() };
    if (!(await hasBacklog(database, mail, accountId, MAX_WAITING_MAILS))) return true;
    await sleep(MAIL_POLL_MS);
  }
  return false;
}

/** The rows for one step. One that was refused comes again only after all those below it. */
export async function nextRows(services: Services, batch: BatchRow): Promise<UnsentRow[]> {
  const bytesPerRow = contentOf(batch).documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const fullStep = Math.min(Math.ceil(BYTES_PER_STEP / bytesPerRow), ROWS_PER_STEP);
  const rows = services.database
    .selectFrom('unsentRows')
    .selectAll()
    .where('bulkSendId', '=', batch.id)
    .orderBy('rowNumber')
    .limit((await waitForMail(services, batch.ownerId)) ? fullStep : 1);
  const below = await rows.where('rowNumber', '>', batch.refusedRow ?? 0).execute();
  return below.length > 0 ? below : rows.execute();
}
