import { LacreError } from '@core/errors';
import { Dict, Ref, type Value } from './objects';
import type { PdfFile } from './pdf-file';
import { ambiguous, damaged } from './refusals';
import type { PdfUpdate } from './update';

const MAX_PAGES = 50_000;
const MAX_DEPTH = 256;

export interface PageTree {
  root: Dict;
  /** In order. */
  pages: Ref[];
  /** The nodes that named no type, and have been given theirs. */
  mended: Dict[];
  /** The pages whose parents are not the nodes above them. pdf.js inherits from the former. */
  strays: Set<Ref>;
}

function rootOf(file: PdfFile): { ref: Ref; node: Dict } {
  const ref = file.catalog.get('Pages');
  const node = file.dictAt(ref);
  if (!(ref instanceof Ref) || !node?.has('Kids') || file.resolve(node.get('Type')) === 'Page')
    throw damaged('The file has no page tree');
  return { ref, node };
}

export function readPageTree(file: PdfFile): PageTree {
  const pages: Ref[] = [];
  const mended: Dict[] = [];
  const strays = new Set<Ref>();
  const branches = new Set<Dict>();
  const miscounted = new Set<Dict>();

  function visit(ref: Value, depth: number, above?: Dict, isBelowStray = false): void {
    const node = file.dictAt(ref);
    if (!(ref instanceof Ref) || !node) throw damaged('A page is missing');
    if (branches.has(node) || depth > MAX_DEPTH || pages.length >= MAX_PAGES)
      throw new LacreError('pdf_too_complex');

    if (!node.has('Type')) mended.push(node.set('Type', node.has('Kids') ? 'Pages' : 'Page'));
    const type = file.resolve(node.get('Type'));
    const isStray = isBelowStray || file.dictAt(node.get('Parent')) !== above;
    if (type === 'Page') {
      pages.push(ref);
      if (isStray) strays.add(ref);
      return;
    }
    if (type !== 'Pages' || !Array.isArray(file.resolve(node.get('Kids'))))
      throw damaged('The page tree holds something else');

    branches.add(node);
    const first = pages.length;
    for (const kid of file.itemsAt(node.get('Kids'))) visit(kid, depth + 1, node, isStray);
    if (file.resolve(node.get('Count')) !== pages.length - first) miscounted.add(node);
  }

  const root = rootOf(file);
  visit(root.ref, 0);
  if (pages.length === 0) throw damaged('The file has no pages');
  // Viewers go by the counts, so setting one right could bring out a page that nobody saw.
  if (miscounted.size > 0) throw ambiguous('The pages are miscounted');
  if (new Set(pages.map(page => page.number)).size < pages.length)
    throw ambiguous('A page is listed twice');
  return { root: root.node, pages, mended, strays };
}

/** The number of pages in the base. */
export function declaredPageCount({ base }: PdfUpdate): number {
  return Number(base.resolve(rootOf(base).node.get('Count')));
}

/** The pages hang from the root, so that no branch, and nothing that is inherited, changes. */
export function appendPages(pdf: PdfUpdate, pages: ReadonlyMap<Ref, Dict>): void {
  const { ref, node } = rootOf(pdf.base);
  for (const page of pages.values()) page.set('Parent', ref);
  const kids = [...pdf.base.itemsAt(node.get('Kids')), ...pages.keys()];
  pdf.put(ref, new Dict(node).set('Kids', kids).set('Count', declaredPageCount(pdf) + pages.size));
}
