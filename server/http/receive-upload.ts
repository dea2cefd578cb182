import type { Call } from '@core/api/call-shape';
import { CALLS } from '@core/api/calls';
import { LacreError, type Problem } from '@core/errors';
import type { MultipartFile } from '@fastify/multipart';
import type { ScratchFile } from '@server/platform/storage/storage';
import type { CallContext } from './handler';
import { refuseUnknownFields } from './parse-input';

/** Room for the parts' headers and the text fields. */
const FRAMING_BYTES = 64 * 1024;

export interface UploadLimits {
  maxBytes: number;
  whenLarger: Problem;
  /** Whose upload it is: an account, or a network for open calls. */
  party: string;
  /** One party may have as many bytes on a server at once as this many of the largest files. */
  filesAtOnce: number;
  /** Calls that name the same room count together. Any other call has its own. */
  room?: string;
}

interface Upload<Target, Result> extends UploadLimits {
  /** Runs before the file is read, so that a refusal is quick. */
  admit(part: MultipartFile): Promise<Target>;
  use(file: ScratchFile, target: Target): Promise<Result>;
}

function declaredBytes({ headers }: CallContext['request']): number {
  return Number(headers['content-length'] ?? 0);
}

export function malformed(cause?: unknown): never {
  throw new LacreError('invalid_request', { field: 'file', cause });
}

/** The body's text fields, as far as it has been read. */
export function fieldsOf({ fields }: MultipartFile): Record<string, unknown> {
  const sent = Object.entries(fields).map(([name, field]) => [
    name,
    field && 'value' in field ? field.value : undefined,
  ]);
  return Object.fromEntries(sent);
}

/** Reads a body that may hold this many of the largest files. */
export async function readMultipart<Result>(
  { request }: CallContext,
  { maxBytes, whenLarger }: UploadLimits,
  fileCount: number,
  read: () => Promise<Result>,
): Promise<Result> {
  const largestBody = fileCount * (maxBytes + FRAMING_BYTES);
  if (declaredBytes(request) > largestBody) throw new LacreError(whenLarger);
  // The parser would wait for ever for a caller who has already left.
  if (request.raw.destroyed) malformed();
  try {
    return await read();
  } finally {
    // Most clients read no answer until they have sent all of their body.
    request.raw.unpipe().resume();
  }
}

/** Streams a file to disk, where it lasts until `use` has finished. */
export type ReceiveFile<Result> = (
  part: MultipartFile,
  use: (file: ScratchFile) => Promise<Result>,
) => Promise<Result>;

/** Holds room for the body's files. A body that declares no length takes it as it arrives. */
export function withRoom<Result>(
  { name, request, services: { storage } }: CallContext,
  { maxBytes, whenLarger, party, filesAtOnce, room = name }: UploadLimits,
  work: (receive: ReceiveFile<Result>) => Promise<Result>,
): Promise<Result> {
  const shareBytes = filesAtOnce * (maxBytes + FRAMING_BYTES);
  const wanted = { room, party, shareBytes, sizeBytes: declaredBytes(request) };
  let earlierBytes = 0;
  return storage.holdRoom(wanted, growTo =>
    work(({ file: stream }, use) => {
      const useWhole = (file: ScratchFile): Promise<Result> => {
        if (stream.truncated) throw new LacreError(whenLarger);
        earlierBytes += file.sizeBytes;
        return use(file);
      };
      // The parser would read on to the end of the file, however far off that is.
      if (stream.truncated) throw new LacreError(whenLarger);
      stream.once('limit', () => stream.destroy());
      return storage
        .receive(stream, useWhole, () => growTo(earlierBytes + stream.bytesRead))
        .catch((error: unknown) => {
          if (stream.truncated) throw new LacreError(whenLarger);
          if (stream.readableAborted) malformed(error);
          throw error;
        });
    }),
  );
}

/** Streams a multipart body's one file to disk, if the caller is admitted and there is room. */
export function receiveUpload<Target, Result>(
  call: CallContext,
  upload: Upload<Target, Result>,
): Promise<Result> {
  return readMultipart(call, upload, 1, async () => {
    const limits = { fileSize: upload.maxBytes, files: 1, fields: 8, fieldSize: 4096 };
    const part = (await call.request.file({ limits }).catch(malformed)) ?? malformed();
    const { multipart = {} }: Call = CALLS[call.name];
    refuseUnknownFields(part.fields, Object.keys(multipart));
    // Before any room is held, or anyone who can sign in could take it from those who may upload.
    const target = await upload.admit(part);
    return withRoom<Result>(call, upload, receive =>
      receive(part, file => {
        // Fields that follow the file have been seen only now.
        refuseUnknownFields(part.fields, Object.keys(multipart));
        return upload.use(file, target);
      }),
    );
  });
}
