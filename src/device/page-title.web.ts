import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** Names the browser's tab, and its entry in the history, after the screen on top. */
export function usePageTitle(title: string | undefined): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) document.title = title && title !== 'Lacre' ? `${title} · Lacre` : 'Lacre';
  }, [focused, title]);
}
