import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { isSavedCopy, useFeed, useOlderEvents } from '@/api/feed';
import { useOnline } from '@/api/use-online';
import { EmptyState } from '@/components/EmptyState';
import { ListEnd } from '@/components/ListEnd';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { TabScreen, useColumnAboveTabBar } from '@/components/TabScreen';
import { TextButton } from '@/components/TextButton';
import { useRefreshControl } from '@/components/use-refresh-control';
import { useTexts } from '@/contexts/language';
import { usePreferences } from '@/contexts/preferences';
import { useNoticePermission } from '@/features/notifications/use-notice-permission';
import { NAVIGATION_TEXTS } from '@/lang/navigation';
import { NOTIFICATIONS_TEXTS } from '@/lang/notifications';
import { space } from '@/theme';
import { EventRow } from './EventRow';
import { OlderUnreadNotice } from './OlderUnreadNotice';
import { useMarkReadWhileVisible } from './use-mark-read-while-visible';

const EVENTS_AT_A_TIME = 50;

export function NotificationsScreen(): ReactNode {
  const t = useTexts(NOTIFICATIONS_TEXTS);
  const { notifications } = useTexts(NAVIGATION_TEXTS);
  const column = useColumnAboveTabBar();
  const online = useOnline();
  const feed = useFeed();
  const older = useOlderEvents();
  // More may have arrived while the app was open, and what is listed gets marked read.
  const [listedCount, setListedCount] = useState(EVENTS_AT_A_TIME);
  const { items = [], olderCursor, unreadCount = 0 } = feed.data ?? {};
  const listed = items.slice(-listedCount);
  const hasOlder = Boolean(olderCursor) || items.length > listed.length;
  const olderUnread = hasOlder ? unreadCount - listed.filter(event => event.unread).length : 0;
  const fresh = useMarkReadWhileVisible(isSavedCopy(feed) ? [] : listed);
  const refreshControl = useRefreshControl(feed.refetch);
  const permission = useNoticePermission();
  const offerNotices = usePreferences().notices && permission.status === 'undetermined';

  function loadOlder(): void {
    if (!hasOlder) return;
    const wanted = listed.length + EVENTS_AT_A_TIME;
    setListedCount(wanted);
    if (wanted > items.length && olderCursor && online && !older.isPending)
      older.mutate(olderCursor);
  }

  return (
    <TabScreen title={notifications}>
      <QueryState query={feed}>
        {({ cursor }) => (
          <FlatList
            testID="event-list"
            data={[...listed].reverse()}
            renderItem={({ item }) => (
              <EventRow event={item} unread={item.unread || fresh.has(item.id)} />
            )}
            contentContainerStyle={[column, styles.list]}
            refreshControl={refreshControl}
            onEndReached={() => older.isError || loadOlder()}
            ListHeaderComponentStyle={styles.offer}
            ListHeaderComponent={
              olderUnread > 0 ? (
                <OlderUnreadNotice count={olderUnread} cursor={cursor} />
              ) : offerNotices ? (
                <Notice
                  tone="primary"
                  icon="notifications"
                  message={t.offer}
                  action={<TextButton label={t.allow} onPress={permission.request} />}
                />
              ) : null
            }
            ListEmptyComponent={
              <EmptyState icon="notifications" title={t.empty} message={t.emptyHelp} />
            }
            ListFooterComponent={
              <ListEnd loading={older.isPending} error={older.error} onRetry={loadOlder} />
            }
          />
        )}
      </QueryState>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1 }, offer: { marginBottom: space.md } });
