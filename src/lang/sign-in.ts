import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES } from '@core/limits';
import type { Texts } from './texts';

export const SIGN_IN_TEXTS = {
  promise: {
    en: 'Sign with your e.firma.\nYour key never leaves your device.',
    es: 'Firma con tu e.firma.\nTu clave no sale de tu dispositivo.',
  },
  email: { en: 'E-mail', es: 'Correo electrónico' },
  emailExample: { en: 'name@example.com', es: 'nombre@ejemplo.com' },
  sendCode: { en: 'Send me a code', es: 'Enviarme un código' },
  sessionEndDelayed: {
    en: 'You are signed out on this device, but the server has not confirmed it yet. Lacre keeps trying whenever it is open.',
    es: 'Tu sesión se cerró en este dispositivo, pero el servidor aún no lo confirma. Lacre lo sigue intentando siempre que está abierto.',
  },
  verifyDocument: { en: 'Verify a document', es: 'Verificar un documento' },
  checkMail: { en: 'Check your mail', es: 'Revisa tu correo' },
  codeSent: (email: string) => ({
    en: `We sent ${SIGN_IN_CODE_DIGITS} digits to ${email}`,
    es: `Enviamos ${SIGN_IN_CODE_DIGITS} dígitos a ${email}`,
  }),
  code: { en: 'Code', es: 'Código' },
  codeLife: {
    en: `It works once, for ${SIGN_IN_CODE_MINUTES} minutes.`,
    es: `Sirve una sola vez, durante ${SIGN_IN_CODE_MINUTES} minutos.`,
  },
  signIn: { en: 'Sign in', es: 'Iniciar sesión' },
  sendAgain: { en: 'Send it again', es: 'Enviarlo de nuevo' },
  sentAgain: { en: 'A new code is on its way', es: 'Un código nuevo va en camino' },
  changeEmail: { en: 'Use another address', es: 'Usar otro correo' },
  welcome: { en: 'Welcome', es: 'Te damos la bienvenida' },
  whyName: {
    en: 'The people you send envelopes to will see this name.',
    es: 'Las personas a quienes envíes sobres verán este nombre.',
  },
  fullName: { en: 'Full name', es: 'Nombre completo' },
  continue: { en: 'Continue', es: 'Continuar' },
} satisfies Texts;
