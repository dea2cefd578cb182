import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadCount } from '@/api/feed';
import { useTeams } from '@/api/teams';
import { Button } from '@/components/Button';
import { SealMark } from '@/components/SealMark';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { TeamSwitch } from '@/features/teams/TeamSwitch';
import { useCurrentTeam } from '@/features/teams/use-current-team';
import { INBOX_TEXTS } from '@/lang/inbox';
import { NAVIGATION_TEXTS } from '@/lang/navigation';
import { routes } from '@/routes';
import { paneWidths, space, TOUCH_TARGET } from '@/theme';
import { sectionOf, type StackRoute } from './panes';
import { RailItem } from './RailItem';

/** In a wide window, it takes the place of the tab bar and stays beside every screen. */
export function Rail({ stack }: { stack: StackRoute[] }): ReactNode {
  const t = useTexts(NAVIGATION_TEXTS);
  const { newEnvelope } = useTexts(INBOX_TEXTS);
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const unread = useUnreadCount();
  const [firstTeam] = useTeams();
  const team = useCurrentTeam() ?? firstTeam;
  const pushed = stack.length > 1;
  const section = sectionOf(stack);
  // Each is one step, so that a screen with unsaved work can hold it back.
  const go = (href: Href): void => (pushed ? router.dismissTo(href) : router.navigate(href));
  const startDraft = (): void => router[pushed ? 'replace' : 'navigate'](routes.newDraft);

  return (
    <View role="navigation" style={[styles.rail, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <SealMark size={32} />
          <Text variant="title">Lacre</Text>
        </View>
        <TeamSwitch look="card" />
        <Button icon="add" label={newEnvelope} onPress={startDraft} />
        <View style={styles.items}>
          <RailItem
            icon="file-tray"
            label={t.inbox}
            current={section === 'index'}
            onPress={() => go(routes.inbox)}
          />
          <RailItem
            icon="notifications"
            label={t.notifications}
            unread={unread}
            current={section === 'notifications'}
            onPress={() => go(routes.notifications)}
          />
          <RailItem
            icon="copy"
            label={t.templates}
            current={section === 'template'}
            onPress={() => go(routes.templates)}
          />
          {team && (
            <RailItem
              icon="people"
              label={t.team}
              current={section === 'team'}
              onPress={() => go(routes.team(team.id))}
            />
          )}
          <RailItem
            icon="person-circle"
            label={t.profile}
            current={section === 'profile'}
            onPress={() => go(routes.profile)}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  rail: { width: paneWidths.rail, borderRightWidth: 1, borderRightColor: colors.hairline },
  content: { gap: space.md, paddingHorizontal: space.md, paddingVertical: space.sm },
  brand: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  items: { gap: space.xs },
}));
