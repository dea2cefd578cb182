import { LacreError, type ErrorCode } from '@core/errors';
import type { Translated } from '@core/locale';
import { COMMON_TEXTS } from '@/lang/common';

/** No answer came from the server. */
export class UnreachableError extends Error {
  readonly translated: Translated = COMMON_TEXTS.unreachable;

  constructor(cause?: unknown) {
    super(COMMON_TEXTS.unreachable.en, { cause });
    this.name = 'UnreachableError';
  }
}

/** A write got no answer however often it was sent, so it may or may not have been done. */
export class UnconfirmedError extends UnreachableError {
  override readonly translated = COMMON_TEXTS.unconfirmed;
}

export function hasCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof LacreError && error.code === code;
}
