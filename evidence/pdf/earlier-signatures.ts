import { PdfArray, PdfName, PdfNumber, type PDF, type PdfDict } from '@libpdf/core';
import { dictAt, itemsOf, resolverOf, type Resolve } from './objects';

const FIELD_KEYS = ['FT', 'T', 'TU', 'V', 'Ff', 'Lock', 'SV', 'Parent', 'MK', 'DA', 'DR'];
const READ_ONLY_AND_LOCKED = 64 | 128;

/** Saving afresh breaks signatures, so each keeps only its picture, as a stamp on its page. */
export function reduceSignaturesToAppearance(pdf: PDF, pages: readonly PdfDict[]): void {
  const resolve = resolverOf(pdf);
  const catalog = pdf.getCatalog();
  catalog.delete('Perms');
  catalog.delete('DSS');

  const form = catalog.getDict('AcroForm', resolve);
  if (form) dropSignedFields(form, 'Fields', resolve, new Set());

  for (const page of pages.filter(candidate => candidate.has('Annots'))) {
    const shown = itemsOf(page, 'Annots', resolve).filter(item => {
      const annotation = dictAt(item, resolve);
      if (!annotation || !isSignedWidget(annotation, resolve)) return true;
      turnIntoStamp(annotation, resolve);
      return annotation.has('AP');
    });
    page.set('Annots', new PdfArray(shown));
  }
}

function isSigned(field: PdfDict | undefined, resolve: Resolve): boolean {
  return field?.getDict('V', resolve)?.has('ByteRange') ?? false;
}

function isSignedWidget(widget: PdfDict, resolve: Resolve): boolean {
  return isSigned(widget, resolve) || isSigned(widget.getDict('Parent', resolve), resolve);
}

function dropSignedFields(owner: PdfDict, key: string, resolve: Resolve, seen: Set<PdfDict>): void {
  if (seen.has(owner) || !owner.has(key)) return;
  seen.add(owner);
  const kept = itemsOf(owner, key, resolve).filter(
    item => !isSigned(dictAt(item, resolve), resolve),
  );
  owner.set(key, new PdfArray(kept));
  for (const item of kept) {
    const field = dictAt(item, resolve);
    if (field) dropSignedFields(field, 'Kids', resolve, seen);
  }
}

function turnIntoStamp(widget: PdfDict, resolve: Resolve): void {
  for (const key of FIELD_KEYS) widget.delete(key);
  widget.set('Subtype', PdfName.of('Stamp'));
  const flags = widget.getNumber('F', resolve)?.value ?? 0;
  widget.set('F', PdfNumber.of(flags | READ_ONLY_AND_LOCKED));
}
