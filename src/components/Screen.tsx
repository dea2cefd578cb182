import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '@/contexts/language';
import { useColors } from '@/contexts/theme';
import { useSystemBack } from '@/device/use-system-back';
import { COMMON_TEXTS } from '@/lang/common';
import { space, TOUCH_TARGET } from '@/theme';
import { Frame, layout } from './Frame';
import { RoundButton } from './RoundButton';
import { Text } from './Text';
import { useGoBack } from './use-go-back';
import { useRefreshControl } from './use-refresh-control';

const LEADING_ICONS = { back: 'chevron-back', close: 'close' } as const;

interface Props {
  /** Without one, the round buttons float over the content, beside its Hero. */
  title?: string;
  leading?: 'back' | 'close' | 'none';
  /** In place of going back, by the screen's button or Android's. */
  onLeave?: () => void;
  actions?: ReactNode;
  /** Pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** When false, the children fill the screen, with no padding. */
  scroll?: boolean;
  /** Uses a wide window whole. */
  wide?: boolean;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

/** A screen that is pushed over the tabs. */
export function Screen(props: Props): ReactNode {
  const { title, leading = 'back', actions, footer, scroll = true, wide, children } = props;
  const t = useTexts(COMMON_TEXTS);
  const goBack = useGoBack();
  useSystemBack(props.onLeave);
  const refreshControl = useRefreshControl(props.onRefresh);
  const aboveHomeBar = { paddingBottom: useSafeAreaInsets().bottom + space.lg };
  const column = [layout.column, wide && styles.wide];
  const floating = scroll && !title;

  // Content that scrolls under the footer needs an edge to disappear behind.
  const [roomHeight, setRoomHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const colors = useColors();
  const overflows = !scroll || contentHeight > roomHeight + 1;
  const edge = { borderTopColor: overflows ? colors.hairline : 'transparent' };

  return (
    <Frame>
      <View style={styles.fill}>
        <View style={floating && styles.floating}>
          <View style={[column, styles.bar]}>
            <View style={styles.side}>
              {leading !== 'none' && (
                <RoundButton
                  icon={LEADING_ICONS[leading]}
                  label={t[leading]}
                  onPress={props.onLeave ?? goBack}
                />
              )}
            </View>
            {title ? (
              <Text role="heading" variant="strong" center numberOfLines={2} style={styles.fill}>
                {title}
              </Text>
            ) : null}
            <View style={styles.side}>{actions}</View>
          </View>
        </View>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onLayout={event => setRoomHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setContentHeight(height)}
            contentContainerStyle={[
              column,
              styles.content,
              floating && styles.underButtons,
              !footer && aboveHomeBar,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill, styles.unpadded]}>{children}</View>
        )}
      </View>
      {footer ? <View style={[column, styles.footer, edge, aboveHomeBar]}>{footer}</View> : null}
    </Frame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wide: { maxWidth: '100%' },
  unpadded: { paddingHorizontal: 0 },
  floating: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingVertical: space.md,
    pointerEvents: 'box-none',
  },
  side: { minWidth: TOUCH_TARGET, flexDirection: 'row', gap: space.sm },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  underButtons: { paddingTop: space.xxl },
  footer: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1 },
});
