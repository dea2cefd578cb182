import { plural, type Texts } from './texts';

export const VERIFY_TEXTS = {
  title: { en: 'Verify a document', es: 'Verificar un documento' },
  purpose: {
    en: 'See who signed it, and that it has not changed. No account is needed.',
    es: 'Comprueba quién lo firmó y que no ha cambiado. No necesitas cuenta.',
  },
  whatIsChecked: { en: 'What is checked', es: 'Qué se comprueba' },
  signatures: { en: 'Each e.firma', es: 'Cada e.firma' },
  signaturesHelp: {
    en: 'Its holder, and that it was in force',
    es: 'Su titular y que estaba vigente',
  },
  records: { en: 'Date and conservation', es: 'Fecha y conservación' },
  recordsHelp: {
    en: 'Time stamps and NOM-151 records',
    es: 'Sellos de tiempo y constancias NOM-151',
  },
  integrity: { en: 'The whole file', es: 'El archivo completo' },
  integrityHelp: {
    en: 'Nothing changed or added after sealing',
    es: 'Sin cambios ni añadidos después del sello',
  },
  chooseFile: { en: 'Choose a file', es: 'Elegir un archivo' },
  fileHelp: {
    en: 'The signed PDF or its evidence file (ZIP). The server checks it and keeps no copy.',
    es: 'El PDF firmado o su archivo de evidencia (ZIP). El servidor lo revisa y no guarda copia.',
  },
  scan: { en: 'Scan a QR code', es: 'Escanear un QR' },
  sending: (percent: number) => ({ en: `Sending ${percent}%`, es: `Enviando ${percent}%` }),
  tooLarge: (megabytes: number) => ({
    en: `A file to check can be at most ${megabytes}\u00a0MB`,
    es: `El archivo por verificar puede pesar hasta ${megabytes}\u00a0MB`,
  }),
  checking: { en: 'Checking', es: 'Verificando' },

  recordExists: { en: 'This record exists', es: 'Este registro existe' },
  fileNotChecked: { en: 'File not checked yet', es: 'Falta verificar el archivo' },
  recordCaution: {
    en: 'A QR code can be copied onto any paper. To know that your document is the one that was signed, check its file.',
    es: 'Un código QR se puede copiar en cualquier papel. Para saber que tu documento es el que se firmó, verifica su archivo.',
  },
  record: { en: 'Record', es: 'Registro' },
  signedBy: { en: 'Signed by', es: 'Firmado por' },
  signatories: (count: number) => ({
    en: plural(count, 'signatory', 'signatories'),
    es: plural(count, 'firmante', 'firmantes'),
  }),
  checkTheFile: { en: 'Check the file', es: 'Verificar el archivo' },
  noRecord: { en: 'There is no such record', es: 'Este registro no existe' },
  noRecordHelp: {
    en: 'This service sealed no document with that code. If you have the file, check it.',
    es: 'Este servicio no selló ningún documento con ese código. Si tienes el archivo, verifícalo.',
  },
} satisfies Texts;
