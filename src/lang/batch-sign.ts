import { plural, type Texts } from './texts';

export const BATCH_SIGN_TEXTS = {
  title: { en: 'Sign several', es: 'Firmar varios' },
  onePassword: {
    en: 'Review each envelope. You enter each e.firma’s password once.',
    es: 'Revisa cada sobre. La contraseña de cada e.firma se escribe una sola vez.',
  },
  step: (number: number, total: number, envelopes: number) => ({
    en: `e.firma ${number} of ${total} · ${plural(envelopes, 'envelope', 'envelopes')}`,
    es: `e.firma ${number} de ${total} · ${plural(envelopes, 'sobre', 'sobres')}`,
  }),
  next: { en: 'Continue', es: 'Continuar' },
  skip: { en: 'Skip', es: 'Omitir' },
  skipped: { en: 'You skipped its e.firma', es: 'Omitiste su e.firma' },
  include: { en: 'Include it again', es: 'Volver a incluirla' },
  addCredential: { en: 'Add that e.firma', es: 'Agregar esa e.firma' },
  needsAutograph: {
    en: 'It asks for a simple signature, which you draw for each envelope',
    es: 'Pide una firma simple, que se traza en cada sobre',
  },
  signAlone: { en: 'Sign it by itself', es: 'Firmarlo por separado' },
  fitsNone: (taxId: string) => ({
    en: `The e.firma of ${taxId} signs none of these envelopes`,
    es: `La e.firma de ${taxId} no firma ninguno de estos sobres`,
  }),
  chooseForAll: (count: number) => ({
    en: `Choose one e.firma for ${count} of them`,
    es: `Elegir una e.firma para ${count} de ellos`,
  }),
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
  someUnconfirmed: (count: number) => ({
    en: `${plural(count, 'envelope is', 'envelopes are')} not confirmed`,
    es: `${plural(count, 'sobre quedó', 'sobres quedaron')} sin confirmar`,
  }),
  confirmedCount: (done: number, total: number) => ({
    en: `${done} of ${total} known to be signed`,
    es: `${done} de ${total} con firma confirmada`,
  }),
  leftOutCount: (count: number) => ({
    en: `${count} left out`,
    es: `${plural(count, 'quedó', 'quedaron')} fuera`,
  }),
  wasLeftOut: { en: 'Left out', es: 'Quedó fuera' },
  reviewRest: { en: 'Review what is left', es: 'Revisar lo que falta' },
  stopping: { en: 'Stopping…', es: 'Deteniendo…' },
  finishingBegun: {
    en: 'Finishing those that had begun',
    es: 'Terminando los que ya empezaron',
  },
  leaveTitle: { en: 'Stop signing?', es: '¿Dejar de firmar?' },
  leaveMessage: {
    en: 'Envelopes that have begun may still be signed. The rest stay in your Inbox.',
    es: 'Los sobres que ya empezaron aún pueden quedar firmados. Los demás siguen en tu bandeja.',
  },
  leave: { en: 'Stop and close', es: 'Detener y cerrar' },
  stay: { en: 'Keep signing', es: 'Seguir firmando' },
  stop: { en: 'Stop', es: 'Detener' },
  backToInbox: { en: 'Back to Inbox', es: 'Volver a la bandeja' },
} satisfies Texts;
