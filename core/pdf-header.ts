/** Readers accept a header anywhere in a file's first kilobyte. */
export const PDF_HEADER_WINDOW = 1024;

export function startsLikePdf(bytes: Uint8Array): boolean {
  const start = String.fromCharCode(...bytes.subarray(0, PDF_HEADER_WINDOW));
  // A ZIP that stores a PDF first, as the evidence file does, has a PDF header in the window too.
  return start.includes('%PDF-') && !start.startsWith('PK');
}
