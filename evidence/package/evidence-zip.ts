import JSZip from 'jszip';
import { crc32 } from 'node:zlib';
import { ORIGINAL_PDF, SIGNED_PDF, SIGNED_PDF_RECORD } from './layout';
import type { PdfContents } from './seal-pdf';

/** Where the fields lie in a ZIP's records (PKWARE's APPNOTE, section 4.3). */
const LOCAL = { checksum: 14 };
const CENTRAL = { checksum: 16, variableLengths: [28, 30, 32], offset: 42, fixedBytes: 46 };
const END = { directoryOffset: 16, fixedBytes: 22 };

/** An evidence file without its two PDFs: the original follows one header, and the signed PDF the other. */
export interface ZipFrame {
  originalHeader: Buffer;
  signedHeader: Buffer;
  /** The record, the attachments and the directory. */
  tail: Buffer;
}

interface Measures {
  checksum: number;
  size: number;
}

/** Where the signed PDF begins with the original, one pass serves both. */
function measurePdfs({ original, parts: [base, update] }: PdfContents): Measures[] {
  const ofOriginal = crc32(original);
  const ofBase = base.equals(original) ? ofOriginal : crc32(base);
  return [
    { checksum: ofOriginal, size: original.length },
    { checksum: crc32(update, ofBase), size: base.length + update.length },
  ];
}

/** In both of a file's headers, the checksum is followed by the stored size and the full one. */
function writeMeasures(zip: Buffer, at: number, { checksum, size }: Measures): void {
  [checksum, size, size].forEach((value, index) => zip.writeUInt32LE(value, at + 4 * index));
}

/** Makes the records say that the first files, which are empty, have these measures. */
function leaveRoom(zip: Buffer, files: Measures[]): ZipFrame {
  const end = zip.length - END.fixedBytes;
  const directory = zip.readUInt32LE(end + END.directoryOffset);
  const starts: number[] = [];
  let shift = 0;
  for (let at = directory; at < end;) {
    const start = zip.readUInt32LE(at + CENTRAL.offset);
    const file = files[starts.length];
    starts.push(start);
    zip.writeUInt32LE(start + shift, at + CENTRAL.offset);
    if (file) {
      writeMeasures(zip, start + LOCAL.checksum, file);
      writeMeasures(zip, at + CENTRAL.checksum, file);
      shift += file.size;
    }
    const lengths = CENTRAL.variableLengths.map(field => zip.readUInt16LE(at + field));
    at += lengths.reduce((sum, length) => sum + length, CENTRAL.fixedBytes);
  }
  zip.writeUInt32LE(directory + shift, end + END.directoryOffset);
  return {
    originalHeader: zip.subarray(0, starts[1]),
    signedHeader: zip.subarray(starts[1], starts[2]),
    tail: zip.subarray(starts[2]),
  };
}

/**
 * The evidence file holds the signed PDF, its record, and every file that the PDF holds. JSZip gets
 * the two PDFs empty: it cannot be told a checksum, and takes longer over theirs than all of sealing.
 */
export async function frameEvidence(
  signed: PdfContents,
  record: Uint8Array,
  date: Date,
): Promise<ZipFrame> {
  const zip = new JSZip();
  const files: [string, Uint8Array][] = [
    [ORIGINAL_PDF, new Uint8Array()],
    [SIGNED_PDF, new Uint8Array()],
    [SIGNED_PDF_RECORD, record],
    ...signed.attachments,
  ];
  for (const [path, contents] of files) zip.file(path, contents, { date, createFolders: false });
  // Nearly all of it is PDF, which is compressed already.
  const bytes = await zip.generateAsync({ type: 'nodebuffer', compression: 'STORE' });
  return leaveRoom(bytes, measurePdfs(signed));
}
