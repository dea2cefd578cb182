import type { NativeTouchEvent } from 'react-native';
import { DOUBLE_TAP, type Tap } from './double-tap-reach';

let first: NativeTouchEvent | undefined;

/** Goes by the touches' own times, since the first tap's work may hold up the second's handler. */
export function isSecondTap(tap: Tap): boolean {
  if (!first || !tap?.nativeEvent) return false;
  const { timestamp, pageX, pageY } = tap.nativeEvent;
  const distance = Math.max(Math.abs(pageX - first.pageX), Math.abs(pageY - first.pageY));
  return timestamp - first.timestamp < DOUBLE_TAP.ms && distance <= DOUBLE_TAP.reach;
}

export function ignoreSecondTap(tap: Tap): void {
  first = tap?.nativeEvent;
}
