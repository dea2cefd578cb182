import { toLine } from '@core/text';
import * as contentDisposition from 'content-disposition';

const MAX_STEM_LENGTH = 150;

function stemOf(fileName: string): string {
  return fileName.replace(/\.pdf$/i, '');
}

/** A name to show: no folder, no invisible marks that reverse text, and always a PDF's ending. */
export function tidyFileName(uploaded: string): string {
  // Browsers send a quotation mark as %22.
  const name = uploaded.replace(/^.*[/\\]/s, '').replaceAll('%22', '"');
  const stem = [...stemOf(toLine(name))].slice(0, MAX_STEM_LENGTH).join('').trim();
  return `${stem || 'document'}.pdf`;
}

/** A Content-Disposition (RFC 6266) whose name any file system takes. */
export function attachmentHeader(fileName: string, ending: string): string {
  const name = stemOf(fileName).replace(/^\.|["*/:<>?\\|]/g, '_') + ending;
  const ascii = name
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^\w .()-]/gu, '_');
  return contentDisposition.create(name, { fallback: ascii });
}
