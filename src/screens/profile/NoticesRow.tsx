import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { Toggle } from '@/components/Toggle';
import { useTexts } from '@/contexts/language';
import { usePreferences } from '@/contexts/preferences';
import { useNoticePermission } from '@/features/notifications/use-notice-permission';
import { NAVIGATION_TEXTS } from '@/lang/navigation';
import { PROFILE_TEXTS } from '@/lang/profile';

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
