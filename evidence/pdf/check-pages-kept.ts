import { Dict, Stream, syntaxOf, without, type Value } from './objects';
import { readPageTree } from './page-tree';
import type { PdfFile } from './pdf-file';
import { ambiguous } from './refusals';
import type { Survey } from './survey';

/** Requires the pages of a copy or a sealed file, and all that they draw, to be the original's. */
export function checkPagesKept({ file, pages, drawn }: Survey, sealed: PdfFile): void {
  const tree = readPageTree(sealed);
  const keepsOrder = syntaxOf(tree.pages.slice(0, pages.length)) === syntaxOf(pages);
  const keepsObjects = drawn.every(ref => {
    const [before, after] = [file.resolve(ref), sealed.resolve(ref)];
    return after === tree.root && before instanceof Dict
      ? isSame(without(before, 'Kids', 'Count'), without(tree.root, 'Kids', 'Count'))
      : isSame(before, after);
  });
  if (sealed.table.state !== 'sound' || !keepsOrder || !keepsObjects)
    throw ambiguous('Sealing changes what a page draws');
}

function isSame(before: Value, after: Value): boolean {
  const [dataBefore, dataAfter] = [before, after].map(each => each instanceof Stream && each.data);
  const keepsData =
    dataBefore && dataAfter
      ? Buffer.compare(dataBefore, dataAfter) === 0
      : dataBefore === dataAfter;
  return keepsData && syntaxOf(before) === syntaxOf(after);
}
