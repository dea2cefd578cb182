import { MAX_DOCUMENTS, MAX_PDF_BYTES } from '@core/limits';
import type { UploadLimits } from '@server/http/receive-upload';
import type { Services } from '@server/platform/services';
import type { ScratchFile } from '@server/platform/storage/storage';
import { HOUR_MS } from '@server/platform/time';
import type { UploadedDocument } from '@server/store/envelopes/save-envelope';
import { randomUUID } from 'node:crypto';

const UPLOADS_PER_ACCOUNT = { max: 5000, windowMs: HOUR_MS };

interface Uploader {
  services: Services;
  caller: { id: string };
}

export function pdfLimitsOf({ caller }: Uploader): UploadLimits {
  return {
    maxBytes: MAX_PDF_BYTES,
    whenLarger: 'pdf_too_large',
    party: caller.id,
    filesAtOnce: MAX_DOCUMENTS,
    room: 'pdfs',
  };
}

export async function countUpload({ services, caller }: Uploader): Promise<void> {
  await services.limiter.hit(`uploads:${caller.id}`, UPLOADS_PER_ACCOUNT);
}

/** Stores an uploaded PDF, if it is one that can be signed and sealed. */
export async function keepPdf(
  { services, caller }: Uploader,
  file: ScratchFile,
  fileName: string,
): Promise<Omit<UploadedDocument, 'position'>> {
  const facts = await services.pdfWork.inspect(file, caller.id);
  const { key: storageKey, ...measured } = await services.storage.keep(file);
  return { ...facts, ...measured, id: randomUUID(), fileName, storageKey };
}
