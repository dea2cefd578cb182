import { fieldsOf, inherited } from '../pdf/fields';
import { without, type Dict, type Ref, type Value } from '../pdf/objects';
import type { PdfFile } from '../pdf/pdf-file';
import { isTextField } from './text-widgets';

/** Viewers draw these with the form's fonts and settings. */
const NEED_THE_FORM = new Set<Value>(['Widget', 'FreeText']);

/** Takes every text field out of the parsed file, with its value and the form's XFA twin. */
export function removeTextFields(file: PdfFile, pages: readonly Ref[]): void {
  const fields = fieldsOf(file, pages);
  const removed = new Set<Dict | undefined>();
  const remaining = (list: Value | undefined): Value[] =>
    file.itemsAt(list).filter(item => !removed.has(file.dictAt(item)));
  const isChildless = (field: Dict): boolean => remaining(field.get('Kids')).length === 0;

  let going = fields.filter(field => isTextField(file, field) && isChildless(field));
  while (going.length > 0) {
    for (const field of going) removed.add(field);
    going = fields.filter(field => !removed.has(field) && field.has('Kids') && isChildless(field));
  }

  function prune(owner: Dict | undefined, key: string, list = owner?.get(key)): void {
    const kept = remaining(list);
    if (kept.length < file.itemsAt(list).length) owner?.set(key, kept);
  }
  for (const page of pages) prune(file.dictAt(page), 'Annots', inherited(file, page, 'Annots'));
  for (const field of fields) prune(field, 'Kids');
  const form = without(file.form, 'XFA');
  for (const key of ['Fields', 'CO']) prune(form, key);
  // Tags and buttons may still point at a field, and must not keep its value in the file.
  for (const field of removed) field?.clear();

  if (fields.some(field => NEED_THE_FORM.has(file.resolve(field.get('Subtype')))))
    file.catalog.set('AcroForm', form);
  else file.catalog.delete('AcroForm');
}
