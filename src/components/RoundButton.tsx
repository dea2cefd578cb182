import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useColors } from '@/contexts/theme';
import { badgeText } from '@/lang/texts';
import { opacity, radius, space, TOUCH_TARGET } from '@/theme';
import { Glass } from './Glass';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'glass' | 'primary';
  disabled?: boolean;
  repeatable?: boolean;
  badge?: number;
}

export function RoundButton(props: Props): ReactNode {
  const { icon, label, onPress, variant, disabled, repeatable, badge } = props;
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      repeatable={repeatable}
      onPress={onPress}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {variant === 'primary' ? (
        <View style={[styles.disc, styles.filled]}>
          <Icon name={icon} size={24} color={colors.onFill} />
        </View>
      ) : (
        <Glass style={styles.disc}>
          <Icon name={icon} />
        </Glass>
      )}
      {badge ? (
        <View style={[styles.badge, styles.filled]}>
          <Text variant="tag" maxFontSizeMultiplier={1} style={{ color: colors.onFill }}>
            {badgeText(badge)}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  target: { borderRadius: radius.full },
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.fill },
  // Glass stops refracting under an opacity, so a press shrinks it instead.
  pressed: { transform: [{ scale: 0.92 }] },
  disabled: { opacity: opacity.disabled },
  badge: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 19,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.full,
  },
}));
