import type { Texts } from './texts';

export const COMMON_TEXTS = {
  add: { en: 'Add', es: 'Agregar' },
  back: { en: 'Back', es: 'Atrás' },
  cancel: { en: 'Cancel', es: 'Cancelar' },
  close: { en: 'Close', es: 'Cerrar' },
  delete: { en: 'Delete', es: 'Eliminar' },
  dismiss: { en: 'Dismiss', es: 'Ocultar' },
  done: { en: 'Done', es: 'Listo' },
  remove: { en: 'Remove', es: 'Quitar' },
  retry: { en: 'Retry', es: 'Reintentar' },
  save: { en: 'Save', es: 'Guardar' },
  loading: { en: 'Loading', es: 'Cargando' },
  sending: { en: 'Sending…', es: 'Enviando…' },
  orDrop: { en: 'Or drag and drop here', es: 'O arrastra y suelta aquí' },
  reveal: { en: 'Show what I type', es: 'Mostrar lo que escribo' },
  conceal: { en: 'Hide what I type', es: 'Ocultar lo que escribo' },
  couldNotLoad: { en: 'This could not be loaded', es: 'No se pudo cargar' },
  notAvailable: { en: 'Not available', es: 'No disponible' },
  unexpected: { en: 'Something went wrong, try again', es: 'Algo salió mal, inténtalo de nuevo' },
  unreachable: {
    en: 'Could not reach the server. Check your connection and try again',
    es: 'No se pudo conectar con el servidor. Revisa tu conexión e inténtalo de nuevo',
  },
  unconfirmed: {
    en: 'Could not reach the server to confirm this. It is safe to try again',
    es: 'No se pudo conectar con el servidor para confirmarlo. Puedes reintentar sin que se duplique',
  },
  insecureServer: {
    en: 'This app has no secure (https) server address. Ask whoever runs Lacre for you',
    es: 'Esta app no tiene una dirección de servidor segura (https). Consulta a quien administra Lacre',
  },
  offlineBanner: {
    en: 'You are offline. Showing what is saved',
    es: 'Sin conexión. Se muestra lo guardado',
  },
  noServerBanner: {
    en: 'The server is not answering. Showing what is saved',
    es: 'El servidor no responde. Se muestra lo guardado',
  },
  needsConnection: {
    en: 'Connect to the internet to do this',
    es: 'Conéctate a internet para hacer esto',
  },
  notSaved: { en: 'Not saved on this device', es: 'No está guardado en este dispositivo' },
  loadsWhenConnected: {
    en: 'It will load as soon as you are connected.',
    es: 'Se cargará en cuanto tengas conexión.',
  },
} satisfies Texts;
