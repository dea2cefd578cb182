import { formatNumber, plural, type Texts } from './texts';

export const FIND_TEXTS = {
  open: { en: 'Find in the document', es: 'Buscar en el documento' },
  close: { en: 'Close the search', es: 'Cerrar la búsqueda' },
  field: { en: 'Find', es: 'Buscar' },
  hint: { en: 'Accents and capitals do not matter', es: 'No importan acentos ni mayúsculas' },
  searching: { en: 'Searching…', es: 'Buscando…' },
  match: (current: number, total: number) => ({
    en: `Match ${formatNumber(current)} of ${formatNumber(total)}`,
    es: `Resultado ${formatNumber(current)} de ${formatNumber(total)}`,
  }),
  noMatch: { en: 'No matches', es: 'Sin resultados' },
  noText: {
    en: 'This document has no text to search. Its pages are pictures, as in a scan.',
    es: 'Este documento no tiene texto en el cual buscar. Sus páginas son imágenes, como en un escaneo.',
  },
  pagesWithoutText: (count: number) => ({
    en: `${plural(count, 'page has', 'pages have')} no text to search`,
    es: `${plural(count, 'página no tiene', 'páginas no tienen')} texto en el cual buscar`,
  }),
  previous: { en: 'Previous match', es: 'Resultado anterior' },
  next: { en: 'Next match', es: 'Resultado siguiente' },
} satisfies Texts;
