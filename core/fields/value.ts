import * as v from 'valibot';
import { FIELD_MESSAGES } from '../messages/fields';
import { MAX_VALUE_LENGTH, type FieldValues, type TemplateField } from '../schemas/template-field';
import { toLine, toParagraphs } from '../text';
import { readAmount } from './amount';
import { readDate } from './date';
import { VALUE_FAULTS } from './faults';
import type { Reading } from './reading';

export type FieldRules = Pick<TemplateField, 'kind' | 'required'>;

/** Word processors leave these unseen in copied text, to say where a line may break. */
const BREAK_HINTS = /[\u00AD\u2060]/g;

/** What someone typed, as documents will show it. Reading the result again changes nothing. */
export function readValue({ kind, required }: FieldRules, typed: string): Reading {
  const visible = typed.replace(BREAK_HINTS, '');
  const text = kind === 'text' ? toParagraphs(visible) : toLine(visible);
  if (!text) return required ? { fault: FIELD_MESSAGES.required } : { text };
  if (text.length > MAX_VALUE_LENGTH)
    return { fault: VALUE_FAULTS.tooManyCharacters(MAX_VALUE_LENGTH) };
  if (kind === 'text') return { text };
  return kind === 'date' ? readDate(text) : readAmount(text);
}

/** The same rules for a form or a request. */
export function valueSchema(field: FieldRules): v.GenericSchema<string, string> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, config, addIssue, NEVER }) => {
      const { text, fault } = readValue(field, dataset.value);
      if (!fault) return text;
      addIssue({ message: fault[config.lang === 'es' ? 'es' : 'en'] });
      return NEVER;
    }),
  );
}

/** Blank where none is given, also for a field named "toString". */
export function valueOf(values: FieldValues, name: string): string {
  return Object.hasOwn(values, name) ? (values[name] ?? '') : '';
}
