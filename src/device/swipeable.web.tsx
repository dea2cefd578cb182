import type { ComponentPropsWithRef, ReactNode } from 'react';
import { Swipeable as AnimatedSwipeable } from 'react-native-gesture-handler';

/** The version that needs no Reanimated. */
export function Swipeable(props: ComponentPropsWithRef<typeof AnimatedSwipeable>): ReactNode {
  return <AnimatedSwipeable {...props} useNativeAnimations={false} />;
}
