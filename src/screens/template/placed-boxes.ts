import { nameKey } from '@core/templates/names';
import { placeholdersIn } from '@core/templates/placeholders';
import { markFault } from '@core/rules/marks';
import type { Mark } from '@core/schemas/mark';
import type { Template } from '@core/schemas/template';
import type { FieldBox, FieldSettings, TemplateField } from '@core/schemas/template-field';

export type NamedField = Omit<FieldSettings, 'boxes'>;

/** A box carries its field's rules, since the first box is what makes a field. */
export type BoxContent = Pick<Mark, 'participantId'> | NamedField;
export type PlacedBox = BoxContent & FieldBox;

type Layout = Pick<Template, 'title' | 'message' | 'fields' | 'marks'>;

export function placedBoxesOf({ marks, fields }: Layout): PlacedBox[] {
  const ofFields = fields.flatMap(({ name, kind, required, boxes }) =>
    boxes.map(box => ({ name, kind, required, ...box })),
  );
  return [...marks, ...ofFields];
}

export function boxKey(box: PlacedBox): string {
  const owner = 'name' in box ? `field ${box.name}` : `mark ${box.participantId}`;
  return [owner, box.documentId, box.page, box.x, box.y, box.width, box.height].join(' ');
}

export function fitsIn(template: Template, box: PlacedBox): boolean {
  if ('participantId' in box) return !markFault(box, template);
  return template.documents.some(one => one.id === box.documentId && one.pageCount >= box.page);
}

/** Nothing but placed boxes makes it a field: no PDF has it, nor the title or the message. */
export function isOnlyPlaced(
  { name, pdfBoxes }: TemplateField,
  { title, message }: Layout,
): boolean {
  const inWording = [title, message].flatMap(placeholdersIn).map(nameKey);
  return pdfBoxes.length === 0 && !inWording.includes(nameKey(name));
}

/** The reverse of `placedBoxesOf`. A field goes with its last box, unless something else has it. */
export function withBoxes(
  layout: Layout,
  placed: PlacedBox[],
): { marks: Mark[]; fields: FieldSettings[] } {
  const marks: Mark[] = [];
  const fields = new Map<string, FieldSettings>();
  for (const { name, kind, required } of layout.fields) {
    fields.set(name, { name, kind, required, boxes: [] });
  }
  for (const item of placed) {
    if ('participantId' in item) marks.push(item);
    else {
      const { name, kind, required, ...box } = item;
      const field = fields.get(name) ?? { name, kind, required, boxes: [] };
      fields.set(name, { ...field, boxes: [...field.boxes, box] });
    }
  }
  for (const field of layout.fields) {
    const isEmpty = fields.get(field.name)?.boxes.length === 0;
    if (isEmpty && isOnlyPlaced(field, layout)) fields.delete(field.name);
  }
  return { marks, fields: [...fields.values()] };
}

/** Every field's settings, with one changed or, given null, left out. */
export function withField(
  { fields }: Layout,
  changedName: string,
  changed: NamedField | null,
): FieldSettings[] {
  return fields.flatMap(({ name, kind, required, boxes }) => {
    if (name !== changedName) return { name, kind, required, boxes };
    return changed ? { ...changed, boxes } : [];
  });
}
