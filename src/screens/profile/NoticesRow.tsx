import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { Toggle } from '@/components/Toggle';
import { usePreferences } from '@/contexts/preferences';
import { NAVIGATION_TEXTS } from '@/lang/navigation';
import { PROFILE_TEXTS } from '@/lang/profile';
import { useTexts } from '@/lang/use-texts';
import { useNoticePermission } from '@/screens/notifications/use-notice-permission';

export function NoticesRow(): ReactNode {
  const t = useTexts(PROFILE_TEXTS);
  const { notifications } = useTexts(NAVIGATION_TEXTS);
  const { notices, choose } = usePreferences();
  const { status, request } = useNoticePermission();
  return (
    <Row
      icon="notifications-outline"
      title={notifications}
      subtitle={notices && status === 'denied' ? t.noticesBlocked : null}
      trailing={
        <Toggle
          label={notifications}
          on={notices && status !== 'undetermined'}
          onChange={on => {
            choose({ notices: on });
            if (on) void request();
          }}
        />
      }
    />
  );
}
