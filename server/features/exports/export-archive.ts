import { FILE_COUNT_HEADER } from '@core/api/export-calls';
import type { Handler } from '@server/http/handler';
import { sendLent } from '@server/http/send-lent';
import type { Database } from '@server/platform/database/database';
import { writeZip, type ZipEntry } from '@server/platform/zip/write-zip';
import { readEnvelope } from '@server/store/envelopes/access';
import { exportEntries, sealedEntries } from '@server/workflows/export/export-entries';
import type { PlacedEnvelope } from '@server/workflows/export/export-layout';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { exportAttachment, startExport } from './start-export';

const COUNTED_AT_ONCE = 1000;
/** Access is checked for each page of envelopes, and again after this much of their originals. */
const BYTES_BETWEEN_CHECKS = 8 * 1024 * 1024;

async function countSealed(database: Database, envelopeIds: string[]): Promise<number> {
  let total = 0;
  for (let first = 0; first < envelopeIds.length; first += COUNTED_AT_ONCE) {
    const { sealed } = await database
      .selectFrom('documents')
      .select(({ fn }) => fn.count<number>('signedSha256').as('sealed'))
      .where('envelopeId', 'in', envelopeIds.slice(first, first + COUNTED_AT_ONCE))
      .executeTakeFirstOrThrow();
    total += sealed;
    await nextTurn();
  }
  return total;
}

export const exportArchive: Handler<'exportArchive'> = async call => {
  const { services, reply } = call;
  const { ids, pages, ensureMayGoOn } = await startExport(call);

  let uncheckedBytes = 0;
  async function* entriesOf({ envelope, documents }: PlacedEnvelope): AsyncGenerator<ZipEntry> {
    for (const placed of documents) {
      uncheckedBytes += placed.document.sizeBytes;
      if (uncheckedBytes > BYTES_BETWEEN_CHECKS) {
        uncheckedBytes = 0;
        await ensureMayGoOn();
        // A draft may have been deleted, and has no files here.
        if (placed.document.signedSha256) await readEnvelope(call, envelope.id);
      }
      yield* sealedEntries(services, [placed]);
    }
  }

  reply.headers({
    // Two for each document, and the index.
    [FILE_COUNT_HEADER]: 2 * (await countSealed(services.database, ids)) + 1,
    'content-disposition': exportAttachment(call, '.zip'),
  });
  return sendLent(reply, writeZip(exportEntries(call, pages, entriesOf), services.clock()));
};
