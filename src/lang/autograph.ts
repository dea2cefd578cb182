import { plural, type Texts } from './texts';

export const AUTOGRAPH_TEXTS = {
  autograph: { en: 'Your autograph', es: 'Tu firma autógrafa' },
  pad: { en: 'Autograph pad', es: 'Recuadro de firma' },
  padHint: { en: 'Sign here', es: 'Firma aquí' },
  keysHint: {
    en: 'The arrows move the pen. Space puts it down or lifts it',
    es: 'Las flechas mueven la pluma. La barra espaciadora la baja o la levanta',
  },
  undo: { en: 'Undo', es: 'Deshacer' },
  redo: { en: 'Redo', es: 'Rehacer' },
  clear: { en: 'Clear', es: 'Borrar' },
  drawMore: {
    en: 'A dot or a line is not enough: draw your whole autograph',
    es: 'Un punto o una línea no basta: traza tu firma completa',
  },
  corrected: {
    en: 'Nothing was signed: the sender has just corrected your details. Close this and check them',
    es: 'No se firmó nada: el remitente acaba de corregir tus datos. Cierra y revísalos',
  },
  whyCode: {
    en: 'You have not signed yet: confirm that this address is yours.',
    es: 'Aún no has firmado: confirma que el correo es tuyo.',
  },
} satisfies Texts;

export const APPROVE_TEXTS = {
  documents: { en: 'What you approve', es: 'Lo que apruebas' },
  proceed: { en: 'Approve', es: 'Aprobar' },
  drawFirst: { en: 'Draw your autograph to approve', es: 'Traza tu firma para aprobar' },
  confirmTitle: (count: number) => ({
    en: `Approve ${plural(count, 'document', 'documents')}?`,
    es: `¿Aprobar ${plural(count, 'documento', 'documentos')}?`,
  }),
  confirmMessage: {
    en: 'This autograph goes on the evidence page, with a time stamp and a conservation record. It cannot be withdrawn.',
    es: 'Esta firma quedará en la hoja de evidencia, con sello de tiempo y constancia de conservación. No se puede retirar.',
  },
  confirm: { en: 'Confirm', es: 'Confirmar' },
} satisfies Texts;

export const SIMPLE_SIGN_TEXTS = {
  documents: { en: 'What you sign', es: 'Lo que firmas' },
  proceed: { en: 'Continue', es: 'Continuar' },
  drawFirst: { en: 'Draw your autograph to sign', es: 'Traza tu firma para continuar' },
  confirmTitle: (count: number) => ({
    en: `Sign ${plural(count, 'document', 'documents')}?`,
    es: `¿Firmar ${plural(count, 'documento', 'documentos')}?`,
  }),
  confirmMessage: APPROVE_TEXTS.confirmMessage,
  confirm: { en: 'Accept and sign', es: 'Aceptar y firmar' },
} satisfies Texts;
