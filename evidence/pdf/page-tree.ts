import { LacreError } from '@core/errors';
import { PdfArray, PdfName, PdfNumber, type PDF, type PdfDict, type PdfRef } from '@libpdf/core';
import { keepExact } from './exact-values';
import { dictAt, itemsOf, resolverOf } from './objects';

const MAX_PAGES = 50_000;
const MAX_DEPTH = 256;

function rootOf(pdf: PDF): { ref: PdfRef; node: PdfDict } {
  const ref = pdf.getCatalog().getRef('Pages');
  const node = dictAt(ref, resolverOf(pdf));
  if (!ref || !node?.has('Kids')) throw new Error('The file has no page tree');
  return { ref, node };
}

/**
 * Every page in order. Counts and types that viewers would disagree on are set right on the way,
 * which `pdf.hasChanges()` then tells.
 */
export function mendPageTree(pdf: PDF): PdfDict[] {
  const resolve = resolverOf(pdf);
  const pages: PdfDict[] = [];
  const branches = new Set<PdfDict>();

  function visit(node: PdfDict | undefined, depth: number): void {
    if (!node) throw new Error('A page is missing');
    if (branches.has(node) || depth > MAX_DEPTH || pages.length >= MAX_PAGES)
      throw new LacreError('pdf_too_complex');

    const declared = node.getName('Type', resolve)?.value;
    const type = declared ?? (node.has('Kids') ? 'Pages' : 'Page');
    if (!declared) node.set('Type', PdfName.of(type));
    if (type === 'Page') {
      pages.push(node);
      return;
    }
    if (type !== 'Pages') throw new Error(`A page is a ${type}`);

    branches.add(node);
    const first = pages.length;
    for (const kid of itemsOf(node, 'Kids', resolve)) visit(dictAt(kid, resolve), depth + 1);
    const count = pages.length - first;
    if (node.getNumber('Count', resolve)?.value !== count) node.set('Count', PdfNumber.of(count));
  }

  visit(rootOf(pdf).node, 0);
  if (pages.length === 0) throw new Error('The file has no pages');
  return pages;
}

export function declaredPageCount(pdf: PDF): number {
  return rootOf(pdf).node.getNumber('Count', resolverOf(pdf))?.value ?? 0;
}

/** The library's own addPage flattens the tree, which changes pages that inherit from a branch. */
export function appendPages(pdf: PDF, pages: readonly PdfDict[]): void {
  const { ref, node } = rootOf(pdf);
  for (const page of pages) page.set('Parent', ref);
  const added = pages.map(page => pdf.register(page));
  node.set('Kids', new PdfArray([...itemsOf(node, 'Kids', resolverOf(pdf)), ...added]));
  node.set('Count', PdfNumber.of(declaredPageCount(pdf) + pages.length));
  keepExact(node);
}
