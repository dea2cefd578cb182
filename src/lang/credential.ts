import { plural, type Texts } from './texts';

export const CREDENTIAL_TEXTS = {
  name: { en: 'e.firma', es: 'e.firma' },
  yours: { en: 'Your e.firma', es: 'Tu e.firma' },
  notAdded: { en: 'Add it to sign on this device', es: 'Agrégala para firmar en este dispositivo' },
  add: { en: 'Add your e.firma', es: 'Agrega tu e.firma' },
  allYours: { en: 'Your e.firmas', es: 'Tus e.firmas' },
  count: (count: number) => ({
    en: `${plural(count, 'e.firma', 'e.firmas')} on this device`,
    es: `${plural(count, 'e.firma', 'e.firmas')} en este dispositivo`,
  }),
  oneThatFits: {
    en: 'When you sign, Lacre takes the one that the envelope asks for.',
    es: 'Al firmar, Lacre toma la que pide el sobre.',
  },
  addAnother: { en: 'Add another e.firma', es: 'Agregar otra e.firma' },
  useAnother: { en: 'Use another e.firma', es: 'Usar otra e.firma' },
  choose: { en: 'Choose an e.firma', es: 'Elige una e.firma' },
  whichFiles: {
    en: 'Choose the .cer and .key together, their ZIP or a .pfx',
    es: 'Elige juntos el .cer y el .key, su ZIP o un .pfx',
  },
  keyMissing: {
    en: 'That is the certificate. Its private key is still missing',
    es: 'Ese es el certificado. Falta su clave privada',
  },
  keyChoose: { en: 'Choose the .key file', es: 'Elegir el archivo .key' },
  certificateMissing: {
    en: 'That is the private key. Its certificate is still missing',
    es: 'Esa es la clave privada. Falta su certificado',
  },
  certificateChoose: { en: 'Choose the .cer file', es: 'Elegir el archivo .cer' },
  chooseFiles: { en: 'Choose the files', es: 'Elegir los archivos' },
  chooseOtherFiles: { en: 'Choose other files', es: 'Elegir otros archivos' },
  certificate: { en: 'Certificate (.cer)', es: 'Certificado (.cer)' },
  key: { en: 'Private key (.key)', es: 'Clave privada (.key)' },
  notChosen: { en: 'Not chosen yet', es: 'Sin elegir' },
  bundle: { en: 'Certificate and key (.pfx)', es: 'Certificado y clave (.pfx)' },
  bundlePassword: {
    en: 'The one that was set when the .pfx was made',
    es: 'La que se eligió al crear el .pfx',
  },
  unreadableFile: {
    en: 'This file could not be read. Download it to this device and choose it again',
    es: 'No se pudo leer el archivo. Descárgalo en este dispositivo y elígelo de nuevo',
  },
  save: { en: 'Save e.firma', es: 'Guardar e.firma' },
  savedFor: (holder: string) => ({
    en: `Saved the e.firma of ${holder}`,
    es: `Se guardó la e.firma de ${holder}`,
  }),
  notSaved: {
    en: 'The device’s secure storage did not accept the e.firma. Try again',
    es: 'El almacenamiento seguro del dispositivo no aceptó la e.firma. Inténtalo de nuevo',
  },
  notKept: {
    en: 'The device’s secure storage did not accept the e.firma, so you will need its files next time.',
    es: 'El almacenamiento seguro del dispositivo no aceptó la e.firma: necesitarás sus archivos la próxima vez.',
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
  revoked: { en: 'Revoked', es: 'Revocada' },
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
  revokedAdvice: {
    en: 'This e.firma has been revoked and cannot sign. If you renewed it, add the new files.',
    es: 'Esta e.firma está revocada y ya no puede firmar. Si la renovaste, agrega los archivos nuevos.',
  },
  renewSoon: (holder: string, date: string) => ({
    en: `The e.firma of ${holder} expires on ${date}. Renew it with SAT before then.`,
    es: `La e.firma de ${holder} vence el ${date}. Renuévala antes en el SAT.`,
  }),
  see: { en: 'See e.firma', es: 'Ver e.firma' },

  remove: { en: 'Remove from this device', es: 'Quitar de este dispositivo' },
  removeTitle: { en: 'Remove this e.firma?', es: '¿Quitar esta e.firma?' },
  removeMessage: {
    en: 'What you have signed stays valid. To sign again you will need your .cer and .key files.',
    es: 'Lo que ya firmaste sigue siendo válido. Para volver a firmar necesitarás tus archivos .cer y .key.',
  },
  phoneOnly: { en: 'Sign from the phone app', es: 'Firma desde la app del teléfono' },
} satisfies Texts;
