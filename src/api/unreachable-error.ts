import { COMMON_TEXTS } from '@/lang/common';

/** No answer came, so the server may or may not have done what was asked. */
export class UnreachableError extends Error {
  readonly translated = COMMON_TEXTS.unreachable;

  constructor(cause?: unknown) {
    super(COMMON_TEXTS.unreachable.en, { cause });
    this.name = 'UnreachableError';
  }
}
