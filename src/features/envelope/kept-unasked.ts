import type { EnvelopeDocument } from '@core/schemas/document';

export const FILE_LIMIT_MEGABYTES = 5;
export const ENVELOPE_LIMIT_MEGABYTES = 20;
const MEGABYTE = 1024 * 1024;

/** The documents that opening their envelope downloads, going by their size as uploaded. */
export function keptUnasked<Document extends Pick<EnvelopeDocument, 'sizeBytes'>>(
  documents: readonly Document[],
): Document[] {
  let room = ENVELOPE_LIMIT_MEGABYTES * MEGABYTE;
  return documents.filter(({ sizeBytes }) => {
    const fits = sizeBytes <= Math.min(room, FILE_LIMIT_MEGABYTES * MEGABYTE);
    if (fits) room -= sizeBytes;
    return fits;
  });
}
