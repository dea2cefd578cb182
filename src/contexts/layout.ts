import { createContext, use } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { FORM_FACTOR } from '@/device/form-factor';
import { breakpoints } from '@/theme';

/** One column; a list beside what it has open; or those two beside a rail. */
export type Layout = 'column' | 'split' | 'rail';

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  // A phone on its side is wide enough for two panes, and too low for them.
  if (FORM_FACTOR === 'phone' || width < breakpoints.split) return 'column';
  // An iPad keeps the system's tabs, which lay themselves out for its width.
  return width < breakpoints.rail || Platform.OS === 'ios' ? 'split' : 'rail';
}

export const PaneWidth = createContext<number | null>(null);

/** The width that this screen has to itself. */
export function usePaneWidth(): number {
  const { width } = useWindowDimensions();
  return use(PaneWidth) ?? width;
}

/** Whether `Screen` shows its `aside`. */
export function useRoomForAside(): boolean {
  const isWide = usePaneWidth() >= breakpoints.aside;
  return useLayout() !== 'column' && isWide;
}
