import type { Texts } from './texts';

export const PACKAGE_TEXTS = {
  show: { en: 'Show', es: 'Mostrar' },
  documents: { en: 'Documents', es: 'Documentos' },
  evidence: { en: 'Evidence', es: 'Evidencia' },
  view: { en: 'View signed PDF', es: 'Ver PDF firmado' },
  viewShort: { en: 'View PDF', es: 'Ver PDF' },
  viewHint: {
    en: 'The original, with its evidence pages',
    es: 'El original, con sus hojas de evidencia',
  },
  share: { en: 'Share or save the PDF', es: 'Compartir o guardar el PDF' },
  download: { en: 'Download evidence file', es: 'Descargar archivo de evidencia' },
  downloadHint: {
    en: 'A ZIP with every signature, time stamp and NOM-151 record',
    es: 'Un ZIP con cada firma, sello de tiempo y constancia NOM-151',
  },
  signedName: (stem: string) => ({ en: `${stem} (signed).pdf`, es: `${stem} (firmado).pdf` }),
  evidenceName: (stem: string) => ({ en: `${stem} (evidence).zip`, es: `${stem} (evidencia).zip` }),

  originalHash: { en: 'SHA-256 of the original', es: 'SHA-256 del original' },
  taxId: { en: 'Tax ID', es: 'RFC' },
  company: { en: 'Company', es: 'Empresa' },
  serial: { en: 'Certificate serial', es: 'Número de serie del certificado' },
  timestamp: { en: 'Time stamp', es: 'Sello de tiempo' },
  record: { en: 'Conservation record', es: 'Constancia de conservación' },
  simpleSignature: (email: string) => ({
    en: `Simple signature, with no certificate: whoever holds ${email} agreed and drew an autograph`,
    es: `Firma simple, sin certificado: quien controla ${email} aceptó y trazó su firma`,
  }),
  withAutograph: (email: string) => ({
    en: `Approved with an autograph, recorded for ${email}`,
    es: `Aprobó con firma autógrafa, registrada para ${email}`,
  }),

  notCompleted: { en: 'No signed documents', es: 'No hay documentos firmados' },
  notCompletedHint: {
    en: 'They are made once everyone has signed.',
    es: 'Se generan cuando todos han firmado.',
  },
} satisfies Texts;
