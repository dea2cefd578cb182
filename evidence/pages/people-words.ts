import type { Translated } from '@core/locale';

export const PEOPLE_WORDS = {
  signatures: { es: 'Firmas electrónicas avanzadas', en: 'Advanced electronic signatures' },
  simpleSignatures: { es: 'Firmas electrónicas simples', en: 'Simple electronic signatures' },
  approvals: { es: 'Aprobaciones con firma autógrafa', en: 'Approvals by autograph' },
  character: { es: 'Carácter', en: 'Character' },
  companyCredential: { es: 'Firmó con la e.firma de', en: 'Signed with the e.firma of' },
  serial: { es: 'Serie del certificado', en: 'Serial' },
  status: { es: 'Estado al firmar', en: 'Status at signing' },
  good: { es: 'Vigente, no revocado', en: 'Good' },
  timestamp: { es: 'Sello de tiempo', en: 'Time stamp' },
  localTime: { es: 'En Ciudad de México', en: 'In Mexico City' },
  method: { es: 'Forma de firma', en: 'Method' },
  record: { es: 'Constancia NOM-151', en: 'Record ID' },
  consent: { es: 'Texto que aceptó cada firmante', en: 'What each signatory accepted' },
  autographAttached: {
    es: 'Por su tamaño, la firma solo consta en su adjunto autograph.png',
    en: 'Too large to print: see its attachment autograph.png',
  },
} satisfies Record<string, Translated>;
