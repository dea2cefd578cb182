import type { Call } from '@core/api/call-shape';
import { LacreError } from '@core/errors';
import type { Locale } from '@core/locale';
import { validationIn } from '@core/messages/fields';
import * as v from 'valibot';

export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  locale: Locale,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { ...validationIn(locale), abortEarly: true });
  if (result.success) return result.output;
  throw new LacreError('invalid_request', {
    field: v.getDotPath(result.issues[0]) ?? 'body',
    cause: new v.ValiError(result.issues),
  });
}

/** A misspelt field would otherwise be dropped, and its sender believe that it took effect. */
export function refuseUnknownFields(input: unknown, known: readonly string[]): void {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    throw new LacreError('invalid_request', { field: 'body' });
  }
  const field = Object.keys(input).find(name => !known.includes(name));
  if (field !== undefined) throw new LacreError('unknown_field', { field });
}

/** A call's query or body. One that declares no schema takes no fields. */
export function parseFields(schema: Call['body'], input: unknown, locale: Locale): unknown {
  refuseUnknownFields(input, Object.keys(schema?.entries ?? {}));
  return schema && parseInput(schema, input, locale);
}
