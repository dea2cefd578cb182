import { attachmentHeader } from '@server/http/file-names';
import type { Handler } from '@server/http/handler';
import { readTemplate } from '@server/store/templates/stored-template';
import { Readable } from 'node:stream';
import { sheetLayoutOf } from './sheet-layout';

function downloadSample(format: 'xlsx' | 'csv'): Handler<'downloadSampleSheet'> {
  return async ({ services, caller, params, locale, reply }) => {
    const template = await readTemplate(services.database, caller, params.id);
    const sample = await services.sheets.sample(sheetLayoutOf(template), locale, format, caller.id);
    reply.header('content-length', sample.length);
    reply.header('content-disposition', attachmentHeader(template.name, `.${format}`));
    return Readable.from([sample]);
  };
}

export const downloadSampleSheet = downloadSample('xlsx');
export const downloadSampleCsv = downloadSample('csv');
