import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/theme';
import { keyboardPart } from '@/device/keyboard';
import { CONTROL_HEIGHT, opacity, radius, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ground: 'fill', edge: 'fill', ink: 'onFill' },
  secondary: { ground: 'card', edge: 'hairline', ink: 'primary' },
  /** Leads to something that cannot be undone. */
  danger: { ground: 'card', edge: 'hairline', ink: 'bad' },
  /** Does it. */
  destructive: { ground: 'badFill', edge: 'badFill', ink: 'onFill' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof LOOKS;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button and says why, above it. */
  disabledReason?: string | null;
  accessibilityLabel?: string;
}

export function Button(props: Props): ReactNode {
  const { label, onPress, icon, variant = 'primary', busy = false, disabledReason } = props;
  const colors = useColors();
  const { ground, edge, ink } = LOOKS[variant];
  const disabled = Boolean(props.disabled || disabledReason);

  return (
    <View style={styles.frame}>
      {disabledReason ? (
        <Text variant="caption" tone="neutral" center aria-live="polite">
          {disabledReason}
        </Text>
      ) : null}
      <Touchable
        {...(variant === 'primary' && keyboardPart('main-button'))}
        role="button"
        aria-label={props.accessibilityLabel ?? label}
        aria-busy={busy}
        disabled={disabled || busy}
        onPress={onPress}
        style={({ pressed }) => [
          styles.button,
          { backgroundColor: colors[ground], borderColor: colors[edge] },
          pressed && { opacity: opacity.pressed },
          disabled && { opacity: opacity.disabled },
        ]}
      >
        {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
        {!busy && icon && <Icon name={icon} size={20} color={colors[ink]} />}
        <Text variant="strong" center style={[styles.label, { color: colors[ink] }]}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm },
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg + space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
