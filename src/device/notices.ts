import * as Notifications from 'expo-notifications';

export type NoticePermission = 'granted' | 'denied' | 'undetermined';

export interface DeviceNotice {
  id: string;
  envelopeId: string;
  title: string;
  body: string;
}

/** The system's own notifications, raised by the app: no push service takes part. */
export interface Notices {
  permission: () => Promise<NoticePermission>;
  requestPermission: () => Promise<NoticePermission>;
  show: (notice: DeviceNotice) => Promise<void>;
  /** Reports each tapped notice until the returned function is called. */
  onOpen: (open: (envelopeId: string) => void) => () => void;
  clear: () => Promise<void>;
}

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function permissionOf({
  granted,
  canAskAgain,
}: Notifications.PermissionResponse): NoticePermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const notices: Notices = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  requestPermission: async () => permissionOf(await Notifications.requestPermissionsAsync()),
  async show({ id, envelopeId, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { envelopeId } },
      trigger: null,
    });
  },
  onOpen(open) {
    function follow(response: Notifications.NotificationResponse | null): void {
      const envelopeId = response?.notification.request.content.data?.envelopeId;
      if (typeof envelopeId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(envelopeId);
    }
    // The tap that started the app came before anyone listened.
    follow(Notifications.getLastNotificationResponse());
    const listener = Notifications.addNotificationResponseReceivedListener(follow);
    return () => listener.remove();
  },
  clear: () => Notifications.dismissAllNotificationsAsync(),
};
