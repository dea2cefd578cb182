import { plural, type Texts } from './texts';

export const KEEPING_TEXTS = {
  kept: { en: 'On this device', es: 'En este dispositivo' },
  absent: { en: 'Not on this device', es: 'No está en este dispositivo' },
  connectToRead: { en: 'Connect to read it', es: 'Conéctate para leerlo' },
  waiting: { en: 'Waiting to download', es: 'En espera de descarga' },
  downloading: { en: 'Downloading', es: 'Descargando' },
  partOf: (part: string, whole: string) => ({
    en: `${part} of ${whole}`,
    es: `${part} de ${whole}`,
  }),
  about: (size: string) => ({ en: `about ${size}`, es: `aprox. ${size}` }),
  keep: (name: string) => ({
    en: `Keep ${name} on this device`,
    es: `Guardar ${name} en este dispositivo`,
  }),
  stop: (name: string) => ({
    en: `Stop downloading ${name}`,
    es: `Detener la descarga de ${name}`,
  }),
  remove: (name: string) => ({
    en: `Remove ${name} from this device`,
    es: `Quitar ${name} de este dispositivo`,
  }),
  removeQuestion: { en: 'Remove from this device?', es: '¿Quitar de este dispositivo?' },
  removeWarning: (name: string) => ({
    en: `${name} stays in the envelope. You will need a connection to read it again.`,
    es: `${name} sigue en el sobre. Necesitarás conexión para volver a leerlo.`,
  }),
  removedHelp: { en: 'Download it again to read it.', es: 'Descárgalo de nuevo para leerlo.' },
  download: { en: 'Download', es: 'Descargar' },
  keepAll: { en: 'Keep all on this device', es: 'Guardar todos en este dispositivo' },
  toDownload: (count: number, size: string) => ({
    en: `${plural(count, 'document', 'documents')} to download · ${size}`,
    es: `${plural(count, 'documento', 'documentos')} por descargar · ${size}`,
  }),
  stopAll: { en: 'Stop the downloads', es: 'Detener las descargas' },
  limits: (fileMegabytes: number, envelopeMegabytes: number) => ({
    en: `Documents of up to ${fileMegabytes}\u00a0MB are kept for reading offline, up to ${envelopeMegabytes}\u00a0MB an envelope. The rest download when you open or keep them.`,
    es: `Los documentos de hasta ${fileMegabytes}\u00a0MB se guardan para leerlos sin conexión, hasta ${envelopeMegabytes}\u00a0MB por sobre. Los demás se descargan al abrirlos o guardarlos.`,
  }),
  untilTabCloses: {
    en: 'They stay until you close or reload this tab.',
    es: 'Se conservan hasta que cierres o recargues esta pestaña.',
  },
  stopsOnLeaving: {
    en: 'If you leave, the download stops.',
    es: 'Si sales, la descarga se detiene.',
  },
  goOn: { en: 'Go on if I leave', es: 'Continuar aunque salga' },
  goesOn: {
    en: 'You can leave. It goes on downloading while Lacre is open.',
    es: 'Puedes salir. La descarga sigue mientras Lacre esté abierto.',
  },
  offlineHelp: {
    en: 'Connect to the internet and it will download. From then on you can read it offline.',
    es: 'Conéctate a internet y se descargará. A partir de entonces podrás leerlo sin conexión.',
  },
  notStored: {
    en: 'This device could not store the document. Free some space and try again',
    es: 'No se pudo guardar el documento en este dispositivo. Libera espacio e inténtalo de nuevo',
  },
} satisfies Texts;
