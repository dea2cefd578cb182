import type { NoticePermission, Notices } from './notices';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;

// Phones' browsers show notifications only through a service worker and a push service.
const supported = 'Notification' in window && !/Android/.test(navigator.userAgent);

const openListeners = new Set<(envelopeId: string) => void>();
const shown = new Set<Notification>();

async function permission(): Promise<NoticePermission> {
  return supported ? PERMISSIONS[Notification.permission] : 'denied';
}

export const notices: Notices = {
  permission,
  async requestPermission() {
    if (supported) await Notification.requestPermission();
    return permission();
  },
  async show({ id, envelopeId, title, body }) {
    const notice = new Notification(title, { body, tag: id });
    shown.add(notice);
    notice.onclose = () => shown.delete(notice);
    notice.onclick = () => {
      window.focus();
      notice.close();
      openListeners.forEach(open => open(envelopeId));
    };
  },
  onOpen(open) {
    openListeners.add(open);
    return () => void openListeners.delete(open);
  },
  clear: async () => shown.forEach(notice => notice.close()),
};
