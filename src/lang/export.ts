import { formatNumber, plural, type Texts } from './texts';

export const EXPORT_TEXTS = {
  exportList: { en: 'Export this list', es: 'Exportar esta lista' },
  exportChosen: (count: number) => ({
    en: `Export ${plural(count, 'envelope', 'envelopes')}`,
    es: `Exportar ${plural(count, 'sobre', 'sobres')}`,
  }),
  csv: { en: 'List for Excel (CSV)', es: 'Lista para Excel (CSV)' },
  csvHint: {
    en: 'A row for each document, with its status, signatories and dates',
    es: 'Una fila por documento, con su estado, firmantes y fechas',
  },
  zip: { en: 'Signed documents (ZIP)', es: 'Documentos firmados (ZIP)' },
  zipHint: {
    en: 'That list, with every signed PDF and evidence file',
    es: 'Esa lista, con cada PDF firmado y su archivo de evidencia',
  },
  fileStem: (day: string) => ({ en: `Envelopes ${day}`, es: `Sobres ${day}` }),
  downloadAll: { en: 'Download all', es: 'Descargar todo' },
  downloadAllHint: {
    en: 'One ZIP with every signed PDF and evidence file',
    es: 'Un solo ZIP con cada PDF firmado y su archivo de evidencia',
  },

  preparing: { en: 'Preparing…', es: 'Preparando…' },
  downloading: { en: 'Downloading', es: 'Descargando' },
  filesOf: (done: number, total: number) => ({
    en: `${formatNumber(done)} of ${plural(total, 'file', 'files')}`,
    es: `${formatNumber(done)} de ${plural(total, 'archivo', 'archivos')}`,
  }),
  keepOpen: {
    en: 'Keep Lacre open until it finishes.',
    es: 'Mantén Lacre abierto hasta que termine.',
  },
  ready: { en: 'Your file is ready', es: 'Tu archivo está listo' },
  onlyIndex: {
    en: 'There are no signed PDFs here yet, so the ZIP holds only the list.',
    es: 'Aquí aún no hay PDF firmados, así que el ZIP solo contiene la lista.',
  },
  save: { en: 'Share or save', es: 'Compartir o guardar' },
  interrupted: {
    en: 'The download stopped before its end, so nothing was saved. Try again',
    es: 'La descarga se interrumpió y no se guardó nada. Inténtalo de nuevo',
  },
  notStored: {
    en: 'This device could not store the file. Free some space, or export fewer envelopes',
    es: 'No se pudo guardar el archivo en este dispositivo. Libera espacio o exporta menos sobres',
  },
} satisfies Texts;
