import { plural, type Texts } from './texts';

export const SIGN_TEXTS = {
  sentBy: (name: string) => ({ en: `Sent by ${name}`, es: `Enviado por ${name}` }),
  yourTurn: { en: 'Your turn to sign', es: 'Te toca firmar' },
  character: { en: 'You sign as', es: 'Firmas como' },
  credentialOf: { en: 'With the e.firma of', es: 'Con la e.firma de' },
  taxId: { en: 'Tax ID', es: 'RFC' },
  companyTaxId: { en: 'Company’s tax ID', es: 'RFC de la empresa' },
  expectedTaxId: { en: 'Expected tax ID', es: 'RFC esperado' },
  credentialTaxId: { en: 'Tax ID of this e.firma', es: 'RFC de esta e.firma' },
  askToCorrect: (name: string) => ({
    en: `If the expected tax ID is wrong, ask ${name} to correct it.`,
    es: `Si el RFC esperado está mal, pide a ${name} que lo corrija.`,
  }),

  documents: { en: 'Documents', es: 'Documentos' },
  hashesExplained: {
    en: 'This device computes each SHA-256 hash from the file itself. You sign exactly these files.',
    es: 'Este dispositivo calcula cada huella SHA-256 a partir del propio archivo. Firmas exactamente estos archivos.',
  },
  read: { en: 'Read', es: 'Leer' },
  readDocument: (name: string) => ({ en: `Read ${name}`, es: `Leer ${name}` }),
  hashing: { en: 'Computing its hash…', es: 'Calculando su huella…' },
  notHashed: { en: 'Hash not computed', es: 'Huella sin calcular' },
  waitForHashes: { en: 'Downloading the documents…', es: 'Descargando los documentos…' },
  copyDiffers: (name: string) => ({
    en: `The downloaded copy of ${name} is not the one in the envelope, so it cannot be signed`,
    es: `La copia descargada de ${name} no es la del sobre, así que no se puede firmar`,
  }),

  sign: (count: number) => ({
    en: `Sign ${plural(count, 'document', 'documents')}`,
    es: `Firmar ${plural(count, 'documento', 'documentos')}`,
  }),
  signing: (count: number) => ({
    en: `Signing ${plural(count, 'document', 'documents')}`,
    es: `Firmando ${plural(count, 'documento', 'documentos')}`,
  }),
  signed: { en: 'Signed', es: 'Firmado' },
  notSigned: { en: 'Not signed', es: 'No se firmó' },
  unconfirmed: { en: 'Signature not confirmed', es: 'Firma sin confirmar' },
  backToEnvelope: { en: 'Back to the envelope', es: 'Volver al sobre' },

  queued: { en: 'Waiting', es: 'En espera' },
  checking: { en: 'Checking certificate', es: 'Validando certificado' },
  timestamping: { en: 'Time stamping', es: 'Sello de tiempo' },
  conserving: { en: 'Conservation record', es: 'Constancia de conservación' },
  done: { en: 'Done', es: 'Listo' },
  checkingAim: { en: 'Validity and revocation', es: 'Vigencia y revocación' },
  checkingResult: { en: 'Valid and not revoked', es: 'Vigente y no revocado' },
  timestampingAim: { en: 'Proof of when you signed', es: 'Prueba de cuándo firmaste' },
  conservingAim: { en: 'NOM-151', es: 'NOM-151' },
  everyoneSigned: { en: 'Everyone has signed', es: 'Ya firmaron todos' },
  othersRemain: (count: number) => ({
    en: `${plural(count, 'signature', 'signatures')} to go`,
    es: `${count === 1 ? 'Falta' : 'Faltan'} ${plural(count, 'firma', 'firmas')}`,
  }),

  alreadySigned: { en: 'You have signed this envelope', es: 'Ya firmaste este sobre' },
  alreadyApproved: { en: 'You have approved this envelope', es: 'Ya aprobaste este sobre' },
  voided: { en: 'This envelope was voided', es: 'Este sobre se anuló' },
  notYet: { en: 'It is not your turn yet', es: 'Todavía no es tu turno' },
  notAsked: { en: 'This envelope does not ask this of you', es: 'Este sobre no te pide esto' },
} satisfies Texts;
