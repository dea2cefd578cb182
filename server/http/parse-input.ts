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
