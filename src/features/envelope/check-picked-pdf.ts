import type { Problem } from '@core/errors';
import { MAX_PDF_BYTES } from '@core/limits';
import { PDF_HEADER_WINDOW, startsLikePdf } from '@core/pdf-header';
import { readBytes } from '@/device/files';
import type { LocalFile } from '@/device/files-shared';

/** What can be refused without an upload. The server opens the file and has the last word. */
export async function pickedPdfProblem(file: LocalFile): Promise<Problem | null> {
  const start = await readBytes(file, { start: 0, end: PDF_HEADER_WINDOW }).catch(() => null);
  if (!start || !startsLikePdf(start)) return 'not_pdf';
  return file.size > MAX_PDF_BYTES ? 'pdf_too_large' : null;
}
