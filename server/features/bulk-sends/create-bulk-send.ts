import { refuseIf } from '@core/errors';
import { MAX_SHEET_BYTES } from '@core/fields/sheet';
import { MAX_NAME_LENGTH } from '@core/limits';
import { sendProblem } from '@core/rules/contents';
import type { BulkSend } from '@core/schemas/bulk-send';
import { Id } from '@core/schemas/fields';
import { toLine } from '@core/text';
import type { CallersWrite } from '@server/consequences/change-envelope';
import type { Handler } from '@server/http/handler';
import { writeOnce } from '@server/http/idempotency';
import { parseInput } from '@server/http/parse-input';
import { fieldsOf, receiveUpload } from '@server/http/receive-upload';
import { HOUR_MS } from '@server/platform/time';
import type { BatchRow } from '@server/schema/template-rows';
import { signalBatch } from '@server/store/templates/stored-batch';
import { readTemplate, type StoredTemplate } from '@server/store/templates/stored-template';
import { holdFiles } from '@server/store/templates/template-files';
import { sendingTeamOf } from '@server/workflows/draft-from-template';
import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { checkSheet, type CheckedSheet } from './check-sheet';
import { presentBulkSend } from './present-bulk-send';

const SHEETS_PER_ACCOUNT = { max: 300, windowMs: HOUR_MS };
const SHEETS_AT_ONCE = 4;
const ROWS_PER_INSERT = 500;

const Fields = v.object({ fileName: v.optional(v.string()), teamId: v.optional(Id) });

async function insertBatch(
  write: CallersWrite,
  template: StoredTemplate,
  { rows, findings }: CheckedSheet,
  given: Pick<BatchRow, 'fileName' | 'teamId'>,
): Promise<BatchRow> {
  const { services, transaction, caller } = write;
  const now = services.clock().toISOString();
  const batch = await transaction
    .insertInto('bulkSends')
    .values({
      ...given,
      id: randomUUID(),
      ownerId: caller.id,
      templateId: template.id,
      templateName: template.name,
      contentJson: template.contentJson,
      status: findings.problemCount > 0 ? 'has_problems' : 'ready',
      findingsJson: JSON.stringify(findings),
      rowCount: rows.length,
      sentCount: 0,
      skippedCount: 0,
      skipRepeated: 0,
      sendMail: 1,
      step: 0,
      createdAt: now,
      updatedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const some = rows.slice(start, start + ROWS_PER_INSERT);
    const owned = some.map(row => ({ ...row, bulkSendId: batch.id }));
    await transaction.insertInto('unsentRows').values(owned).execute();
  }
  await holdFiles(write, batch.id, template.documents);
  await signalBatch(write, batch);
  return batch;
}

/** Checks a sheet against the template as it is now, and keeps both. Nothing is sent yet. */
export const createBulkSend: Handler<'createBulkSend'> = call => {
  const { services, caller, params, locale } = call;
  return receiveUpload(call, {
    maxBytes: MAX_SHEET_BYTES,
    whenLarger: 'sheet_too_large',
    party: caller.id,
    filesAtOnce: SHEETS_AT_ONCE,
    async admit(part) {
      const template = await readTemplate(services.database, caller, params.id);
      refuseIf(sendProblem({ ...template, deadlineAt: null }, services.clock()));
      await services.limiter.hit(`sheets:${caller.id}`, SHEETS_PER_ACCOUNT);
      return { template, part };
    },
    async use(file, { template, part }) {
      const fields = parseInput(Fields, fieldsOf(part), locale);
      const named = toLine(fields.fileName ?? part.filename ?? '') || template.name;
      const fileName = [...named].slice(0, MAX_NAME_LENGTH).join('');
      const teamId = await sendingTeamOf(call, template, fields.teamId);
      return writeOnce<BulkSend>(
        call,
        async commit => {
          const sheet = await checkSheet(call, template, file);
          return commit(async transaction => {
            const write = { ...call, transaction };
            const batch = await insertBatch(write, template, sheet, { fileName, teamId });
            return presentBulkSend(transaction, batch, call);
          });
        },
        [fileName, teamId, file.sha256],
      );
    },
  });
};
