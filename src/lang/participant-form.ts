import type { Texts } from './texts';

export const PARTICIPANT_FORM_TEXTS = {
  add: { en: 'Add participant', es: 'Agregar participante' },
  edit: { en: 'Edit participant', es: 'Editar participante' },
  email: { en: 'E-mail', es: 'Correo electrónico' },
  name: { en: 'Name', es: 'Nombre' },
  suggestions: { en: 'Sent to before', es: 'Destinatarios anteriores' },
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
  uncheckedHint: {
    en: 'It is recorded as you type it: no certificate confirms it',
    es: 'Se registra como lo escribas: ningún certificado lo confirma',
  },

  nameCompany: { en: 'Name the company', es: 'Indicar la empresa' },
  representedName: { en: 'Company they represent', es: 'Empresa que representa' },
  representedTaxId: { en: 'Company’s tax ID', es: 'RFC de la empresa' },
  companyHint: {
    en: 'Only this company’s e.firma, or the representative’s own, can sign',
    es: 'Solo podrá firmar la e.firma de esta empresa o la del representante',
  },

  noEfirma: { en: 'No e.firma?', es: '¿No tiene e.firma?' },
  method: { en: 'Signs with', es: 'Firma con' },
  efirma: { en: 'e.firma', es: 'e.firma' },
  autograph: { en: 'Autograph', es: 'Autógrafa' },
  autographProves: {
    en: 'A drawn autograph is a simple signature. It proves that whoever holds this e-mail agreed and drew it, and when. It does not prove who they are: the name and tax ID are your word.',
    es: 'La autógrafa es una firma simple. Prueba que quien tiene este correo aceptó y la trazó, y cuándo. No prueba quién es: el nombre y el RFC los declaras tú.',
  },

  simpleSignatory: { en: 'Signs with a drawn autograph', es: 'Traza su firma autógrafa' },
  signatory: { en: 'Signs with their e.firma', es: 'Firma con su e.firma' },
  reviewer: {
    en: 'Approves with an autograph before anyone signs',
    es: 'Aprueba con su firma autógrafa antes de que alguien firme',
  },
  observer: { en: 'Reads and follows progress', es: 'Lee y sigue el avance' },
} satisfies Texts;
