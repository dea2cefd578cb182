import type { Texts } from './texts';

export const FORM_SHEET_TEXTS = {
  question: { en: 'Discard what you entered?', es: '¿Descartar lo que capturaste?' },
  discard: { en: 'Discard', es: 'Descartar' },
  keep: { en: 'Keep editing', es: 'Seguir editando' },
} satisfies Texts;
