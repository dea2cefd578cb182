import type { ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import type { DragOffset } from './drag-offset-shape';

export const DraggedView = Animated.View;

export function useDragOffset(shift = 0): DragOffset<AnimatedStyle<ViewStyle>> {
  const dragged = useSharedValue(0);
  return {
    style: useAnimatedStyle(() => ({ transform: [{ translateY: dragged.get() + shift }] })),
    moveTo: distance => dragged.set(distance),
    glideBack: () => dragged.set(withTiming(0)),
  };
}
