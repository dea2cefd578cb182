import { plural, type Texts } from './texts';

export const CREDENTIAL_TEXTS = {
  name: { en: 'e.firma', es: 'e.firma' },
  yours: { en: 'Your e.firma', es: 'Tu e.firma' },
  notAdded: { en: 'Add it to sign on this device', es: 'Agrégala para firmar en este dispositivo' },
  add: { en: 'Add your e.firma', es: 'Agrega tu e.firma' },
  addAnother: { en: 'Use another e.firma', es: 'Usar otra e.firma' },
  whichFiles: {
    en: 'Choose the two files from SAT and enter their password.',
    es: 'Elige los dos archivos del SAT y escribe su contraseña.',
  },
  replaces: (holder: string) => ({
    en: `Once saved, it replaces that of ${holder}.`,
    es: `Al guardarla, reemplaza la de ${holder}.`,
  }),
  certificate: { en: 'Certificate (.cer)', es: 'Certificado (.cer)' },
  key: { en: 'Private key (.key)', es: 'Clave privada (.key)' },
  chooseFile: { en: 'Choose the file', es: 'Elige el archivo' },
  unreadableFile: {
    en: 'This file could not be read. Download it to this device and choose it again',
    es: 'No se pudo leer el archivo. Descárgalo en este dispositivo y elígelo de nuevo',
  },
  chooseBoth: { en: 'Choose both files to continue', es: 'Elige los dos archivos para continuar' },
  save: { en: 'Save e.firma', es: 'Guardar e.firma' },
  notSaved: {
    en: 'The device’s secure storage did not accept the e.firma. Try again',
    es: 'El almacenamiento seguro del dispositivo no aceptó la e.firma. Inténtalo de nuevo',
  },
  keptOnPhone: {
    en: 'Your key stays in this phone’s secure storage and is never sent. The password is never stored.',
    es: 'Tu clave se queda en el almacenamiento seguro de este teléfono y nunca se envía. La contraseña nunca se guarda.',
  },
  keptInTab: {
    en: 'Your key is never sent or stored. This browser forgets it when you close or reload the page.',
    es: 'Tu clave nunca se envía ni se almacena. Este navegador la olvida al cerrar o recargar la página.',
  },

  password: { en: 'Key password', es: 'Contraseña de la clave' },
  enterPassword: { en: 'Enter the key password', es: 'Escribe la contraseña de la clave' },
  attemptsLeft: (count: number, seconds: number) => ({
    en: `${plural(count, 'attempt', 'attempts')} left before a wait of ${seconds} s`,
    es: `${plural(count, 'intento', 'intentos')} más antes de una espera de ${seconds} s`,
  }),
  locked: (seconds: number) => ({
    en: `Too many wrong passwords. Try again in ${seconds} s`,
    es: `Demasiadas contraseñas incorrectas. Inténtalo de nuevo en ${seconds} s`,
  }),

  details: { en: 'Certificate', es: 'Certificado' },
  holder: { en: 'Holder', es: 'Titular' },
  taxId: { en: 'Tax ID', es: 'RFC' },
  representative: { en: 'Legal representative’s tax ID', es: 'RFC del representante legal' },
  serial: { en: 'Serial number', es: 'Número de serie' },
  from: { en: 'Valid from', es: 'Vigente desde' },
  until: { en: 'Valid until', es: 'Vigente hasta' },

  saved: { en: 'Saved', es: 'Guardada' },
  expiring: { en: 'Expiring', es: 'Por vencer' },
  expired: { en: 'Expired', es: 'Vencida' },
  early: { en: 'Not valid yet', es: 'Aún no vigente' },
  savedDate: (date: string) => ({ en: `Valid until ${date}`, es: `Vigente hasta el ${date}` }),
  expiringDate: (date: string) => ({ en: `Expires on ${date}`, es: `Vence el ${date}` }),
  expiredDate: (date: string) => ({ en: `Expired on ${date}`, es: `Venció el ${date}` }),
  earlyDate: (date: string) => ({ en: `Valid from ${date}`, es: `Vigente desde el ${date}` }),
  expiringAdvice: (date: string) => ({
    en: `This e.firma expires on ${date}. Renew it with SAT before then to keep signing.`,
    es: `Esta e.firma vence el ${date}. Renuévala antes ante el SAT para seguir firmando.`,
  }),
  expiredAdvice: (date: string) => ({
    en: `This e.firma expired on ${date} and cannot sign. Renew it with SAT and add the new files.`,
    es: `Esta e.firma venció el ${date} y ya no puede firmar. Renuévala ante el SAT y agrega los archivos nuevos.`,
  }),
  earlyAdvice: (date: string) => ({
    en: `This e.firma is valid from ${date}. If that day has come, check this device’s clock.`,
    es: `La vigencia de esta e.firma empieza el ${date}. Si ese día ya llegó, revisa el reloj del dispositivo.`,
  }),

  remove: { en: 'Remove from this device', es: 'Quitar de este dispositivo' },
  removeTitle: { en: 'Remove this e.firma?', es: '¿Quitar esta e.firma?' },
  removeMessage: {
    en: 'What you have signed stays valid. To sign again you will need your .cer and .key files.',
    es: 'Lo que ya firmaste sigue siendo válido. Para volver a firmar necesitarás tus archivos .cer y .key.',
  },
  phoneOnly: { en: 'Sign from the phone app', es: 'Firma desde la app del teléfono' },
} satisfies Texts;
