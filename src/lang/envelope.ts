import { plural, type Texts } from './texts';

export const ENVELOPE_TEXTS = {
  sentBy: (name: string, date: string) => ({
    en: `Sent by ${name} · ${date}`,
    es: `Enviado por ${name} · ${date}`,
  }),
  signedCount: (done: number, required: number) => ({
    en: `${done} of ${required} signed`,
    es: `${done} de ${plural(required, 'firma', 'firmas')}`,
  }),
  onlyListed: {
    en: 'Its documents and participants are not saved on this device. They will load as soon as you are connected.',
    es: 'Sus documentos y participantes no están guardados en este dispositivo. Se cargarán en cuanto tengas conexión.',
  },
  message: { en: 'Message', es: 'Mensaje' },
  documents: { en: 'Documents', es: 'Documentos' },
  pages: (count: number) => ({
    en: plural(count, 'page', 'pages'),
    es: plural(count, 'página', 'páginas'),
  }),
  comments: (count: number) =>
    count === 0
      ? { en: 'No comments', es: 'Sin comentarios' }
      : {
          en: plural(count, 'comment', 'comments'),
          es: plural(count, 'comentario', 'comentarios'),
        },

  progress: { en: 'Progress', es: 'Avance' },
  observers: { en: 'Observers', es: 'Observadores' },
  you: (name: string) => ({ en: `${name} (you)`, es: `${name} (tú)` }),
  pending: { en: 'Pending', es: 'Pendiente' },
  notified: { en: 'Notified', es: 'Aviso enviado' },
  notOpened: { en: 'Not opened yet', es: 'Aún no lo abre' },
  reminded: { en: 'Reminded', es: 'Con recordatorio' },
  mailWaiting: { en: 'Mail waiting to go out', es: 'Correo en espera de envío' },
  viewed: (time: string) => ({ en: `Viewed ${time}`, es: `Lo vio el ${time}` }),
  signed: (time: string) => ({ en: `Signed ${time}`, es: `Firmó el ${time}` }),
  approved: (time: string) => ({ en: `Approved ${time}`, es: `Aprobó el ${time}` }),
  rejected: (time: string) => ({ en: `Rejected ${time}`, es: `Rechazó el ${time}` }),
  representedBy: (company: string, taxId: string) => ({
    en: `${company}, represented by ${taxId}`,
    es: `${company}, representada por ${taxId}`,
  }),
  undelivered: (email: string) => ({
    en: `Mail to ${email} could not be delivered`,
    es: `No se pudo entregar el correo a ${email}`,
  }),

  sentWithoutMail: { en: 'Sent without mail', es: 'Enviado sin correos' },
  waitingForOthers: {
    en: 'You can read the documents now. We will tell you when it is your turn.',
    es: 'Ya puedes leer los documentos. Te avisaremos cuando sea tu turno.',
  },
  preparing: { en: 'Preparing', es: 'Preparando' },
  preparingFiles: {
    en: 'Preparing the signed PDFs. They will appear here by themselves.',
    es: 'Preparando los PDF firmados. Aparecerán aquí en cuanto estén listos.',
  },
  sealingHeldUp: {
    en: 'The signed PDFs are held up by a problem on the server, which keeps trying. Every signature is safe.',
    es: 'Un problema en el servidor retrasa los PDF firmados, y se sigue intentando. Todas las firmas están a salvo.',
  },
  voidedBy: (name: string, reason: string) => ({
    en: `${name} voided this envelope: ${reason}`,
    es: `${name} anuló este sobre: ${reason}`,
  }),
  rejectedBy: (name: string, reason: string) => ({
    en: `${name} rejected this envelope: ${reason}`,
    es: `${name} rechazó este sobre: ${reason}`,
  }),
  expired: {
    en: 'The deadline passed before everyone had signed.',
    es: 'La fecha límite pasó antes de que todos firmaran.',
  },

  sign: { en: 'Sign', es: 'Firmar' },
  approve: { en: 'Approve', es: 'Aprobar' },
  reject: { en: 'Reject', es: 'Rechazar' },
  openPackage: { en: 'Signed documents', es: 'Documentos firmados' },
} satisfies Texts;

export const REMINDER_TEXTS = {
  waiting: { en: 'Reminder waiting to go out', es: 'Recordatorio en espera de envío' },
  sent: { en: 'Reminder sent', es: 'Recordatorio enviado' },
  failed: { en: 'A reminder could not be delivered', es: 'No se pudo entregar un recordatorio' },
  lastAsked: (time: string) => ({
    en: `You last asked on ${time}`,
    es: `Pediste el último el ${time}`,
  }),
} satisfies Texts;
