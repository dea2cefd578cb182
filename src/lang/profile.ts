import type { Texts } from './texts';

export const APPEARANCE_TEXTS = {
  system: { en: 'Same as the system', es: 'Igual que el sistema' },
  light: { en: 'Light', es: 'Clara' },
  dark: { en: 'Dark', es: 'Oscura' },
} satisfies Texts;

export const PROFILE_TEXTS = {
  nameTitle: { en: 'Your name', es: 'Tu nombre' },
  defaultTaxId: { en: 'Default tax ID', es: 'RFC predeterminado' },
  taxId: { en: 'Tax ID (RFC)', es: 'RFC' },
  taxIdHint: {
    en: 'Filled in when you add yourself to an envelope.',
    es: 'Se usa cuando te agregas a un sobre.',
  },
  notSet: { en: 'Not set', es: 'Sin registrar' },
  noticesBlocked: {
    en: 'Blocked by this device. News still reaches the Notifications tab',
    es: 'Este dispositivo las bloquea. Las novedades siguen llegando a Notificaciones',
  },
  language: { en: 'Language', es: 'Idioma' },
  mailInOtherLanguage: { en: 'Your mail is in Spanish', es: 'Tus correos van en inglés' },
  appearance: { en: 'Appearance', es: 'Apariencia' },
  help: { en: 'Help', es: 'Ayuda' },
  about: { en: 'About and privacy', es: 'Lacre y tu privacidad' },
  signOut: { en: 'Sign out', es: 'Cerrar sesión' },
  downloadData: { en: 'Download my data', es: 'Descargar mis datos' },
  downloadDataHint: {
    en: 'Profile, envelopes and evidence, in one ZIP',
    es: 'Perfil, sobres y evidencia, en un ZIP',
  },
  signOutEverywhere: { en: 'Sign out everywhere', es: 'Cerrar sesión en todas partes' },
  signOutEverywhereQuestion: { en: 'Sign out everywhere?', es: '¿Cerrar sesión en todas partes?' },
  signOutEverywhereWarning: {
    en: 'Your session ends on every device, this one too. Each removes your e.firma and downloads when it next connects. Your API tokens and webhooks keep working.',
    es: 'Tu sesión termina en todos tus dispositivos, también en este. Cada uno quita tu e.firma y tus descargas en cuanto se conecte. Tus tokens de API y webhooks siguen funcionando.',
  },
  signOutQuestion: { en: 'Sign out?', es: '¿Cerrar sesión?' },
  signOutWarning: {
    en: 'Your e.firma, downloaded documents and unsent comments and changes will be removed from this device. Your envelopes stay in your account.',
    es: 'Se quitarán de este dispositivo tu e.firma, los documentos descargados y los comentarios y cambios sin enviar. Tus sobres siguen en tu cuenta.',
  },
} satisfies Texts;
