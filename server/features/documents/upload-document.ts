import { refuseIf } from '@core/errors';
import { MAX_DOCUMENTS, MAX_PDF_BYTES } from '@core/limits';
import { addDocumentProblem } from '@core/rules/contents';
import type { EnvelopeDocument } from '@core/schemas/document';
import { Id } from '@core/schemas/fields';
import type { MultipartFile } from '@fastify/multipart';
import { changeEnvelope, type Operation } from '@server/consequences/change-envelope';
import type { Context, Handler } from '@server/http/handler';
import { isRepeat, writeOnce, type Commit } from '@server/http/idempotency';
import { parseInput } from '@server/http/parse-input';
import { receiveUpload } from '@server/http/receive-upload';
import type { ScratchFile } from '@server/platform/storage/storage';
import { HOUR_MS } from '@server/platform/time';
import { readEnvelope } from '@server/store/envelopes/access';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { insertDocument, orderDocuments } from '@server/store/envelopes/save-envelope';
import { findById } from '@server/store/envelopes/stored-envelope';
import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { tidyFileName } from '@server/http/file-names';

const UPLOADS_PER_ACCOUNT = { max: 5000, windowMs: HOUR_MS };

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
  const sent = Object.entries(part.fields).map(([name, field]) => [
    name,
    field && 'value' in field ? field.value : undefined,
  ]);
  const fields = parseInput(Fields, Object.fromEntries(sent), call.locale);
  await ensureRoom(call, fields.envelopeId);
  await call.services.limiter.hit(`uploads:${call.caller.id}`, UPLOADS_PER_ACCOUNT);
  return { ...fields, fileName: tidyFileName(fields.fileName ?? part.filename ?? '') };
}

async function addDocument(
  call: UploadCall,
  commit: Commit<EnvelopeDocument>,
  file: ScratchFile,
  { envelopeId, fileName, position = MAX_DOCUMENTS }: Target,
): Promise<EnvelopeDocument> {
  const { services, caller } = call;
  const inspected = await services.pdfWork.inspect(file, caller.id);
  const { key: storageKey } = await services.storage.keep(file);
  const document = { ...file, ...inspected, id: randomUUID(), fileName, storageKey };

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
    maxBytes: MAX_PDF_BYTES,
    whenLarger: 'pdf_too_large',
    party: call.caller.id,
    filesAtOnce: MAX_DOCUMENTS,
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
