import type { Texts } from './texts';

export const DOCUMENT_TEXTS = {
  document: { en: 'Document', es: 'Documento' },
  signedCopy: (fileName: string) => ({ en: `Signed · ${fileName}`, es: `Firmado · ${fileName}` }),
  documentPosition: (number: number, count: number) => ({
    en: `Document ${number} of ${count}`,
    es: `Documento ${number} de ${count}`,
  }),
  nextDocument: { en: 'Next document', es: 'Siguiente documento' },
  needsConnection: { en: 'Needs a connection', es: 'Requiere conexión' },
  page: { en: 'Page', es: 'Página' },
  pagePosition: (page: number, count: number) => ({
    en: `Page ${page} / ${count}. Page tools`,
    es: `Página ${page} / ${count}. Herramientas de página`,
  }),
  previousPage: { en: 'Previous page', es: 'Página anterior' },
  nextPage: { en: 'Next page', es: 'Página siguiente' },
  zoomIn: { en: 'Zoom in', es: 'Acercar' },
  zoomOut: { en: 'Zoom out', es: 'Alejar' },
  jumpTitle: { en: 'Go to a page', es: 'Ir a una página' },
  jumpField: (count: number) => ({
    en: `Page number, 1 to ${count}`,
    es: `Número de página, de 1 a ${count}`,
  }),
  jumpError: (count: number) => ({
    en: `Enter a number from 1 to ${count}`,
    es: `Escribe un número de 1 a ${count}`,
  }),
  jump: { en: 'Go', es: 'Ir' },
  pageFailed: {
    en: 'This page could not be shown. Ask the sender for another copy before you sign.',
    es: 'No se pudo mostrar esta página. Pide otra copia al remitente antes de firmar.',
  },
  notShown: {
    en: 'The document could not be shown. If it happens again, ask the sender for another copy.',
    es: 'No se pudo mostrar el documento. Si vuelve a pasar, pide otra copia al remitente.',
  },
  preparingTitle: { en: 'Preparing the signed PDF', es: 'Preparando el PDF firmado' },
  preparingHelp: {
    en: 'It will open here as soon as it is sealed.',
    es: 'Se abrirá aquí en cuanto quede sellado.',
  },
  noSignedCopyTitle: { en: 'There is no signed PDF', es: 'No hay PDF firmado' },
  noSignedCopyHelp: {
    en: 'Only a completed envelope has one.',
    es: 'Solo los sobres completados lo tienen.',
  },
  viewOriginal: { en: 'View the original', es: 'Ver el original' },
  missingTitle: {
    en: 'This document is not in the envelope',
    es: 'Este documento no está en el sobre',
  },
  openEnvelope: { en: 'Open the envelope', es: 'Abrir el sobre' },
} satisfies Texts;
