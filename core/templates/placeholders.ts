import { valueOf } from '../fields/value';
import type { FieldValues } from '../schemas/template-field';
import { toLine } from '../text';
import { findName, usableName } from './names';

const PLACEHOLDER = /\{\{ *([^{}\s][^{}\n]{0,249})\}\}/g;

/** The names between double braces, as they were typed. */
export function placeholdersIn(text: string | null): string[] {
  return Array.from(text?.matchAll(PLACEHOLDER) ?? [], ([, name = '']) => usableName(toLine(name)));
}

/** In one pass, so that braces inside a value stay text. */
export function fillPlaceholders(text: string, values: FieldValues): string {
  return text.replace(PLACEHOLDER, (_, typed: string) =>
    valueOf(values, findName(Object.keys(values), toLine(typed)) ?? typed),
  );
}
