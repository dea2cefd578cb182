import type { Dict, Ref, Value } from './objects';
import type { PdfFile } from './pdf-file';

/** The form's fields and the pages' annotations, with all their parents and children. */
export function fieldsOf(file: PdfFile, pages: readonly Ref[]): Dict[] {
  const annotations = pages.flatMap(page => file.itemsAt(inherited(file, page, 'Annots')));
  const listed = [...file.itemsAt(file.form.get('Fields')), ...annotations];
  const fields = new Set(listed.map(item => file.dictAt(item)));
  for (const field of fields) {
    fields.add(file.dictAt(field?.get('Parent')));
    for (const kid of file.itemsAt(field?.get('Kids'))) fields.add(file.dictAt(kid));
  }
  return [...fields].filter(field => field !== undefined);
}

/** A field or a page, and then its ancestors. Each is read only when it is asked for. */
export function* lineageOf(file: PdfFile, owner: Value): Generator<Dict> {
  const line = new Set([file.dictAt(owner)]);
  for (const node of line) {
    if (!node) return;
    yield node;
    line.add(file.dictAt(node.get('Parent')));
  }
}

/** An entry of a field or a page, or else that of its nearest ancestor. */
export function inherited(file: PdfFile, owner: Value, key: string): Value {
  for (const node of lineageOf(file, owner)) if (node.has(key)) return file.resolve(node.get(key));
  return null;
}
