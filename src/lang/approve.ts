import { plural, type Texts } from './texts';

export const APPROVE_TEXTS = {
  documents: { en: 'What you approve', es: 'Lo que apruebas' },
  autograph: { en: 'Your autograph', es: 'Tu firma autógrafa' },
  pad: { en: 'Autograph pad', es: 'Recuadro de firma' },
  padHint: { en: 'Sign here', es: 'Firma aquí' },
  undo: { en: 'Undo', es: 'Deshacer' },
  redo: { en: 'Redo', es: 'Rehacer' },
  clear: { en: 'Clear', es: 'Borrar' },
  approve: { en: 'Approve', es: 'Aprobar' },
  drawFirst: { en: 'Draw your autograph to approve', es: 'Traza tu firma para aprobar' },
  drawMore: {
    en: 'A dot or a line is not enough: draw your whole autograph',
    es: 'Un punto o una línea no basta: traza tu firma completa',
  },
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
