import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useColors } from '@/contexts/theme';
import { typography, type Tone } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  center?: boolean;
}

export function Text({ variant = 'body', tone, center, style, ...rest }: Props): ReactNode {
  const color = useColors()[tone ?? 'text'];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles.fitting, styles[variant], { color }, center && styles.center, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  // As on a phone. A browser would keep a long unbroken name whole, and push its neighbours out.
  fitting: { minWidth: 0, maxWidth: '100%', flexShrink: 0 },
  center: { textAlign: 'center' },
});
