import type { Texts } from './texts';

/** What a screen reader says for a step's mark. */
export const STEP_STATE_TEXTS = {
  done: { en: 'Finished', es: 'Terminado' },
  current: { en: 'Current step', es: 'Paso actual' },
  working: { en: 'Under way', es: 'En proceso' },
  pending: { en: 'Not started', es: 'Sin iniciar' },
  unknown: { en: 'Not confirmed', es: 'Sin confirmar' },
  failed: { en: 'Stopped', es: 'Detenido' },
} satisfies Texts;
