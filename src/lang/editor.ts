import { MAX_DOCUMENTS, MAX_PDF_BYTES } from '@core/limits';
import { plural, type Texts } from './texts';

const MEGABYTES = MAX_PDF_BYTES / 1024 / 1024;

export const EDITOR_TEXTS = {
  newEnvelope: { en: 'New envelope', es: 'Nuevo sobre' },
  editDraft: { en: 'Edit draft', es: 'Editar borrador' },
  untitled: { en: 'Untitled envelope', es: 'Sobre sin título' },
  title: { en: 'Title', es: 'Título' },
  message: { en: 'Message (optional)', es: 'Mensaje (opcional)' },
  titleExample: { en: 'Such as Office lease', es: 'Por ejemplo, Arrendamiento' },
  messageHint: { en: 'Goes out with the invitation', es: 'Acompaña a la invitación' },
  saving: { en: 'Saving…', es: 'Guardando…' },
  saved: { en: 'Draft saved', es: 'Borrador guardado' },

  addDocuments: { en: 'Add documents', es: 'Agregar documentos' },
  documentLimits: {
    en: `PDFs from this device or a cloud drive. Up to ${MAX_DOCUMENTS}, of ${MEGABYTES}\u00a0MB each.`,
    es: `PDF de este dispositivo o de tu nube. Hasta ${MAX_DOCUMENTS}, de ${MEGABYTES}\u00a0MB cada uno.`,
  },
  uploading: (percent: number) => ({ en: `Uploading · ${percent}%`, es: `Subiendo · ${percent}%` }),
  checkingFile: { en: 'Checking the file', es: 'Revisando el archivo' },
  uploadFailed: { en: 'Upload interrupted', es: 'Carga interrumpida' },
  chooseAgain: {
    en: 'Upload interrupted. Retry asks for the file again',
    es: 'Carga interrumpida. Al reintentar, elige de nuevo el archivo',
  },
  alreadySigned: (fileNames: string[]) => ({
    en: `${fileNames.join(', ')} already ${fileNames.length > 1 ? 'have' : 'has'} digital signatures. They stay intact in the original, which is attached to the signed PDF, but PDF readers will list only Lacre’s seal.`,
    es: `${fileNames.join(', ')} ya ${fileNames.length > 1 ? 'tienen' : 'tiene'} firmas digitales. Quedan intactas en el original, que va adjunto al PDF firmado, pero los lectores de PDF solo mostrarán el sello de Lacre.`,
  }),
  notAdded: (count: number) => ({
    en: `${count} files were not added`,
    es: `No se agregaron ${count} archivos`,
  }),
  seeAll: { en: 'See all', es: 'Ver todos' },
  dismiss: { en: 'Got it', es: 'Entendido' },
  removeNamed: (name: string) => ({ en: `Remove ${name}`, es: `Quitar ${name}` }),
  view: { en: 'View', es: 'Ver' },
  edit: { en: 'Edit', es: 'Editar' },
  moveUp: { en: 'Move up', es: 'Mover arriba' },
  moveDown: { en: 'Move down', es: 'Mover abajo' },

  participants: { en: 'Participants', es: 'Participantes' },
  participantsHint: {
    en: 'Those who sign, review or only follow.',
    es: 'Quienes firman, revisan o solo dan seguimiento.',
  },
  addMe: { en: 'Add me', es: 'Agregarme' },
  ordering: { en: 'Signing order', es: 'Orden de firma' },
  sequential: { en: 'In order', es: 'En orden' },
  parallel: { en: 'All at once', es: 'A la vez' },
  reviewersFirst: {
    en: 'Reviewers approve before anyone signs.',
    es: 'Los revisores aprueban antes de que alguien firme.',
  },

  send: { en: 'Send', es: 'Enviar' },
  retryToSend: {
    en: 'Retry the failed upload to send',
    es: 'Reintenta la carga fallida para enviar',
  },
  waitToSend: { en: 'Wait for the uploads to send', es: 'Espera a que terminen las cargas' },
  sendQuestion: { en: 'Send this envelope?', es: '¿Enviar este sobre?' },
  sendWarning: (documents: number, people: number) => ({
    en: `You are sending ${plural(documents, 'document', 'documents')} to ${plural(people, 'participant', 'participants')}. After that, the documents cannot be changed and the envelope cannot be deleted.`,
    es: `Vas a enviar ${plural(documents, 'documento', 'documentos')} a ${plural(people, 'participante', 'participantes')}. Después no podrás cambiar los documentos ni eliminar el sobre.`,
  }),
  changed: { en: 'This draft has changed', es: 'El borrador cambió' },
  changedHelp: {
    en: 'It is no longer the draft that you saw, so nothing was sent. Review it, and then send it.',
    es: 'Ya no es el borrador que viste, así que no se envió nada. Revísalo y luego envíalo.',
  },
  review: { en: 'Review', es: 'Revisar' },
  sendNow: { en: 'Send now', es: 'Enviar ahora' },

  deleteDraft: { en: 'Delete draft', es: 'Eliminar borrador' },
  leaveQuestion: { en: 'Leave without saving?', es: '¿Salir sin guardar?' },
  leaveWarning: {
    en: 'Your latest changes or uploads have not reached the server, and will be lost.',
    es: 'Tus últimos cambios o archivos no han llegado al servidor y se perderán.',
  },
  leave: { en: 'Leave', es: 'Salir' },
  stay: { en: 'Keep editing', es: 'Seguir editando' },
} satisfies Texts;
