import { MAX_PDF_BYTES } from '@core/limits';
import { addDocumentProblem } from '@core/rules/contents';
import type { EnvelopeDocument } from '@core/schemas/document';
import { Id } from '@core/schemas/fields';
import type { ManifestDocument } from '@evidence/package/manifest';
import type { MultipartFile } from '@fastify/multipart';
import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { changeEnvelope, readEnvelope, type Change } from '@server/store/envelopes/access';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveChange } from '../envelopes/save-change';
import { findById } from '@server/store/envelopes/stored-envelope';
import { refuseIf } from '@server/http/errors';
import type { Context, Handler } from '@server/http/handler';
import { parseInput } from '@server/http/parse-input';
import { receiveUpload } from '@server/http/receive-upload';
import type { ScratchFile } from '@server/platform/storage/storage';
import { HOUR_MS } from '@server/platform/time';
import { tidyFileName } from './file-names';

const UPLOADS_PER_ACCOUNT = { max: 5000, windowMs: HOUR_MS };

const Fields = v.object({ envelopeId: Id, fileName: v.optional(v.string()) });

interface Target {
  envelopeId: string;
  fileName: string;
}

export async function insertDocument(
  { transaction, envelope }: Change,
  source: Omit<ManifestDocument, 'id'> & { storageKey: string },
): Promise<string> {
  const id = randomUUID();
  const { position, fileName, storageKey, sha256, sizeBytes, pageCount, base } = source;
  const original = { position, fileName, storageKey, sha256, sizeBytes, pageCount, base };
  await transaction
    .insertInto('documents')
    .values({ ...original, id, envelopeId: envelope.id, commentCount: 0 })
    .execute();
  return id;
}

async function admit(context: Context<'uploadDocument'>, part: MultipartFile): Promise<Target> {
  const sent = Object.entries(part.fields).map(([name, field]) => [
    name,
    field && 'value' in field ? field.value : undefined,
  ]);
  const { envelopeId, fileName } = parseInput(Fields, Object.fromEntries(sent), context.locale);
  const { documents } = await readEnvelope(context, envelopeId, 'edit');
  refuseIf(addDocumentProblem(documents.length));
  await context.services.limiter.hit(`uploads:${context.caller.id}`, UPLOADS_PER_ACCOUNT);
  return { envelopeId, fileName: tidyFileName(fileName ?? part.filename ?? '') };
}

async function addDocument(
  context: Context<'uploadDocument'>,
  file: ScratchFile,
  { envelopeId, fileName }: Target,
): Promise<EnvelopeDocument> {
  const inspected = await context.services.pdfWork.inspect(file);
  const { key: storageKey } = await context.services.storage.keep(file);
  return changeEnvelope(context, envelopeId, 'edit', async change => {
    const position = change.envelope.documents.length;
    refuseIf(addDocumentProblem(position));
    const id = await insertDocument(change, {
      ...file,
      ...inspected,
      fileName,
      storageKey,
      position,
    });
    return findById(presentEnvelope(await saveChange(change), context.caller).documents, id);
  });
}

export const uploadDocument: Handler<'uploadDocument'> = context =>
  receiveUpload(context, {
    maxBytes: MAX_PDF_BYTES,
    whenLarger: 'pdf_too_large',
    admit: part => admit(context, part),
    use: (file, target) => addDocument(context, file, target),
  });
