import type { Locale } from '@core/locale';
import type { Template } from '@core/schemas/template';
import type { FieldBox, TemplateField } from '@core/schemas/template-field';
import { TEMPLATE_TEXTS } from '@/lang/templates';

type Documents = Pick<Template, 'documents'>;

/** The PDFs' own and those that were placed, in reading order. */
export function boxesOf({ boxes, pdfBoxes }: TemplateField, { documents }: Documents): FieldBox[] {
  const all = [...pdfBoxes, ...boxes].sort((a, b) => a.page - b.page);
  return documents.flatMap(({ id }) => all.filter(box => box.documentId === id));
}

/** Where a field first shows, since a PDF's name for it, such as Text1, may say nothing. */
export function placeText(field: TemplateField, { documents }: Documents, locale: Locale): string {
  const [first, ...others] = boxesOf(field, { documents });
  if (!first) return TEMPLATE_TEXTS.inWording[locale];
  const named = documents.find(({ id }) => documents.length > 1 && id === first.documentId);
  return TEMPLATE_TEXTS.onPage(first.page, named?.fileName, others.length)[locale];
}
