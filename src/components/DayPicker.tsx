import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useFormat, useLocale } from '@/contexts/language';
import { useColors, useScheme } from '@/contexts/theme';
import { Card } from './Card';
import { Row } from './Row';

export interface DayPickerProps {
  label: string;
  value: Date;
  earliest: Date;
  /** Gives some moment of the chosen day, in the device's zone. */
  onChange: (day: Date) => void;
}

/** The system's calendar: in place on iOS, as a dialog on Android. */
export function DayPicker({ label, value, earliest, onChange }: DayPickerProps): ReactNode {
  const format = useFormat();
  const look = { locale: useLocale(), themeVariant: useScheme(), accentColor: useColors().primary };
  const choice = {
    value,
    minimumDate: earliest,
    onValueChange: (_: unknown, day: Date) => onChange(day),
  };

  if (Platform.OS === 'ios') {
    return <DateTimePicker {...choice} {...look} aria-label={label} mode="date" display="inline" />;
  }
  return (
    <Card inner>
      <Row
        icon="calendar-outline"
        title={format.date(value)}
        subtitle={label}
        chevron
        onPress={() => DateTimePickerAndroid.open({ ...choice, mode: 'date' })}
      />
    </Card>
  );
}
