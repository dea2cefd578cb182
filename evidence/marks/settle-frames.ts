import type { OpenBase } from '../pdf/append-evidence';
import { isFrameKnown } from '../pdf/frame-entries';
import { Dict, Token } from '../pdf/objects';
import { readPageTree } from '../pdf/page-tree';
import { frameOf, mediaBoxOf, type Rectangle } from './placement';

function boxOf(rectangle: Rectangle): Token[] {
  return rectangle.map(edge => new Token(edge.toFixed(6)));
}

/**
 * Where viewers could each crop or turn a page in their own way, writes out how the signers saw it.
 * Otherwise the page and its marks could show sideways, or cut off.
 */
export function settleFrames({ pdf, oddlyFramed }: OpenBase): void {
  if (oddlyFramed.size === 0) return;
  const { base } = pdf;
  for (const page of readPageTree(base).pages) {
    // An earlier release let in frames that cannot be told. Those stay as they are.
    if (!oddlyFramed.has(page.number) || !isFrameKnown(base, page)) continue;
    const { view, quarterTurns } = frameOf(base, page);
    const settled = new Dict(base.dictAt(page))
      .set('MediaBox', boxOf(mediaBoxOf(base, page)))
      .set('CropBox', boxOf(view))
      .set('Rotate', 90 * quarterTurns);
    pdf.put(page, settled);
  }
}
