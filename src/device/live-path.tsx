import type { ReactNode } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

export { useSharedValue as useLiveValue } from 'react-native-reanimated';
export { scheduleOnRN as callFromGesture } from 'react-native-worklets';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props<Value> extends PathProps {
  value: SharedValue<Value>;
  /** A worklet. */
  pathOf: (value: Value) => string;
}

/** A path that follows a gesture's value on the UI thread. */
export function LivePath<Value>({ value, pathOf, ...pen }: Props<Value>): ReactNode {
  const path = useAnimatedProps(() => ({ d: pathOf(value.get()) || 'M0 0' }));
  return <AnimatedPath {...pen} animatedProps={path} />;
}
