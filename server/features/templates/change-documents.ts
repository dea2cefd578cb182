import { LacreError, refuseIf } from '@core/errors';
import { addDocumentProblem } from '@core/rules/contents';
import { Id } from '@core/schemas/fields';
import type { Template } from '@core/schemas/template';
import { tidyFileName } from '@server/http/file-names';
import type { Handler } from '@server/http/handler';
import { inTransaction, writeOnce } from '@server/http/idempotency';
import { parseInput } from '@server/http/parse-input';
import { fieldsOf, receiveUpload } from '@server/http/receive-upload';
import type { StoredTemplateDocument } from '@server/schema/template-rows';
import { findById } from '@server/store/envelopes/stored-envelope';
import { readTemplate } from '@server/store/templates/stored-template';
import { countUpload, keepPdf, pdfLimitsOf } from '@server/workflows/keep-pdf';
import * as v from 'valibot';
import { lockTemplate, saveTemplate } from './change-template';
import { templateDocumentOf } from './template-parts';

const Fields = v.object({ fileName: v.optional(v.string()), replaces: v.optional(Id) });

/** A new wording takes the old one's id, and with it its marks and boxes. */
function withDocument(
  documents: StoredTemplateDocument[],
  added: StoredTemplateDocument,
  replaces?: string,
): StoredTemplateDocument[] {
  if (replaces) {
    const place = documents.indexOf(findById(documents, replaces));
    return documents.with(place, { ...added, id: replaces });
  }
  refuseIf(addDocumentProblem(documents.length));
  return [...documents, added];
}

export const uploadTemplateDocument: Handler<'uploadTemplateDocument'> = call =>
  receiveUpload(call, {
    ...pdfLimitsOf(call),
    async admit(part) {
      const { canEdit } = await readTemplate(call.services.database, call.caller, call.params.id);
      if (!canEdit) throw new LacreError('forbidden');
      await countUpload(call);
      return part;
    },
    use(file, part) {
      const { replaces, ...given } = parseInput(Fields, fieldsOf(part), call.locale);
      const fileName = tidyFileName(given.fileName ?? part.filename ?? '');
      return writeOnce<Template>(
        call,
        async commit => {
          const added = await templateDocumentOf(call, await keepPdf(call, file, fileName));
          return commit(async transaction => {
            const write = { ...call, transaction };
            const before = await lockTemplate(write, call.params.id);
            const documents = withDocument(before.documents, added, replaces);
            return saveTemplate(write, before, { ...before, documents });
          });
        },
        [fileName, replaces, file.sha256],
      );
    },
  });

export const deleteTemplateDocument: Handler<'deleteTemplateDocument'> = inTransaction(
  async call => {
    const before = await lockTemplate(call, call.params.id);
    const removed = findById(before.documents, call.params.documentId);
    const documents = before.documents.filter(document => document !== removed);
    return saveTemplate(call, before, { ...before, documents });
  },
);
