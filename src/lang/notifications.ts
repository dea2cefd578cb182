import { plural, type Texts } from './texts';

export const NOTIFICATIONS_TEXTS = {
  unread: { en: 'Unread', es: 'Sin leer' },
  olderUnread: (count: number) => ({
    en: `${plural(count, 'older notification is', 'older notifications are')} unread, further down.`,
    es: `Más abajo hay ${plural(count, 'notificación anterior', 'notificaciones anteriores')} sin leer.`,
  }),
  markAllRead: { en: 'Mark all as read', es: 'Marcar todas como leídas' },
  empty: { en: 'No news yet', es: 'Aún no hay novedades' },
  emptyHelp: {
    en: 'When someone sends, opens, comments on or signs one of your envelopes, you will see it here.',
    es: 'Cuando alguien envíe, abra, comente o firme uno de tus sobres, lo verás aquí.',
  },
  offer: {
    en: 'Get a notice on this device when it is your turn.',
    es: 'Recibe un aviso en este dispositivo cuando sea tu turno.',
  },
  allow: { en: 'Allow notices', es: 'Permitir avisos' },
} satisfies Texts;
