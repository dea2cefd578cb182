import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useColors, useScheme } from '@/contexts/theme';

export function Glass({ style, children }: ViewProps): ReactNode {
  const scheme = useScheme();
  const edge = { overflow: 'hidden', borderWidth: 1, borderColor: useColors().hairline } as const;
  return isLiquidGlassAvailable() ? (
    <GlassView isInteractive colorScheme={scheme} style={style}>
      {children}
    </GlassView>
  ) : (
    <BlurView intensity={80} tint={scheme} style={[style, edge]}>
      {children}
    </BlurView>
  );
}
