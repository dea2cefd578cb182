import { tellApp } from './bridge';
import type { Pack } from './packs';

let lacks: Pack | undefined;
let isAnyFontNumbered = false;
let told: { lacks: Pack | undefined } | undefined;

/** From here on a loss may be for want of this pack. */
export function noteLack(pack: Pack): void {
  lacks ??= pack;
}

/** From here on a page may draw wrong letters. */
export function noteNumberedFont(): void {
  isAnyFontNumbered = true;
}

export function hasNumberedFont(): boolean {
  return isAnyFontNumbered;
}

/**
 * Said of the whole document. Pages share fonts and pictures, and pdf.js complains of each only
 * once, so no list of pages could be trusted.
 */
export function reportIncomplete(): void {
  if (told && told.lacks === lacks) return;
  told = { lacks };
  tellApp({ type: 'incomplete', lacks });
}
