import type { Texts } from './texts';

export const COMMENT_TEXTS = {
  comments: (count: number) => ({ en: `Comments: ${count}`, es: `Comentarios: ${count}` }),
  hide: { en: 'Hide comments', es: 'Ocultar comentarios' },
  expand: { en: 'Enlarge comments', es: 'Ampliar comentarios' },
  shrink: { en: 'Shrink comments', es: 'Reducir comentarios' },
  onPage: (page: number) => ({
    en: `Comments on page ${page}`,
    es: `Comentarios, página ${page}`,
  }),
  allTitle: { en: 'All comments', es: 'Todo el documento' },
  all: (count: number) => ({ en: `All ${count}`, es: `Todos ${count}` }),
  thisPage: { en: 'This page', es: 'Esta página' },
  noneOnPage: { en: 'No comments on this page.', es: 'No hay comentarios en esta página.' },
  none: { en: 'No comments on this document.', es: 'No hay comentarios en este documento.' },
  notKept: {
    en: 'Connect to read the comments.',
    es: 'Conéctate para leer los comentarios.',
  },
  you: { en: 'You', es: 'Tú' },
  pageNumber: (page: number) => ({ en: `Page ${page}`, es: `Página ${page}` }),
  add: { en: 'Add a comment', es: 'Agrega un comentario' },
  post: { en: 'Post comment', es: 'Publicar comentario' },
  draftPage: (page: number) => ({
    en: `Draft for page ${page}`,
    es: `Borrador para la página ${page}`,
  }),
  moveDraft: (page: number) => ({ en: `Move to page ${page}`, es: `Pasar a la ${page}` }),
  keptAsDraft: {
    en: 'Offline, what you type is kept as a draft.',
    es: 'Sin conexión, lo que escribas queda como borrador.',
  },
  observerReadsOnly: {
    en: 'As an observer you can read comments, but not add them.',
    es: 'Como observador puedes leer los comentarios, pero no agregarlos.',
  },
  completed: {
    en: 'Comments are closed: the envelope is completed.',
    es: 'Los comentarios están cerrados: el sobre ya se completó.',
  },
  voided: {
    en: 'Comments are closed: the envelope was voided.',
    es: 'Los comentarios están cerrados: el sobre se anuló.',
  },
  unposted: { en: 'Your draft, never posted', es: 'Tu borrador, sin publicar' },
  discard: { en: 'Discard', es: 'Descartar' },
  delete: { en: 'Delete comment', es: 'Eliminar comentario' },
  deleteTitle: { en: 'Delete this comment?', es: '¿Eliminar este comentario?' },
  deleteHelp: {
    en: 'It will disappear for everyone in the envelope.',
    es: 'Desaparecerá para todos los participantes del sobre.',
  },
} satisfies Texts;
