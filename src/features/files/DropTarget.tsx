import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { DropArea, type DropAreaProps } from './DropArea';

/** Takes the files that are dropped anywhere in the window while its screen is in front. */
export function DropTarget({ active = true, ...props }: DropAreaProps): ReactNode {
  return <DropArea {...props} active={useIsFocused() && active} />;
}
