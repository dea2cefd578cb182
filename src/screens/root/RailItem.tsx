import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { NAVIGATION_TEXTS } from '@/lang/navigation';
import { badgeText } from '@/lang/texts';
import { opacity, radius, space, TOUCH_TARGET } from '@/theme';

interface Props {
  icon: 'file-tray' | 'notifications' | 'copy' | 'people' | 'person-circle';
  label: string;
  current: boolean;
  unread?: number;
  onPress: () => void;
}

export function RailItem({ icon, label, current, unread = 0, onPress }: Props): ReactNode {
  const t = useTexts(NAVIGATION_TEXTS);
  const styles = useStyles();
  const tone = current ? 'primary' : 'neutral';
  const badge = badgeText(unread);
  return (
    <Touchable
      role="button"
      aria-label={badge ? `${label} ${badge} ${t.unread}` : label}
      aria-current={current ? 'page' : undefined}
      onPress={onPress}
      style={({ pressed }) => [styles.item, current && styles.current, pressed && styles.pressed]}
    >
      <Icon name={current ? icon : `${icon}-outline`} size={20} tone={tone} />
      <Text variant="label" tone={tone} numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
        {label}
      </Text>
      {badge ? (
        <Text variant="tag" center maxFontSizeMultiplier={1} style={styles.badge}>
          {badge}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  item: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.input,
  },
  current: { backgroundColor: colors.card },
  pressed: { opacity: opacity.pressed },
  label: { flex: 1 },
  badge: {
    minWidth: 19,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    overflow: 'hidden',
    borderRadius: radius.full,
    color: colors.onFill,
    backgroundColor: colors.badFill,
  },
}));
