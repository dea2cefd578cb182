import type { Texts } from './texts';

export const DOCUMENT_TEXTS = {
  document: { en: 'Document', es: 'Documento' },
  signedCopy: (fileName: string) => ({ en: `Signed · ${fileName}`, es: `Firmado · ${fileName}` }),
  documentPosition: (number: number, count: number) => ({
    en: `Document ${number} of ${count}`,
    es: `Documento ${number} de ${count}`,
  }),
  previousDocument: { en: 'Previous document', es: 'Documento anterior' },
  openViewer: { en: 'Open in the viewer', es: 'Abrir en el visor' },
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
  moveLeft: { en: 'Move left', es: 'Mover a la izquierda' },
  moveUp: { en: 'Move up', es: 'Mover hacia arriba' },
  moveDown: { en: 'Move down', es: 'Mover hacia abajo' },
  moveRight: { en: 'Move right', es: 'Mover a la derecha' },
  makeSmaller: { en: 'Make smaller', es: 'Reducir' },
  makeLarger: { en: 'Make larger', es: 'Agrandar' },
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
  options: { en: 'Document options', es: 'Opciones del documento' },
  turn: { en: 'Turn this page', es: 'Girar esta página' },
  turnHint: { en: 'The file does not change', es: 'El archivo no cambia' },
  shareOriginal: { en: 'Share or save the original', es: 'Compartir o guardar el original' },
  shareSigned: { en: 'Share or save the signed PDF', es: 'Compartir o guardar el PDF firmado' },
  shareFile: { en: 'Share or save', es: 'Compartir o guardar' },
  link: { en: 'Link', es: 'Enlace' },
  linkTitle: { en: 'Open this link?', es: '¿Abrir este enlace?' },
  linkHelp: {
    en: 'It leads out of the document. What is there can change, and Lacre keeps no copy of it.',
    es: 'Lleva fuera del documento. Lo que hay ahí puede cambiar y Lacre no guarda copia.',
  },
  openLink: { en: 'Open link', es: 'Abrir enlace' },
  linkFailed: {
    en: 'No app on this device could open the link.',
    es: 'Ninguna app de este dispositivo pudo abrir el enlace.',
  },
  refusedLinkTitle: { en: 'This link cannot be opened', es: 'Este enlace no se puede abrir' },
  unsafeLink: {
    en: 'For your safety, Lacre opens only ordinary web addresses, e-mails and phone numbers.',
    es: 'Por tu seguridad, Lacre solo abre direcciones web, correos y teléfonos comunes.',
  },
  brokenLink: {
    en: 'It leads to a place that is not in this document.',
    es: 'Lleva a un lugar que no está en este documento.',
  },
  pageFailed: { en: 'This page could not be shown.', es: 'No se pudo mostrar esta página.' },
  incomplete: {
    en: 'Part of this document could not be shown. Read it in another app, or ask for another copy.',
    es: 'Parte de este documento no se pudo mostrar. Léelo en otra app o pide otra copia.',
  },
  incompleteForNow: {
    en: 'Part of this document needs a download to show correctly. Check your connection, or read it in another app.',
    es: 'Parte de este documento necesita una descarga para verse bien. Revisa tu conexión o léelo en otra app.',
  },
  incompleteOutdated: {
    en: 'Part of this document is not shown correctly, because Lacre has been updated. Reload the page.',
    es: 'Parte de este documento no se ve bien porque Lacre se actualizó. Vuelve a cargar la página.',
  },
  notShown: { en: 'The document could not be shown', es: 'No se pudo mostrar el documento' },
  notShownOffline: {
    en: 'Try again when you are connected, or read it in another app.',
    es: 'Vuelve a intentarlo cuando tengas conexión o léelo en otra app.',
  },
  notShownHelp: {
    en: 'Read it in another app, or ask for another copy.',
    es: 'Léelo en otra app o pide otra copia.',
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
