import { refuseIf } from '@core/errors';
import { MAX_DOCUMENTS } from '@core/limits';
import { addDocumentProblem } from '@core/rules/contents';
import type { EnvelopeDocument } from '@core/schemas/document';
import { Id } from '@core/schemas/fields';
import type { MultipartFile } from '@fastify/multipart';
import { changeEnvelope, type Operation } from '@server/consequences/change-envelope';
import type { Context, Handler } from '@server/http/handler';
import { isRepeat, writeOnce, type Commit } from '@server/http/idempotency';
import { parseInput } from '@server/http/parse-input';
import { fieldsOf, receiveUpload } from '@server/http/receive-upload';
import type { ScratchFile } from '@server/platform/storage/storage';
import { readEnvelope } from '@server/store/envelopes/access';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { insertDocument, orderDocuments } from '@server/store/envelopes/save-envelope';
import { findById } from '@server/store/envelopes/stored-envelope';
import { countUpload, keepPdf, pdfLimitsOf } from '@server/workflows/keep-pdf';
import * as v from 'valibot';
import { tidyFileName } from '@server/http/file-names';

const Fields = v.object({
  envelopeId: Id,
  fileName: v.optional(v.string()),
  position: v.optional(v.pipe(v.string(), v.digits(), v.toNumber())),
});

interface Target {
  envelopeId: string;
  fileName: string;
  position?: number;
}

type UploadCall = Context<'uploadDocument'>;

async function ensureRoom(call: UploadCall, envelopeId: string): Promise<void> {
  try {
    const { documents } = await readEnvelope(call, envelopeId, 'edit');
    refuseIf(addDocumentProblem(documents.length));
  } catch (refusal) {
    // The first try of this very upload may be what filled the envelope.
    if (!(await isRepeat(call))) throw refusal;
  }
}

async function admit(call: UploadCall, part: MultipartFile): Promise<Target> {
  const fields = parseInput(Fields, fieldsOf(part), call.locale);
  await ensureRoom(call, fields.envelopeId);
  await countUpload(call);
  return { ...fields, fileName: tidyFileName(fields.fileName ?? part.filename ?? '') };
}

async function addDocument(
  call: UploadCall,
  commit: Commit<EnvelopeDocument>,
  file: ScratchFile,
  { envelopeId, fileName, position = MAX_DOCUMENTS }: Target,
): Promise<EnvelopeDocument> {
  const document = await keepPdf(call, file, fileName);

  const add: Operation = async locked => {
    const others = locked.envelope.documents.map(({ id }) => id);
    refuseIf(addDocumentProblem(others.length));
    await insertDocument(locked, { ...document, position: others.length });
    if (position < others.length) {
      await orderDocuments(locked.transaction, others.toSpliced(position, 0, document.id));
    }
    return [{ type: 'edited' }];
  };
  return commit(async transaction => {
    const after = await changeEnvelope({ ...call, transaction }, envelopeId, 'edit', add);
    return findById(presentEnvelope(after, call).documents, document.id);
  });
}

export const uploadDocument: Handler<'uploadDocument'> = call =>
  receiveUpload(call, {
    ...pdfLimitsOf(call),
    admit: part => admit(call, part),
    use(file, target) {
      // Not its position, which a retry works out again from the documents that are there by then.
      const content = [target.envelopeId, target.fileName, file.sha256];
      return writeOnce<EnvelopeDocument>(
        call,
        commit => addDocument(call, commit, file, target),
        content,
      );
    },
  });
