import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { COMMON_TEXTS } from '@/lang/common';
import { space, TOUCH_TARGET } from '@/theme';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

const LEADING_ICONS = { back: 'chevron-back', close: 'close' } as const;

export type Leading = keyof typeof LEADING_ICONS | 'none';

interface Props {
  title: string | undefined;
  leading: Leading;
  onLeave: () => void;
  actions: ReactNode;
  /** It shares its line with the Hero's disc. */
  floating: boolean;
  /** Content has moved under it, so it needs a ground and an edge. */
  scrolled: boolean;
  column: StyleProp<ViewStyle>;
}

export function ScreenBar(props: Props): ReactNode {
  const { title, leading, onLeave, actions, floating, scrolled, column } = props;
  const t = useTexts(COMMON_TEXTS);
  const styles = useStyles();
  if (floating && leading === 'none' && !actions) return null;
  return (
    <View style={[styles.ground, floating && styles.floating, scrolled && styles.solid]}>
      <View style={[column, styles.bar]}>
        <View style={styles.side}>
          {leading !== 'none' && (
            <RoundButton icon={LEADING_ICONS[leading]} label={t[leading]} onPress={onLeave} />
          )}
        </View>
        {title && (scrolled || !floating) ? (
          <Text
            role="heading"
            aria-hidden={floating}
            variant="strong"
            center
            numberOfLines={floating ? 1 : 2}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </Text>
        ) : null}
        <View style={styles.side}>{actions}</View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  ground: { borderBottomWidth: 1, borderBottomColor: 'transparent' },
  floating: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  solid: {
    backgroundColor: colors.screen,
    borderBottomColor: colors.hairline,
    pointerEvents: 'auto',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingVertical: space.sm,
    pointerEvents: 'box-none',
  },
  side: { minWidth: TOUCH_TARGET, flexDirection: 'row', gap: space.sm },
  title: { flex: 1 },
}));
