import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { opacity, radius, space, TOUCH_TARGET, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  tone?: Tone;
  icon?: IconName;
  disabled?: boolean;
  repeatable?: boolean;
  accessibilityLabel?: string;
}

export function TextButton(props: Props): ReactNode {
  const { label, onPress, tone = 'primary', icon, disabled, accessibilityLabel = label } = props;
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      repeatable={props.repeatable}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
      ]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.input,
    outlineOffset: -2,
  },
  label: { flexShrink: 1 },
});
