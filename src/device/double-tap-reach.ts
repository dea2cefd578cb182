import type { GestureResponderEvent } from 'react-native';

/** A tap this soon after another, and this near it in points, is the second half of a double tap. */
export const DOUBLE_TAP = { ms: 500, reach: 28 };

/** A press by keyboard or screen reader comes with no event, or with one that has no place. */
export type Tap = Partial<GestureResponderEvent> | undefined;
