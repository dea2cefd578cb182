import type { Texts } from './texts';

export const ENVELOPE_STATUS_TEXTS = {
  draft: { en: 'Draft', es: 'Borrador' },
  your_turn: { en: 'Your turn', es: 'Tu turno' },
  in_progress: { en: 'In progress', es: 'En curso' },
  completed: { en: 'Completed', es: 'Completado' },
  voided: { en: 'Voided', es: 'Anulado' },
} satisfies Texts;
