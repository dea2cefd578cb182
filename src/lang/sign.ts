import type { ExpectedSigner } from '@core/credential/signer-checks';
import { plural, type Texts } from './texts';

export const SIGN_TEXTS = {
  sentBy: (name: string) => ({ en: `Sent by ${name}`, es: `Enviado por ${name}` }),
  title: { en: 'Sign', es: 'Firmar' },
  signAs: (character: string) => ({
    en: `You sign as ${character}`,
    es: `Firmas como ${character}`,
  }),
  taxId: (taxId: string) => ({ en: `Tax ID ${taxId}`, es: `RFC ${taxId}` }),
  onBehalfOf: (company: string) => ({
    en: `On behalf of ${company}`,
    es: `En representación de ${company}`,
  }),
  noneFits: ({ expectedTaxId: own, representedTaxId: company }: ExpectedSigner) => ({
    en: `This device has no e.firma for tax ID ${company ? `${company} or ${own}` : own}`,
    es: `Este dispositivo no tiene la e.firma del RFC ${company ? `${company} ni la de ${own}` : own}`,
  }),
  whichCompany: {
    en: 'Say which company’s e.firma you sign with',
    es: 'Indica con la e.firma de qué empresa firmas',
  },
  companyTitle: { en: 'Sign for a company?', es: '¿Firmas por una empresa?' },
  companyUnnamed: {
    en: 'The sender did not say which company you represent. The evidence will name the one whose e.firma signs.',
    es: 'El remitente no indicó a qué empresa representas. La evidencia nombrará a la titular de la e.firma.',
  },
  signFor: (company: string) => ({
    en: `I sign on behalf of ${company}`,
    es: `Firmo en representación de ${company}`,
  }),
  companyConfirm: { en: 'Confirm and sign', es: 'Confirmar y firmar' },

  taxIdDiffers: (typed: string, certified: string) => ({
    en: `The sender typed tax ID ${typed}, and this e.firma has ${certified}.`,
    es: `El remitente escribió el RFC ${typed}, y esta e.firma es del RFC ${certified}.`,
  }),
  companyDiffers: (typed: string, certified: string) => ({
    en: `The sender named the company ${typed}, and this e.firma belongs to ${certified}.`,
    es: `El remitente indicó la empresa con RFC ${typed}, y esta e.firma es del RFC ${certified}.`,
  }),
  representativeDiffers: (typed: string, certified: string) => ({
    en: `The sender typed your tax ID as ${typed}, and this e.firma’s representative is ${certified}.`,
    es: `El remitente escribió tu RFC como ${typed}, y el representante en esta e.firma es ${certified}.`,
  }),
  askToCorrect: (email: string) => ({
    en: `If the envelope is wrong, ask ${email} to correct it.`,
    es: `Si el error está en el sobre, pide a ${email} que lo corrija.`,
  }),

  checkEarly: { en: 'Check my e.firma', es: 'Comprobar mi e.firma' },
  checkEarlyHint: {
    en: 'It is not your turn yet. Nothing is signed now.',
    es: 'Todavía no es tu turno. Ahora no se firma nada.',
  },
  checkPassword: { en: 'Check without signing', es: 'Comprobar sin firmar' },
  checkPassed: {
    en: 'This e.firma fits the envelope, and the password is right. Revocation is checked when you sign.',
    es: 'Esta e.firma corresponde al sobre y la contraseña es correcta. La revocación se consulta al firmar.',
  },

  documents: { en: 'Documents', es: 'Documentos' },
  hashesExplained: {
    en: 'This device computes each SHA-256 hash from the file itself. You sign exactly these files.',
    es: 'Este dispositivo calcula cada huella SHA-256 a partir del propio archivo. Firmas exactamente estos archivos.',
  },
  opened: { en: 'Opened', es: 'Abierto' },
  notOpened: { en: 'Not opened', es: 'Sin abrir' },
  earlierSignatures: {
    en: 'It already has digital signatures. They stay intact in the original, attached to the signed PDF, but PDF readers will list only Lacre’s seal.',
    es: 'Ya tiene firmas digitales. Quedan intactas en el original, adjunto al PDF firmado, pero los lectores de PDF solo mostrarán el sello de Lacre.',
  },
  hashing: { en: 'Computing its hash…', es: 'Calculando su huella…' },
  notHashed: { en: 'Hash not computed', es: 'Huella sin calcular' },
  waitForHashes: { en: 'Computing the hashes…', es: 'Calculando las huellas…' },
  waitForDownloads: (ready: number, total: number) => ({
    en: `Downloading the documents: ${ready} of ${total} ready`,
    es: `Descargando los documentos: ${ready} de ${total} listos`,
  }),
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
  outcomeUnknown: {
    en: 'No answer came, so it may or may not be signed. Retry is safe: nothing is signed twice',
    es: 'No llegó respuesta: puede que se haya firmado o no. Reintenta con confianza: nada se firma dos veces',
  },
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
