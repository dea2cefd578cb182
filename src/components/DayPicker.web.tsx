import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/contexts/theme';
import { radius, space, TOUCH_TARGET, typography } from '@/theme';
import { Text } from './Text';
import type { DayPickerProps } from './DayPicker';

function calendarDay(moment: Date): string {
  const day = Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate());
  return new Date(day).toISOString().slice(0, 10);
}

export function DayPicker({ label, value, earliest, onChange }: DayPickerProps): ReactNode {
  const colors = useColors();
  return (
    <View style={{ gap: space.xs }}>
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
      <input
        type="date"
        required
        aria-label={label}
        defaultValue={calendarDay(value)}
        min={calendarDay(earliest)}
        max="9998-12-31"
        onChange={({ target }) => target.value && onChange(new Date(`${target.value}T12:00`))}
        style={{
          fontFamily: typography.body.fontFamily,
          fontSize: typography.body.fontSize,
          minHeight: TOUCH_TARGET,
          padding: `0 ${space.lg}px`,
          color: colors.text,
          background: colors.card,
          border: `1px solid ${colors.outline}`,
          borderRadius: radius.input,
        }}
      />
    </View>
  );
}
