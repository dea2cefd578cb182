import { useQuery } from '@tanstack/react-query';
import { use } from 'react';
import { NotificationChannelContext } from '@/contexts/notification-channel';
import { notices, type NoticePermission } from '@/device/notices';

interface Permission {
  status: NoticePermission | undefined;
  request: () => Promise<void>;
}

/** Read again on each return to the app, since it is changed in the system's settings. */
export function useNoticePermission(): Permission {
  const channel = use(NotificationChannelContext);
  const { data, refetch } = useQuery({
    queryKey: ['notice-permission'],
    queryFn: () => channel.permission(),
    networkMode: 'always',
  });
  return {
    status: data,
    async request() {
      await notices.requestPermission();
      await refetch();
    },
  };
}
