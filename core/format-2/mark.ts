/** A mark's numbers are whole parts of the page as displayed, cropped and rotated. */
export const PAGE_PARTS = 10_000;

/** Where a signature is shown. Pages count from 1, and `x` and `y` from the page's top left. */
export interface Mark {
  participantId: string;
  documentId: string;
  page: number;
  x: number;
  y: number;
  width: number;
  height: number;
}
