import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { ignoreSecondTap, isSecondTap } from '@/device/double-tap';
import type { Tap } from '@/device/double-tap-reach';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  /** For a control that people tap in quick succession, such as Undo or zoom. */
  repeatable?: boolean;
}

/**
 * A double tap counts once. Its second half would land on whatever the first has put under the
 * finger: a sheet's Confirm, a Stop button, the screen before.
 */
export function oncePerDoubleTap(onPress: () => void, repeatable = false): (tap?: Tap) => void {
  return tap => {
    if (isSecondTap(tap)) return;
    if (!repeatable) ignoreSecondTap(tap);
    onPress();
  };
}

/** What every control is built on. */
export function Touchable({ onPress, repeatable, ...rest }: Props): ReactNode {
  return <Pressable {...rest} onPress={oncePerDoubleTap(onPress, repeatable)} />;
}
