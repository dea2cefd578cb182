import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { onEscape } from './keyboard';

type OnBack = (() => void) | false | undefined;

/** While `onBack` is given, Android's back button calls it instead of leaving the screen. */
export function useAndroidBack(onBack: OnBack): void {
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

/** The same, and a keyboard's Escape too. It is for a step back that loses nothing. */
export function useSystemBack(onBack: OnBack): void {
  const listening = useIsFocused() && Boolean(onBack);
  const escape = useEffectEvent(() => onBack && onBack());
  useAndroidBack(onBack);
  useEffect(() => (listening ? onEscape(() => escape()) : undefined), [listening]);
}
