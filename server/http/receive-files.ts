import { LacreError } from '@core/errors';
import type { Multipart } from '@fastify/multipart';
import type { ScratchFile } from '@server/platform/storage/storage';
import type { CallContext } from './handler';
import {
  malformed,
  readMultipart,
  withRoom,
  type ReceiveFile,
  type UploadLimits,
} from './receive-upload';

const MAX_JSON_BYTES = 1024 * 1024;

export interface NamedFile extends ScratchFile {
  /** As its sender wrote it. */
  name: string;
}

interface Upload<Target, Result> extends UploadLimits {
  /** The name of the first part. */
  jsonPart: string;
  /** Runs before any file is read, so that a refusal is quick. */
  admit(json: unknown): Promise<Target>;
  /** Runs before each file is read. It must refuse any past `filesAtOnce`. */
  admitFile(index: number): Promise<void>;
  use(files: NamedFile[], target: Target): Promise<Result>;
}

function jsonOf(part: Multipart | undefined, field: string): unknown {
  if (part?.type !== 'field') throw new LacreError('invalid_request', { field });
  if (part.fieldname !== field) throw new LacreError('unknown_field', { field: part.fieldname });
  try {
    // The parser has already read a part that declares itself JSON. Trimming takes off a BOM.
    return typeof part.value === 'string' ? JSON.parse(part.value.trim()) : part.value;
  } catch (cause) {
    throw new LacreError('invalid_request', { field, cause });
  }
}

/** Reads a multipart body of JSON and then any number of `file` parts, which it streams to disk. */
export function receiveFiles<Target, Result>(
  call: CallContext,
  upload: Upload<Target, Result>,
): Promise<Result> {
  return readMultipart(call, upload, upload.filesAtOnce, async () => {
    const parts = call.request.parts({
      limits: {
        fileSize: upload.maxBytes,
        files: upload.filesAtOnce + 1,
        fields: 2,
        fieldSize: MAX_JSON_BYTES,
      },
      // Many clients send the JSON as a file too.
      isPartAFile: name => name === 'file',
    });
    const nextPart = async (): Promise<Multipart | undefined> =>
      (await parts.next().catch(malformed)).value;
    const target = await upload.admit(jsonOf(await nextPart(), upload.jsonPart));

    async function receiveRest(receive: ReceiveFile<Result>, files: NamedFile[]): Promise<Result> {
      const part = await nextPart();
      if (!part) return upload.use(files, target);
      if (part.type !== 'file') throw new LacreError('unknown_field', { field: part.fieldname });
      await upload.admitFile(files.length);
      const name = part.filename ?? '';
      return receive(part, file => receiveRest(receive, [...files, { ...file, name }]));
    }
    return withRoom<Result>(call, upload, receive => receiveRest(receive, []));
  });
}
