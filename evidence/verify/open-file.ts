import { startsLikePdf } from '@core/pdf-header';
import type { Reason } from '@core/schemas/report';
import { SIGNED_PDF } from '../package/layout';
import { openSealedPdf, type SealedPdf } from '../pdf/open-sealed-pdf';
import { isArchive, listArchive, SIGNATURE, type ArchiveEntry } from './archive';
import {
  isEvidenceFile,
  isUsersFile,
  looseFile,
  unpackUnambiguous,
  type LooseFiles,
} from './check-archive';
import { ExplainedFailure } from './reasons';

export interface SealedFile {
  signedPdf: Buffer;
  pdf: SealedPdf;
  /** Null where the signed PDF came alone. */
  looseFiles: LooseFiles | null;
}

type OpenedFile =
  | ({ state: 'sealed' } & SealedFile)
  | { state: 'unsigned'; reason: Reason }
  | { state: 'broken'; check: 'archive' | 'seal'; error: unknown };

/** A file opens in the program that its name calls for, which must not find other contents in it. */
const MISNAMED: OpenedFile = {
  state: 'broken',
  check: 'archive',
  error: new ExplainedFailure('misnamed', 'It could be opened both as a PDF and as a ZIP'),
};

const END_OF_PDF = '%%EOF';
const SIGNED_RANGE_KEY = '/ByteRange';

/** A whole PDF ends with its marker. Stray text may follow that, but no more of its objects. */
function isCutShort(pdf: Buffer): boolean {
  const markerAt = pdf.lastIndexOf(END_OF_PDF);
  if (markerAt < 0) return true;
  const rest = pdf.subarray(markerAt + END_OF_PDF.length);
  // After an earlier revision's marker comes an object's number; after an attached PDF's, "endstream".
  return rest.includes(' obj') || /^\s*[\de]/.test(rest.toString('latin1', 0, 8));
}

/**
 * A signature's dictionary is never compressed, so its byte range shows. A form may have one that
 * only unlocks features of Adobe Reader ("usage rights"), which is nobody's signature.
 */
export function hasSignature(pdf: Buffer): boolean {
  return [pdf.indexOf(SIGNED_RANGE_KEY), pdf.lastIndexOf(SIGNED_RANGE_KEY)].some(at => {
    if (at < 0) return false;
    const object = pdf.subarray(pdf.lastIndexOf(' obj', at), pdf.indexOf('endobj', at));
    return !object.includes('/UR3');
  });
}

function brokenSeal(reason: Reason, detail: string, file?: string): OpenedFile {
  return { state: 'broken', check: 'seal', error: new ExplainedFailure(reason, detail, file) };
}

function openPdf(signedPdf: Buffer, looseFiles: LooseFiles | null = null): OpenedFile {
  const pdf = openSealedPdf(signedPdf);
  if (pdf.state === 'sealed') return { state: 'sealed', signedPdf, pdf, looseFiles };

  const isPdf = startsLikePdf(signedPdf);
  if (pdf.state === 'cut' || (isPdf && isCutShort(signedPdf))) {
    return brokenSeal('incomplete', 'The end of the PDF is missing');
  }
  if (pdf.state === 'damaged') return brokenSeal('changed', 'The file was changed or saved again');
  if (looseFiles) return brokenSeal('changed_file', `${SIGNED_PDF} has no seal`, SIGNED_PDF);
  if (!isPdf) return { state: 'unsigned', reason: signedPdf.length > 0 ? 'other_file' : 'empty' };
  return {
    state: 'unsigned',
    reason: hasSignature(signedPdf) ? 'other_signatures' : 'no_signatures',
  };
}

/** A PDF's objects could lie in a header, a comment or a file that is passed over. */
function couldHidePdf(entries: ArchiveEntry[]): boolean {
  return entries.some(entry => {
    const { central, local, packed } = entry;
    const headers = [
      central.fileNameRaw,
      central.extraFieldRaw,
      central.fileCommentRaw,
      local.extraField,
    ];
    return [...headers, ...(isUsersFile(entry) ? [] : [packed])].some(part => part.includes('obj'));
  });
}

async function openArchive(file: Buffer, name: string): Promise<OpenedFile> {
  const entries = await listArchive(file);
  if (/\.pdf$/i.test(name) && couldHidePdf(entries)) return MISNAMED;
  const paths = entries.filter(isUsersFile).map(({ path }) => path);
  if (isEvidenceFile(paths)) {
    const files = unpackUnambiguous(file, entries);
    return openPdf(looseFile(files, SIGNED_PDF), files);
  }
  const holds = (ending: RegExp): boolean => paths.some(path => ending.test(path));
  if (paths.length === 1 && holds(/\.pdf$/i)) {
    const [pdf] = unpackUnambiguous(file, entries).values();
    if (pdf) return openPdf(pdf);
  }
  // A Word or Excel file is a ZIP too, and its owner should not be told to unpack it.
  return { state: 'unsigned', reason: holds(/\.(pdf|zip)$/i) ? 'other_archive' : 'other_file' };
}

/** Finds the signed PDF in what a person chose, or says what they chose instead. */
export async function openFile(file: Buffer, name: string): Promise<OpenedFile> {
  if (!isArchive(file)) {
    const couldHideArchive = /\.zip$/i.test(name) && file.includes(SIGNATURE.localHeader);
    return couldHideArchive ? MISNAMED : openPdf(file);
  }
  return openArchive(file, name).catch((error: unknown) => ({
    state: 'broken',
    check: 'archive',
    error,
  }));
}
