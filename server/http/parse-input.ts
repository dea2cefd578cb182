import type { Call } from '@core/api/call-shape';
import { LacreError } from '@core/errors';
import type { Locale } from '@core/locale';
import { validationIn } from '@core/messages/fields';
import * as v from 'valibot';

/** Why a field was refused, in the caller's language. */
export class FieldFault extends Error {}

export function invalidField(field: string, why: string): LacreError {
  return new LacreError('invalid_request', { field, cause: new FieldFault(why) });
}

/** `within` is the path to an input that is only a part of its request, such as `people.0.`. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  locale: Locale,
  within = '',
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { ...validationIn(locale), abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw invalidField(within + (v.getDotPath(issue) ?? 'body'), issue.message);
}

/** A misspelt field would otherwise be dropped, and its sender believe that it took effect. */
export function refuseUnknownFields(input: unknown, known: readonly string[], within = ''): void {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    throw new LacreError('invalid_request', { field: 'body' });
  }
  const field = Object.keys(input).find(name => !known.includes(name));
  if (field !== undefined) throw new LacreError('unknown_field', { field: within + field });
}

/** A call's query or body. One that declares no schema takes no fields. */
export function parseFields(schema: Call['body'], input: unknown, locale: Locale): unknown {
  refuseUnknownFields(input, Object.keys(schema?.entries ?? {}));
  return schema && parseInput(schema, input, locale);
}
