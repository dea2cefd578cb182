import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useColors } from '@/contexts/theme';

export interface ToggleProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function Toggle({ label, on, onChange }: ToggleProps): ReactNode {
  const colors = useColors();
  return (
    <Switch
      aria-label={label}
      value={on}
      onValueChange={onChange}
      thumbColor={colors.onFill}
      trackColor={{ true: colors.fill, false: colors.outline }}
    />
  );
}
