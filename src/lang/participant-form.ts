import type { Texts } from './texts';

export const PARTICIPANT_FORM_TEXTS = {
  add: { en: 'Add participant', es: 'Agregar participante' },
  edit: { en: 'Edit participant', es: 'Editar participante' },
  email: { en: 'E-mail', es: 'Correo electrónico' },
  name: { en: 'Name', es: 'Nombre' },
  role: { en: 'Role', es: 'Rol' },
  character: { en: 'Signs as', es: 'Carácter con el que firma' },
  expectedTaxId: { en: 'Tax ID (RFC)', es: 'RFC' },
  taxIdHint: {
    en: 'Only an e.firma with this tax ID can sign',
    es: 'Solo podrá firmar la e.firma con este RFC',
  },
  representativeHint: {
    en: 'The representative’s own tax ID, not the company’s',
    es: 'El RFC del representante, no el de la empresa',
  },
  signatory: { en: 'Signs with their e.firma', es: 'Firma con su e.firma' },
  reviewer: {
    en: 'Approves with an autograph before anyone signs',
    es: 'Aprueba con su firma autógrafa antes de que alguien firme',
  },
  observer: { en: 'Reads and follows progress', es: 'Lee y sigue el avance' },
} satisfies Texts;
