import type { ReactNode } from 'react';
import type { ColorValue } from 'react-native';
import { useColors } from '@/contexts/theme';
import { Ionicons } from '@/device/icon-set';
import type { Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_SIZE = 22;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: ColorValue;
}

/** Hidden from screen readers: the words beside an icon, or its button's label, speak for it. */
export function Icon({ name, size = ICON_SIZE, tone, color }: Props): ReactNode {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone ?? 'text']} />;
}
