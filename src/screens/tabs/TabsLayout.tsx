import Ionicons from '@expo/vector-icons/Ionicons';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useLayout } from '@/contexts/layout';
import { useColors } from '@/contexts/theme';
import { fonts, tint } from '@/theme';
import { useTabs } from './use-tabs';

const { Trigger } = NativeTabs;

export function TabsLayout(): ReactNode {
  const colors = useColors();
  const hasRail = useLayout() === 'rail';
  const tabs = useTabs();
  return (
    <NativeTabs
      hidden={hasRail}
      backgroundColor={colors.card}
      tintColor={colors.primary}
      iconColor={{ default: colors.neutral, selected: colors.primary }}
      labelStyle={{
        default: { fontFamily: fonts.semibold, color: colors.neutral },
        selected: { fontFamily: fonts.semibold, color: colors.primary },
      }}
      indicatorColor={tint(colors.primary)}
      badgeBackgroundColor={colors.badFill}
      badgeTextColor={colors.onFill}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {tabs.map(({ route, label, icon, symbol, badge }) => (
        <Trigger
          key={route}
          name={route}
          // On iOS the screens clear the bar themselves: see useColumnAboveTabBar.
          disableAutomaticContentInsets={Platform.OS === 'ios'}
        >
          {Platform.OS === 'ios' ? (
            <Trigger.Icon sf={{ default: symbol, selected: `${symbol}.fill` }} />
          ) : (
            <Trigger.Icon src={<Trigger.VectorIcon family={Ionicons} name={icon} />} />
          )}
          <Trigger.Label>{label}</Trigger.Label>
          <Trigger.Badge hidden={!badge}>{badge}</Trigger.Badge>
        </Trigger>
      ))}
    </NativeTabs>
  );
}
