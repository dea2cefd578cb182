import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given, Android's back button calls it instead of leaving the screen. */
export function useSystemBack(onBack: (() => void) | false | undefined): void {
  const listening = useIsFocused() && Platform.OS === 'android' && Boolean(onBack);
  const stepBack = useEffectEvent(() => onBack && onBack());

  useEffect(() => {
    if (!listening) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => listener.remove();
  }, [listening]);
}
