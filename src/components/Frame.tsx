import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/contexts/theme';
import { COLUMN_WIDTH, space } from '@/theme';
import { OfflineBanner } from './OfflineBanner';

/** What every screen stands on: clear of the status bar and the keyboard, with the offline banner. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useColors().screen;
  const focused = useIsFocused();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={{ flex: 1, backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {focused && <OfflineBanner />}
      {children}
    </KeyboardAvoidingView>
  );
}

export const layout = StyleSheet.create({
  /** The full width of a phone, and a centred column on anything wider. */
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
});
