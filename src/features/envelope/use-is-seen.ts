import { useIsFocused } from 'expo-router';
import { useAppInView } from '@/api/use-online';

/** False under another screen, and in an app or a browser's tab that is in the background. */
export function useIsSeen(): boolean {
  const focused = useIsFocused();
  return useAppInView() && focused;
}
