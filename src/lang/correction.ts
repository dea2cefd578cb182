import type { Texts } from './texts';

export const CORRECTION_TEXTS = {
  correctSomeone: { en: 'Correct a participant', es: 'Corregir a un participante' },
  correct: { en: 'Correct', es: 'Corregir' },
  correctNamed: (name: string) => ({ en: `Correct ${name}`, es: `Corregir a ${name}` }),
  newAddressHint: {
    en: 'A new address is invited, and the old one loses access at once',
    es: 'Se invita al correo nuevo y el anterior pierde el acceso de inmediato',
  },
  hasActed: {
    en: 'They have already signed or approved, so any change means sending the envelope again.',
    es: 'Ya firmó o aprobó, así que cualquier cambio requiere enviar el sobre de nuevo.',
  },
  newCharacter: {
    en: 'A new character means sending the envelope again.',
    es: 'Cambiar el carácter requiere enviar el sobre de nuevo.',
  },
  onlyNames: {
    en: 'Someone has signed. Changing anything but a name means sending the envelope again.',
    es: 'Alguien ya firmó. Cambiar algo más que un nombre requiere enviar el sobre de nuevo.',
  },
  onlyNamesAndEmail: {
    en: 'Someone has signed. Changing anything but a name or the e-mail means sending the envelope again.',
    es: 'Alguien ya firmó. Cambiar algo más que un nombre o el correo requiere enviar el sobre de nuevo.',
  },

  correctAndResend: { en: 'Correct and send again', es: 'Corregir y reenviar' },
  resendQuestion: { en: 'Send it again?', es: '¿Enviarlo de nuevo?' },
  resendWarning: {
    en: 'This envelope is voided, and a corrected copy goes out with the same documents.',
    es: 'Este sobre se anula y se envía una copia corregida con los mismos documentos.',
  },
  signAgain: (names: string) => ({
    en: `We will say why, and ask ${names} to sign or approve again.`,
    es: `Avisaremos el motivo y pediremos otra vez la firma o la aprobación de ${names}.`,
  }),
  resendReason: (name: string) => ({
    en: `The details of ${name} were corrected.`,
    es: `Se corrigieron los datos de ${name}.`,
  }),
  voidAndResend: { en: 'Void and send again', es: 'Anular y reenviar' },
  replaced: (reason: string) => ({
    en: `This envelope was voided, and a corrected copy was sent: ${reason}`,
    es: `Este sobre se anuló y se envió una copia corregida: ${reason}`,
  }),
  openReplacement: { en: 'Open the new envelope', es: 'Abrir el sobre nuevo' },

  removeObserver: { en: 'Remove observer', es: 'Quitar observador' },
  removeQuestion: (name: string) => ({ en: `Remove ${name}?`, es: `¿Quitar a ${name}?` }),
  removeWarning: (email: string) => ({
    en: `${email} loses access at once, but keeps anything already downloaded. Nobody can be added to an envelope that has been sent.`,
    es: `${email} pierde el acceso de inmediato, pero conserva lo que ya haya descargado. No se puede agregar a nadie a un sobre enviado.`,
  }),
} satisfies Texts;
