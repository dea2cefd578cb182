import type { Texts } from './texts';

export const ENVELOPE_MENU_TEXTS = {
  options: { en: 'Envelope options', es: 'Opciones del sobre' },
  remind: { en: 'Remind now', es: 'Enviar recordatorio' },
  remindShort: { en: 'Remind', es: 'Recordar' },
  linksShort: { en: 'Share link', es: 'Enlaces' },
  remindHint: { en: 'Mails whoever must act next', es: 'Envía un correo a quien tiene el turno' },
  remindAgainIn: (minutes: number) => ({
    en: `You can remind again in ${minutes} min`,
    es: `Podrás enviar otro en ${minutes} min`,
  }),
  useAgain: { en: 'Use again', es: 'Usar de nuevo' },
  useAgainHint: {
    en: 'A new draft with the same documents and people',
    es: 'Un borrador nuevo con los mismos documentos y personas',
  },

  reason: { en: 'Reason', es: 'Motivo' },
  voidEnvelope: { en: 'Void envelope', es: 'Anular sobre' },
  voidQuestion: { en: 'Void this envelope?', es: '¿Anular este sobre?' },
  rejectEnvelope: { en: 'Reject envelope', es: 'Rechazar sobre' },
  rejectQuestion: { en: 'Reject this envelope?', es: '¿Rechazar este sobre?' },
  endWarning: {
    en: 'No one will be able to sign it, and everyone will see your reason. This cannot be undone.',
    es: 'Nadie podrá firmarlo y todos verán tu motivo. Esto no se puede deshacer.',
  },
} satisfies Texts;
