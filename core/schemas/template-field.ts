import * as v from 'valibot';
import { PAGE_PARTS } from '../format-2/mark';
import { usableName } from '../templates/names';
import { line } from './fields';
import { Mark } from './mark';

export const MAX_FIELD_NAME_LENGTH = 250;
export const MAX_VALUE_LENGTH = 4000;
/** In ten-thousandths of the page. A line of small print is lower than a mark may be. */
export const MIN_FIELD_SIDE = 100;

export const FIELD_KINDS = ['text', 'date', 'amount'] as const;
export const FieldKind = v.picklist(FIELD_KINDS);
export type FieldKind = v.InferOutput<typeof FieldKind>;

export const FieldName = v.pipe(line(MAX_FIELD_NAME_LENGTH), v.transform(usableName));

const Side = v.pipe(
  Mark.entries.width,
  v.description(`Ten-thousandths of the page as displayed: at least ${MIN_FIELD_SIDE} if placed.`),
);

/** Where a value is drawn, in a mark's coordinates. */
export const FieldBox = v.strictObject({
  ...v.omit(Mark, ['participantId']).entries,
  width: Side,
  height: Side,
});
export type FieldBox = v.InferOutput<typeof FieldBox>;

const PlacedBox = v.pipe(
  FieldBox,
  v.check(({ width, height }) => Math.min(width, height) >= MIN_FIELD_SIDE),
  v.check(({ x, y, width, height }) => Math.max(x + width, y + height) <= PAGE_PARTS),
);

/** What a template's author chooses about a field. */
export const FieldSettings = v.strictObject({
  name: FieldName,
  kind: v.optional(FieldKind, 'text'),
  required: v.optional(v.boolean(), true),
  boxes: v.optional(v.array(PlacedBox), []),
});
export type FieldSettings = v.InferOutput<typeof FieldSettings>;

export const TemplateField = v.object({
  name: v.string(),
  kind: FieldKind,
  required: v.pipe(v.boolean(), v.description('Any other field is left blank if given no value.')),
  boxes: v.pipe(v.array(FieldBox), v.description('The boxes placed on the page.')),
  pdfBoxes: v.pipe(v.array(FieldBox), v.description('The PDFs’ own text fields of this name.')),
  multiline: v.pipe(v.boolean(), v.description('Whether one of the PDFs’ own takes paragraphs.')),
});
export type TemplateField = v.InferOutput<typeof TemplateField>;

/** By field name, as they are drawn. */
export type FieldValues = Record<string, string>;
