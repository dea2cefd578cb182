import type { Texts } from './texts';

export const CREDENTIAL_HELP_TEXTS = {
  title: { en: 'No e.firma at hand?', es: '¿No la tienes a la mano?' },

  elsewhereTitle: { en: 'It is on another device', es: 'Está en otro dispositivo' },
  bringFiles: {
    en: 'Copy the .cer and .key here by cable, AirDrop or your own cloud drive. Never send the password with them.',
    es: 'Copia aquí el .cer y el .key por cable, AirDrop o tu propia nube. Nunca envíes la contraseña con ellos.',
  },
  signThere: {
    en: 'Or open this link on that device and sign there.',
    es: 'O abre este enlace en ese dispositivo y firma ahí.',
  },
  copyLink: { en: 'Copy the link', es: 'Copiar el enlace' },
  linkCopied: { en: 'Link copied', es: 'Enlace copiado' },

  lostTitle: { en: 'I cannot find the files', es: 'No encuentro los archivos' },
  lost: {
    en: 'Look for “Claveprivada_FIEL” on your computer or the USB drive that you took to SAT, or ask your accountant. SAT’s website gives you the .cer again, but never the .key or its password.',
    es: 'Busca «Claveprivada_FIEL» en tu computadora o en la USB que llevaste al SAT, o pregunta a tu contador. El portal del SAT te da de nuevo el .cer, pero nunca el .key ni su contraseña.',
  },

  noneTitle: { en: 'I have no e.firma', es: 'No tengo e.firma' },
  none: {
    en: 'SAT issues it free, by appointment, and replaces a lost one the same way. That can take days, so tell the sender, who may ask you for a simple signature instead.',
    es: 'El SAT la entrega gratis, con cita, y así repone también una perdida. Puede tardar días: avisa a quien envió el sobre, que puede pedirte en su lugar una firma simple.',
  },
  openAppointments: { en: 'Open citas.sat.gob.mx', es: 'Abrir citas.sat.gob.mx' },
} satisfies Texts;
