import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useColors } from '@/contexts/theme';
import { FLOATING_SHADOW } from '@/theme';

/** The ground of a floating control. Only iOS has glass, so elsewhere it is a raised card. */
export function Glass({ style, children }: ViewProps): ReactNode {
  const ground = { backgroundColor: useColors().card, boxShadow: FLOATING_SHADOW };
  return <View style={[style, ground]}>{children}</View>;
}
