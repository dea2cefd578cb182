import type { Handler } from '@server/http/handler';
import { indexHeading, indexLines } from '@server/workflows/export/export-index';
import { createLayout } from '@server/workflows/export/export-layout';
import { open } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { exportAttachment, startExport } from './start-export';

/** A CSV that was cut looks whole, so it is finished on disk first and sent with its length. */
export const exportIndex: Handler<'exportIndex'> = async call => {
  const { pages } = await startExport(call);
  const place = createLayout(call.locale);
  async function* lines(): AsyncGenerator<Buffer> {
    yield indexHeading(call.locale);
    for await (const page of pages) yield indexLines(page.map(place), call);
  }

  return call.services.storage.receive(Readable.from(lines()), async ({ path, sizeBytes }) => {
    // An open file outlasts its name.
    const file = await open(path);
    call.reply.headers({
      'content-length': sizeBytes,
      'content-disposition': exportAttachment(call, '.csv'),
    });
    // So that the reply ends, and frees its slot, by the time the caller has the last byte.
    return file.createReadStream({ end: sizeBytes - 1 });
  });
};
