import type { Translated } from '../locale';

/** A value as documents show it, or why there is none. */
export type Reading = { text: string; fault?: never } | { text?: never; fault: Translated };
