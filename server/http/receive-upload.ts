import type { Call } from '@core/api/call-shape';
import { CALLS } from '@core/api/calls';
import { LacreError, type Problem } from '@core/errors';
import type { MultipartFile } from '@fastify/multipart';
import type { ScratchFile } from '@server/platform/storage/storage';
import type { RoomRequest } from '@server/platform/storage/upload-room';
import type { CallContext } from './handler';
import { refuseUnknownFields } from './parse-input';

/** Room for the parts' headers and the text fields. */
const FRAMING_BYTES = 64 * 1024;

interface Upload<Target, Result> {
  maxBytes: number;
  whenLarger: Problem;
  /** Whose upload it is: an account, or a network for open calls. */
  party: string;
  /** One party may have as many bytes on a server at once as this many of the largest files. */
  filesAtOnce: number;
  /** Runs before the file is read, so that a refusal is quick. */
  admit(part: MultipartFile): Promise<Target>;
  use(file: ScratchFile, target: Target): Promise<Result>;
}

function declaredBytes({ headers }: CallContext['request']): number {
  return Number(headers['content-length'] ?? 0);
}

function malformed(cause?: unknown): never {
  throw new LacreError('invalid_request', { field: 'file', cause });
}

/** A body that declares no length takes its room as it arrives. */
function receiveFile<Result>(
  { name, request, services: { storage } }: CallContext,
  { file }: MultipartFile,
  share: Pick<RoomRequest, 'party' | 'shareBytes'>,
  use: (file: ScratchFile) => Promise<Result>,
): Promise<Result> {
  return storage.holdRoom({ ...share, room: name, sizeBytes: declaredBytes(request) }, growTo =>
    storage.receive(file, use, () => growTo(file.bytesRead)),
  );
}

/** Streams a multipart body's one file to disk, if the caller is admitted and there is room. */
export async function receiveUpload<Target, Result>(
  call: CallContext,
  { maxBytes, whenLarger, party, filesAtOnce, admit, use }: Upload<Target, Result>,
): Promise<Result> {
  const { name, request } = call;
  const largestBody = maxBytes + FRAMING_BYTES;
  if (declaredBytes(request) > largestBody) throw new LacreError(whenLarger);
  // The parser would wait for ever for a caller who has already left.
  if (request.raw.destroyed) malformed();
  const limits = { fileSize: maxBytes, files: 1, fields: 8, fieldSize: 4096 };
  const share = { party, shareBytes: filesAtOnce * largestBody };
  try {
    const part = (await request.file({ limits }).catch(malformed)) ?? malformed();
    // The parser would read on to the end of the file, however far off that is.
    part.file.once('limit', () => part.file.destroy());
    const { multipart = {} }: Call = CALLS[name];
    refuseUnknownFields(part.fields, Object.keys(multipart));
    // Before any room is held, or anyone who can sign in could take it from those who may upload.
    const target = await admit(part);
    return await receiveFile(call, part, share, file => {
      if (part.file.truncated) throw new LacreError(whenLarger);
      // Fields that follow the file have been seen only now.
      refuseUnknownFields(part.fields, Object.keys(multipart));
      return use(file, target);
    }).catch((error: unknown) => {
      if (part.file.truncated) throw new LacreError(whenLarger);
      if (part.file.readableAborted) malformed(error);
      throw error;
    });
  } finally {
    // Most clients read no answer until they have sent all of their body.
    request.raw.unpipe().resume();
  }
}
