import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** False in the background, or in a hidden browser tab. */
export function useAppInView(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
