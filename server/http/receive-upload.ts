import { CALLS, type Call } from '@core/api/calls';
import { LacreError, type Problem } from '@core/errors';
import type { MultipartFile } from '@fastify/multipart';
import type { ScratchFile } from '@server/platform/storage/storage';
import type { CallContext } from './handler';
import { refuseUnknownFields } from './parse-input';

/** Room for the parts' headers and the text fields. */
const FRAMING_BYTES = 64 * 1024;

interface Upload<Target, Result> {
  maxBytes: number;
  whenLarger: Problem;
  /** Runs before the file is read, so that a refusal is quick. */
  admit(part: MultipartFile): Promise<Target>;
  use(file: ScratchFile, target: Target): Promise<Result>;
}

function malformed(cause?: unknown): never {
  throw new LacreError('invalid_request', { field: 'file', cause });
}

/** Streams a multipart body's one file to disk. */
export async function receiveUpload<Target, Result>(
  { name, request, services }: CallContext,
  { maxBytes, whenLarger, admit, use }: Upload<Target, Result>,
): Promise<Result> {
  if (Number(request.headers['content-length']) > maxBytes + FRAMING_BYTES) {
    throw new LacreError(whenLarger);
  }
  const limits = { fileSize: maxBytes, files: 1, fields: 8, fieldSize: 4096 };
  try {
    const part = (await request.file({ limits }).catch(malformed)) ?? malformed();
    // The parser would read on to the end of the file, however far off that is.
    part.file.once('limit', () => part.file.destroy());
    const { multipart = {} }: Call = CALLS[name];
    refuseUnknownFields(part.fields, Object.keys(multipart));
    const target = await admit(part);
    return await services.storage
      .receive(part.file, file => {
        if (part.file.truncated) throw new LacreError(whenLarger);
        // Fields that follow the file have been seen only now.
        refuseUnknownFields(part.fields, Object.keys(multipart));
        return use(file, target);
      })
      .catch((error: unknown) => {
        if (part.file.truncated) throw new LacreError(whenLarger);
        if (part.file.readableAborted) malformed(error);
        throw error;
      });
  } finally {
    // Most clients read no answer until they have sent all of their body.
    request.raw.unpipe().resume();
  }
}
