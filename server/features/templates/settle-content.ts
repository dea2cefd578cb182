import { LacreError } from '@core/errors';
import { MAX_FIELDS, MAX_MARKS } from '@core/limits';
import { distinctMarks, markFault } from '@core/rules/marks';
import type { FieldBox, FieldSettings, TemplateField } from '@core/schemas/template-field';
import { findName } from '@core/templates/names';
import { placeholdersIn } from '@core/templates/placeholders';
import type { TemplateContent } from '@server/schema/template-rows';

/** A template's content after a change, before its fields and marks have followed it. */
export type LooseContent = Omit<TemplateContent, 'fields'> & { fields: FieldSettings[] };

const tooManyFields = (): LacreError => new LacreError('too_many_fields', { field: 'fields' });

export function isOnAPage(box: FieldBox, { documents }: Pick<LooseContent, 'documents'>): boolean {
  return documents.some(({ id, pageCount }) => id === box.documentId && box.page <= pageCount);
}

/** A field exists for as long as a PDF, a placed box, the title or the message has it. */
function fieldsOf(content: LooseContent): TemplateField[] {
  const settings = new Map(content.fields.map(field => [field.name, field]));
  const inPdfs = content.documents.flatMap(({ id, pdfFields }) =>
    pdfFields.map(field => ({ ...field, id })),
  );
  const pdfNames = inPdfs.map(({ name }) => name);
  const names = [...new Set([...settings.keys(), ...pdfNames])];
  if (new Set(pdfNames).size > MAX_FIELDS) throw tooManyFields();
  const worded = [content.title, content.message].flatMap(placeholdersIn).map(typed => {
    const known = findName(pdfNames, typed) ?? findName(names, typed);
    if (!known) names.push(typed);
    return known ?? typed;
  });

  return names.flatMap(name => {
    const { kind = 'text', required = true, boxes: placed = [] } = settings.get(name) ?? {};
    const own = inPdfs.filter(field => field.name === name);
    const boxes = placed.filter(box => isOnAPage(box, content));
    if (own.length + boxes.length === 0 && !worded.includes(name)) return [];
    const pdfBoxes = own.flatMap(({ id, boxes }) => boxes.map(box => ({ documentId: id, ...box })));
    return { name, kind, required, boxes, pdfBoxes, multiline: own.some(one => one.multiline) };
  });
}

/** Drops the marks and boxes whose person, page or document has gone, and finds the fields. */
export function settleContent(content: LooseContent): TemplateContent {
  const { title, message, ordering, deadlineDays, reminderEveryDays } = content;
  const { documents, participants } = content;
  const fields = fieldsOf(content);
  const boxes = fields.flatMap(field => field.boxes);
  if (fields.length > MAX_FIELDS || boxes.length > MAX_MARKS) {
    throw tooManyFields();
  }
  const signed = documents.filter(each => each.earlierSignatureCount).map(({ id }) => id);
  if (boxes.some(box => signed.includes(box.documentId)))
    throw new LacreError('pdf_already_signed');
  const marks = distinctMarks(content.marks).filter(mark => !markFault(mark, content));
  const parts = { documents, participants, marks, fields };
  return { title, message, ordering, deadlineDays, reminderEveryDays, ...parts };
}
