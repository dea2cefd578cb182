import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { useTexts } from '@/contexts/language';
import { useLayout, usePaneWidth } from '@/contexts/layout';
import { useIsListShown } from '@/contexts/open-beside';
import { useColors } from '@/contexts/theme';
import { NAVIGATION_TEXTS } from '@/lang/navigation';
import { COLUMN_WIDTH, fonts, ROW_HEIGHT, space, typography } from '@/theme';
import { useTabs } from './use-tabs';

// Unlike `display`, it keeps a list's size and place. React Native's types lack it.
const COVERED = { flex: 1, visibility: 'hidden' };

/** The navigator only covers the other tabs, and the keyboard would still reach them. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  return <View style={useIsListShown() ? { flex: 1 } : COVERED}>{children}</View>;
}

/** A browser has no native tab bar, so it gets a drawn one. */
export function TabsLayout(): ReactNode {
  const t = useTexts(NAVIGATION_TEXTS);
  const colors = useColors();
  const tabs = useTabs();
  const { bottom } = useSafeAreaInsets();
  const width = usePaneWidth();
  const hasRail = useLayout() === 'rail';
  return (
    <Tabs
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.neutral,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.tag,
        tabBarBadgeStyle: {
          fontFamily: fonts.semibold,
          fontSize: 11,
          color: colors.onFill,
          backgroundColor: colors.badFill,
        },
        tabBarStyle: {
          display: hasRail ? 'none' : 'flex',
          height: ROW_HEIGHT + space.xs + bottom,
          paddingHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2),
        },
      }}
    >
      {tabs.map(({ route, label, icon, badge }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: label,
            tabBarBadge: badge,
            tabBarAccessibilityLabel: badge ? `${badge} ${label} ${t.unread}` : label,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
