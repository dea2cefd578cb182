import * as v from 'valibot';
import { LacreError } from '@core/errors';
import type { Translated } from '@core/locale';
import { ERROR_MESSAGES } from '@core/messages/errors';
import { COMMON_TEXTS } from './common';

const HasTranslation = v.object({ translated: v.object({ es: v.string(), en: v.string() }) });

/** What to tell a person about anything that was thrown. An error's own message is never shown. */
export function errorText(error: unknown): Translated {
  if (v.is(HasTranslation, error)) return error.translated;
  return error instanceof LacreError ? ERROR_MESSAGES[error.problem] : COMMON_TEXTS.unexpected;
}
