import type { EnvelopeDocument } from '@core/schemas/document';
import { heldEnvelope } from '@/api/envelopes';
import { uploadFile } from '@/api/uploads';
import { untilAnswered, writeHeaders } from '@/api/writes';
import type { LocalFile } from '@/device/files-shared';
import { store } from '@/store/store';

/** Ahead of the documents that were picked after it and got there first. */
function placeOf(envelopeId: string, writeKey: string): Record<string, string> {
  const uploads = store.getState().unsavedDrafts[envelopeId]?.uploads;
  const overtakenBy = uploads?.find(upload => upload.writeKey === writeKey)?.overtakenBy;
  const documents = heldEnvelope(envelopeId)?.documents ?? [];
  const position = documents.findIndex(({ id }) => overtakenBy?.includes(id));
  return position < 0 ? {} : { position: String(position) };
}

interface Options {
  envelopeId: string;
  writeKey: string;
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** Only its key says whether an earlier try arrived: two files can share a name and a size. */
export function uploadDocument(file: LocalFile, options: Options): Promise<EnvelopeDocument> {
  const { envelopeId, writeKey, onProgress, signal } = options;
  return untilAnswered(async () => {
    if (signal.aborted) throw new Error('The upload was cancelled');
    return uploadFile('uploadDocument', file, {
      headers: writeHeaders(writeKey),
      fields: { envelopeId, fileName: file.name, ...placeOf(envelopeId, writeKey) },
      onProgress,
      signal,
    });
  });
}
