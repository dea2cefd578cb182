import type { Texts } from './texts';

export const NAVIGATION_TEXTS = {
  inbox: { en: 'Inbox', es: 'Bandeja' },
  notifications: { en: 'Notifications', es: 'Notificaciones' },
  profile: { en: 'Profile', es: 'Perfil' },
  templates: { en: 'Templates', es: 'Plantillas' },
  team: { en: 'Team', es: 'Equipo' },
  opensHere: {
    en: 'The envelope that you choose opens here',
    es: 'Aquí se abre el sobre que elijas',
  },
  unread: { en: 'unread', es: 'sin leer' },
  notFound: { en: 'There is nothing at this address', es: 'No hay nada en esta dirección' },
  checkTheLink: {
    en: 'The link may be incomplete. Every envelope that you take part in is in your Inbox.',
    es: 'Puede que el enlace esté incompleto. Todos los sobres en los que participas están en tu bandeja.',
  },
  goToInbox: { en: 'Go to the Inbox', es: 'Ir a la bandeja' },
} satisfies Texts;
