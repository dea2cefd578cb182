import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageTitle } from '@/device/page-title';
import { space, TOUCH_TARGET } from '@/theme';
import { Frame, layout } from './Frame';
import { Text } from './Text';

interface Props {
  title: string;
  /** The actions take the title's line, as a search field does. */
  hideTitle?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, hideTitle, actions, children }: Props): ReactNode {
  usePageTitle(title);
  return (
    <Frame>
      <View style={[layout.column, styles.bar]}>
        {!hideTitle && (
          <Text
            role="heading"
            variant="display"
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.title}
          >
            {title}
          </Text>
        )}
        {actions}
      </View>
      {children}
    </Frame>
  );
}

/** The column of whatever ends at the tab bar, which on iOS floats over the screen. */
export function useColumnAboveTabBar(): StyleProp<ViewStyle> {
  const { bottom } = useSafeAreaInsets();
  return [layout.column, { paddingBottom: space.lg + (Platform.OS === 'ios' ? bottom : 0) }];
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: space.sm,
  },
  title: { flex: 1 },
});
