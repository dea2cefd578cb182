import {
  getDocument,
  GlobalWorkerOptions,
  PDFDataRangeTransport,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { readRange } from './file-parts';
import { PART_BYTES } from './protocol';
import { EMBEDDED_RESOURCES, startWorker } from './resources';

// Up to here, one pass over the file is quicker than many round trips for its pieces.
const READ_WHOLE_BYTES = 3 * PART_BYTES;

class RangesOnRequest extends PDFDataRangeTransport {
  override requestDataRange(begin: number, end: number): void {
    void readRange(begin, end).then(bytes => this.onDataRange(begin, bytes));
  }
}

export async function openPdf(size: number): Promise<PDFDocumentProxy> {
  GlobalWorkerOptions.workerPort = startWorker();
  const source =
    size <= READ_WHOLE_BYTES
      ? { data: await readRange(0, size) }
      : { range: new RangesOnRequest(size, null), disableAutoFetch: true, disableStream: true };
  return getDocument({
    ...source,
    ...EMBEDDED_RESOURCES,
    isEvalSupported: false,
    // Every signer sees the same letters, whatever fonts their device has.
    useSystemFonts: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}
