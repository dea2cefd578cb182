import type { Translated } from '@core/locale';

/** A failure on the device that brings its own words for the person. */
export class ExplainedError extends Error {
  readonly translated: Translated;

  constructor(translated: Translated) {
    super(translated.en);
    this.translated = translated;
  }
}
