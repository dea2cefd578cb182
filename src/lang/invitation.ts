import { plural, type Texts } from './texts';

export const INVITATION_TEXTS = {
  signatoryRequest: (sender: string) => ({
    en: `${sender} asks you to sign`,
    es: `${sender} te pide firmar`,
  }),
  reviewerRequest: (sender: string) => ({
    en: `${sender} asks you to review`,
    es: `${sender} te pide revisar`,
  }),
  observerRequest: (sender: string) => ({ en: `${sender} sent you`, es: `${sender} te envió` }),
  documents: (count: number) => ({
    en: `${plural(count, 'document', 'documents')} to read`,
    es: `${plural(count, 'documento', 'documentos')} para leer`,
  }),
  sentFrom: (email: string) => ({ en: `From ${email}`, es: `De ${email}` }),
  haveCredential: { en: 'Have your e.firma at hand', es: 'Ten a la mano tu e.firma' },
  haveCredentialHint: {
    en: 'Its .cer, its .key and the password',
    es: 'Su .cer, su .key y la contraseña',
  },
  noCredential: { en: 'You need no e.firma', es: 'No necesitas e.firma' },
  noCredentialHint: {
    en: 'You approve by drawing your autograph',
    es: 'Para aprobar, trazas tu firma en la pantalla',
  },
  simpleSignatureHint: {
    en: 'You give a simple signature, drawn on the screen',
    es: 'Es una firma simple: la trazas en la pantalla',
  },
  deadline: { en: 'Deadline', es: 'Fecha límite' },

  codeGoesTo: (email: string) => ({
    en: `We will send a code to ${email}`,
    es: `Te enviaremos un código a ${email}`,
  }),
  sendCode: { en: 'Send me the code', es: 'Enviarme el código' },
  undeliverable: (email: string, sender: string) => ({
    en: `Mail cannot be delivered to ${email}. Ask ${sender} to correct your address.`,
    es: `No se puede entregar correo a ${email}. Pídele a ${sender} que corrija tu dirección.`,
  }),

  otherAccount: (invited: string, signedIn: string) => ({
    en: `This link is for ${invited}. You are signed in as ${signedIn}.`,
    es: `Este enlace es para ${invited}. Tu sesión es de ${signedIn}.`,
  }),
  switchAccount: { en: 'Switch account', es: 'Cambiar de cuenta' },
  stay: { en: 'Stay in my account', es: 'Seguir en mi cuenta' },

  ended: { en: 'This link no longer works', es: 'Este enlace ya no funciona' },
  endedHint: {
    en: 'It may be cut short, or the sender may have corrected the address. Ask them for a new one.',
    es: 'Puede estar incompleto, o quien lo envió corrigió el correo. Pídele uno nuevo.',
  },
  myEnvelopes: { en: 'Go to my envelopes', es: 'Ir a mis sobres' },

  links: { en: 'Share a link', es: 'Compartir un enlace' },
  linksHint: {
    en: 'Each person has their own. It opens nothing without the code that we mail to them.',
    es: 'Cada persona tiene el suyo. No abre nada sin el código que le enviamos a su correo.',
  },
  copyLinkOf: (name: string) => ({
    en: `Copy the link for ${name}`,
    es: `Copiar el enlace de ${name}`,
  }),
  shareLinkOf: (name: string) => ({
    en: `Share the link for ${name}`,
    es: `Compartir el enlace de ${name}`,
  }),
  copied: { en: 'Link copied', es: 'Enlace copiado' },
} satisfies Texts;
