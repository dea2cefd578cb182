import { useState } from 'react';
import { Animated, type ViewStyle } from 'react-native';
import type { DragOffset } from './drag-offset-shape';

const GLIDE = { toValue: 0, duration: 300, useNativeDriver: false };

export const DraggedView = Animated.View;

export function useDragOffset(shift = 0): DragOffset<Animated.WithAnimatedValue<ViewStyle>> {
  const [dragged] = useState(() => new Animated.Value(0));
  return {
    style: { transform: [{ translateY: dragged }, { translateY: shift }] },
    moveTo: distance => dragged.setValue(distance),
    glideBack: () => Animated.timing(dragged, GLIDE).start(),
  };
}
