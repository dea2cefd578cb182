import type { Texts } from './texts';

export const APP_UPDATE_TEXTS = {
  title: { en: 'Lacre has been updated', es: 'Lacre se actualizó' },
  help: {
    en: 'Reload the page to open this screen. Your drafts are kept.',
    es: 'Vuelve a cargar la página para abrir esta pantalla. Tus borradores se conservan.',
  },
  reload: { en: 'Reload', es: 'Volver a cargar' },
  outdated: {
    en: 'Lacre has been updated. Reload the page to go on',
    es: 'Lacre se actualizó. Vuelve a cargar la página para continuar',
  },
} satisfies Texts;
