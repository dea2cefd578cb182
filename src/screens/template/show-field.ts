import { router } from 'expo-router';
import type { Template } from '@core/schemas/template';
import type { TemplateField } from '@core/schemas/template-field';
import { boxesOf } from '@/features/templates/field-places';
import { routes } from '@/routes';

/** Opens the page of a field's first box. Missing for a field with no box. */
export function wayToField(field: TemplateField, template: Template): (() => void) | undefined {
  const [box] = boxesOf(field, template);
  return box && (() => router.push(routes.templateDocument(template.id, box.documentId, box.page)));
}
