import { plural, type Texts } from './texts';

export const BATCH_SIGN_TEXTS = {
  title: { en: 'Sign several', es: 'Firmar varios' },
  withCredential: (holder: string) => ({
    en: `With the e.firma of ${holder}`,
    es: `Con la e.firma de ${holder}`,
  }),
  onePassword: {
    en: 'Review each envelope, then enter your password once.',
    es: 'Revisa cada sobre y escribe tu contraseña una sola vez.',
  },
  totals: (envelopes: number, documents: number) => ({
    en: `${plural(envelopes, 'envelope', 'envelopes')} · ${plural(documents, 'document', 'documents')}`,
    es: `${plural(envelopes, 'sobre', 'sobres')} · ${plural(documents, 'documento', 'documentos')}`,
  }),
  leftOut: (count: number) => ({
    en: `${plural(count, 'envelope', 'envelopes')} cannot be signed now and will be left out.`,
    es: `${plural(count, 'sobre no se puede firmar ahora y quedará', 'sobres no se pueden firmar ahora y quedarán')} fuera.`,
  }),
  unknownEnvelope: { en: 'Envelope', es: 'Sobre' },
  preparing: (ready: number, total: number) => ({
    en: `Downloading the documents: ${ready} of ${total} envelopes ready`,
    es: `Descargando los documentos: ${ready} de ${total} sobres listos`,
  }),
  nothingToSign: { en: 'There is nothing here to sign', es: 'Aquí no hay nada que firmar' },
  sign: (count: number) => ({
    en: `Sign ${plural(count, 'envelope', 'envelopes')}`,
    es: `Firmar ${plural(count, 'sobre', 'sobres')}`,
  }),
  signing: (count: number) => ({
    en: `Signing ${plural(count, 'envelope', 'envelopes')}`,
    es: `Firmando ${plural(count, 'sobre', 'sobres')}`,
  }),
  allSigned: { en: 'All signed', es: 'Todo quedó firmado' },
  someUnsigned: (count: number) => ({
    en: `${plural(count, 'envelope was', 'envelopes were')} not signed`,
    es: `${plural(count, 'sobre quedó', 'sobres quedaron')} sin firmar`,
  }),
  signedCount: (done: number, total: number) => ({
    en: `${done} of ${total} signed`,
    es: `${done} de ${total} firmados`,
  }),
  stop: { en: 'Stop', es: 'Detener' },
  backToInbox: { en: 'Back to Inbox', es: 'Volver a la bandeja' },
} satisfies Texts;
