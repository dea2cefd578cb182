import { tellApp } from './bridge';

let hasTold = false;

/**
 * Said of the whole document. Pages share fonts and pictures, and pdf.js complains of each only
 * once, so no list of pages could be trusted.
 */
export function reportIncomplete(): void {
  if (!hasTold) tellApp({ type: 'incomplete' });
  hasTold = true;
}
