import { valueOf } from '@core/fields/value';
import type { Template, TemplateEntry } from '@core/schemas/template';

/** Without what was typed for a slot or a field that the template no longer has. */
export function entryFor({ slots, fields }: Template, typed: TemplateEntry): TemplateEntry {
  return {
    people: Object.fromEntries(slots.map(({ name }) => [name, typed.people[name] ?? {}])),
    values: Object.fromEntries(fields.map(({ name }) => [name, valueOf(typed.values, name)])),
  };
}

export function isBlank({ people, values }: TemplateEntry): boolean {
  return [values, ...Object.values(people)].every(typed => !Object.values(typed).some(Boolean));
}
