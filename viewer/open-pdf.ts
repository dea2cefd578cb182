import {
  getDocument,
  PDFDataRangeTransport,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { readRange } from './file-parts';
import { reportIncomplete } from './incomplete';
import { listenForLosses } from './losses';
import { PART_BYTES } from './protocol';
import { PACKED_RESOURCES, lockdownSettings } from './resources';
import { startWorker } from './start-worker';

// Up to here, one pass over the file is quicker than many round trips for its pieces.
const READ_WHOLE_BYTES = 3 * PART_BYTES;

class RangesOnRequest extends PDFDataRangeTransport {
  override requestDataRange(begin: number, end: number): void {
    void readRange(begin, end).then(bytes => this.onDataRange(begin, bytes));
  }
}

async function sourceOf(size: number): Promise<object> {
  return size <= READ_WHOLE_BYTES
    ? { data: await readRange(0, size) }
    : { range: new RangesOnRequest(size, null), disableAutoFetch: true, disableStream: true };
}

export async function openPdf(size: number): Promise<PDFDocumentProxy> {
  listenForLosses(reportIncomplete);
  const [source] = await Promise.all([sourceOf(size), startWorker()]);
  return getDocument({
    ...source,
    ...PACKED_RESOURCES,
    ...(typeof WebAssembly === 'undefined' && (await lockdownSettings())),
    isEvalSupported: false,
    // Every signer sees the same letters, whatever fonts their device has.
    useSystemFonts: false,
    verbosity: VerbosityLevel.INFOS,
  }).promise;
}
