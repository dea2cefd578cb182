import { LacreError, notFound } from '@core/errors';
import type { TemplateEntry } from '@core/schemas/template';
import { readEntry, type ReadEntry } from '@core/templates/read-entry';
import type { Context, Handler } from '@server/http/handler';
import type { TemplateContent } from '@server/schema/template-rows';
import { admitToBatch, contentOf, findBatch } from '@server/store/templates/stored-batch';
import { previewDocument } from '@server/workflows/fill-template';

/** Like a draft, a row that has not gone is for its sender alone. */
async function readRow({
  services: { database },
  caller,
  params,
}: Context<'getBulkSendRow'>): Promise<{ content: TemplateContent; entry: ReadEntry }> {
  const batch = await admitToBatch(database, caller, await findBatch(database, params.id));
  if (batch.ownerId !== caller.id) throw new LacreError('forbidden');
  if (!/^\d{1,9}$/.test(params.row)) throw notFound();
  const { entryJson } = await database
    .selectFrom('unsentRows')
    .select('entryJson')
    .where('bulkSendId', '=', batch.id)
    .where('rowNumber', '=', Number(params.row))
    .executeTakeFirstOrThrow(notFound);
  const content = contentOf(batch);
  return { content, entry: readEntry(content, JSON.parse(entryJson) as TemplateEntry) };
}

export const getBulkSendRow: Handler<'getBulkSendRow'> = async call => {
  const { title, message, people, values } = (await readRow(call)).entry;
  const row = Number(call.params.row);
  const others = call.services.database
    .selectFrom('unsentRows')
    .select('rowNumber')
    .where('bulkSendId', '=', call.params.id)
    .limit(1);
  const before = others.where('rowNumber', '<', row).orderBy('rowNumber', 'desc');
  const after = others.where('rowNumber', '>', row).orderBy('rowNumber');
  const previousRow = (await before.executeTakeFirst())?.rowNumber ?? null;
  const nextRow = (await after.executeTakeFirst())?.rowNumber ?? null;
  return { row, previousRow, nextRow, title, message, people, values };
};

export const previewBulkSendRow: Handler<'previewBulkSendRow'> = async call => {
  const { content, entry } = await readRow(call);
  return previewDocument(call, content, call.params.documentId, entry.values);
};
