import type { Texts } from './texts';

export const USE_TEMPLATE_TEXTS = {
  values: { en: 'Details', es: 'Datos' },
  optional: (name: string) => ({ en: `${name} (optional)`, es: `${name} (opcional)` }),
  blank: { en: 'Blank', es: 'En blanco' },
  dateExample: { en: 'day/month/year', es: 'día/mes/año' },
  clear: { en: 'Clear the form', es: 'Vaciar el formulario' },
  clearQuestion: { en: 'Clear the form?', es: '¿Vaciar el formulario?' },
  clearWarning: {
    en: 'What you have typed here will be lost.',
    es: 'Se perderá lo que escribiste aquí.',
  },
  clearNow: { en: 'Clear', es: 'Vaciar' },
  alsoGoesTo: { en: 'Also goes to', es: 'También va para' },
  sentBefore: {
    en: 'An earlier try did go out: look for it in your Inbox. Sending now makes a second envelope',
    es: 'Un intento anterior sí se envió: búscalo en tu bandeja. Si envías ahora, habrá un segundo sobre',
  },
} satisfies Texts;
