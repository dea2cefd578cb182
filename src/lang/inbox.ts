import type { Texts } from './texts';

export const INBOX_TAB_TEXTS = {
  all: { en: 'All', es: 'Todos' },
  to_act: { en: 'To act', es: 'Por atender' },
  waiting: { en: 'Waiting on others', es: 'En espera' },
  completed: { en: 'Completed', es: 'Completados' },
  drafts: { en: 'Drafts', es: 'Borradores' },
  voided: { en: 'Voided', es: 'Anulados' },
} satisfies Texts;

export const EMPTY_INBOX_TITLES = {
  all: { en: 'No envelopes yet', es: 'Aún no tienes sobres' },
  team: { en: 'No envelopes for this team yet', es: 'Aún no tienes sobres en este equipo' },
  to_act: { en: 'You are all caught up', es: 'Estás al día' },
  waiting: { en: 'You are not waiting on anyone', es: 'No esperas a nadie' },
  completed: { en: 'Nothing completed yet', es: 'Aún no hay sobres completados' },
  drafts: { en: 'No drafts', es: 'No hay borradores' },
  voided: { en: 'Nothing voided', es: 'No hay sobres anulados' },
  narrowed: { en: 'No envelope fits these filters', es: 'Ningún sobre cumple estos filtros' },
  search: { en: 'Nothing found', es: 'Sin resultados' },
  not_saved: { en: 'Nothing found on this device', es: 'Sin resultados en este dispositivo' },
} satisfies Texts;

export const EMPTY_INBOX_HELP = {
  all: {
    en: 'Add your PDFs, say who signs, and send. Envelopes that others send you arrive here too.',
    es: 'Agrega tus PDF, indica quién firma y envía. Aquí llegan también los sobres que te envíen.',
  },
  to_act: {
    en: 'Envelopes appear here when it is your turn to sign or approve.',
    es: 'Aquí aparecen los sobres cuando te toca firmar o aprobar.',
  },
  waiting: {
    en: 'Envelopes stay here while someone else has to act.',
    es: 'Aquí están los sobres mientras le toca a alguien más.',
  },
  completed: {
    en: 'Once everyone has signed, the envelope and its evidence are kept here.',
    es: 'Cuando todos firman, el sobre y su evidencia se guardan aquí.',
  },
  drafts: {
    en: 'An envelope is saved here until you send it.',
    es: 'Un sobre se guarda aquí hasta que lo envías.',
  },
  voided: {
    en: 'Envelopes that were voided or rejected are kept here.',
    es: 'Aquí se guardan los sobres anulados o rechazados.',
  },
  team: {
    en: 'What you create here goes out in the team’s name. Whatever waits for you is under To act.',
    es: 'Lo que crees aquí se envía en nombre del equipo. Lo que te toca está en Por atender.',
  },
  narrowed: {
    en: 'Tap a filter above to clear it.',
    es: 'Toca un filtro de arriba para quitarlo.',
  },
  search: {
    en: 'Try another title, file name, person or tax ID, or another filter.',
    es: 'Prueba con otro título, archivo, persona o RFC, o con otro filtro.',
  },
  not_saved: {
    en: 'Only what is saved was searched. The rest will be as soon as you are connected.',
    es: 'Solo se buscó en lo guardado. Se buscará en lo demás en cuanto tengas conexión.',
  },
} satisfies Texts;

export const INBOX_TEXTS = {
  filter: { en: 'Filter', es: 'Filtro' },
  search: { en: 'Search', es: 'Buscar' },
  closeSearch: { en: 'Stop searching', es: 'Dejar de buscar' },
  searchBy: { en: 'Title, person or tax ID', es: 'Título, persona o RFC' },
  verify: { en: 'Verify a document', es: 'Verificar un documento' },
  newEnvelope: { en: 'New envelope', es: 'Nuevo sobre' },
  createEnvelope: { en: 'Create envelope', es: 'Crear sobre' },
  options: { en: 'Inbox options', es: 'Opciones de la bandeja' },
  filterHint: { en: 'By date or sender', es: 'Por fecha o remitente' },
  select: { en: 'Select envelopes', es: 'Elegir sobres' },
  selectHint: { en: 'To remind, download or void', es: 'Para recordar, descargar o anular' },
  export: { en: 'Export', es: 'Exportar' },
  exportHint: { en: 'This list, or its signed files', es: 'Esta lista o sus archivos firmados' },
  verifyHint: { en: 'From its file or its QR code', es: 'Con su archivo o su código QR' },
  serverTooOld: {
    en: 'This app is newer than its server. Ask whoever runs the server to update Lacre.',
    es: 'Esta app es más reciente que su servidor. Pide a quien lo administra que actualice Lacre.',
  },
  deleteDraft: (title: string) => ({
    en: `Delete draft ${title}`,
    es: `Eliminar borrador ${title}`,
  }),
  deleteQuestion: { en: 'Delete this draft?', es: '¿Eliminar este borrador?' },
  deleteWarning: (title: string) => ({
    en: `“${title}” and its documents will be deleted. This cannot be undone.`,
    es: `Se eliminará “${title}” con sus documentos. No se puede deshacer.`,
  }),
} satisfies Texts;
