import {
  getDocument,
  GlobalWorkerOptions,
  PDFDataRangeTransport,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { listenForMissingLetters } from './device-fonts';
import { readRange } from './file-parts';
import { noteNumberedFont, reportIncomplete } from './incomplete';
import { listenForLosses } from './losses';
import { PART_BYTES } from './protocol';
import { PACKED_RESOURCES, lockdownSettings } from './resources';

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

export async function openPdf(
  size: number,
  worker: Promise<Worker | null>,
): Promise<PDFDocumentProxy> {
  listenForLosses(reportIncomplete, noteNumberedFont);
  listenForMissingLetters(reportIncomplete);
  const [source, port] = await Promise.all([sourceOf(size), worker]);
  GlobalWorkerOptions.workerPort = port;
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
