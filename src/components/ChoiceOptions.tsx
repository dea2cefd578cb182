import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/contexts/theme';
import { haptics } from '@/device/haptics';
import { opacity, radius, TOUCH_TARGET } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One value out of a few. */
export interface ChoiceProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

interface Props<Value> extends ChoiceProps<Value> {
  look: Record<'group' | 'target' | 'pill', StyleProp<ViewStyle>>;
}

/** A radio group of pills, the chosen one filled. Segmented and Chips give it its look. */
export function ChoiceOptions<Value>(props: Props<Value>): ReactNode {
  const { label, options, value, onChange, disabled, look } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[look.group, disabled && styles.disabled]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            aria-label={option.accessibilityLabel ?? option.label}
            disabled={disabled}
            onPress={() => {
              haptics.selection();
              onChange(option.value);
            }}
            style={({ pressed }) => [styles.target, look.target, pressed && styles.pressed]}
          >
            <View style={[styles.pill, look.pill, chosen && styles.chosen]}>
              <Text variant="label" tone="neutral" center style={chosen && styles.chosenLabel}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    borderRadius: radius.full,
    outlineOffset: -2,
  },
  pill: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.full },
  chosen: { backgroundColor: colors.fill, borderColor: colors.fill },
  chosenLabel: { color: colors.onFill },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
