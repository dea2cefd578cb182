import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useSession } from '@/contexts/account';
import { usePreferences } from '@/contexts/preferences';
import { FORM_FACTOR } from '@/device/form-factor';
import { obeyKeyboard } from '@/device/keyboard';
import { matchSystemControls } from '@/device/system-controls';
import { SignInGuard } from '@/features/sign-in/SignInGuard';
import { opensWithoutSignIn } from '@/routes';
import { palettes, type Colors } from '@/theme';
import { LiveUpdates } from './LiveUpdates';
import { Shell } from './Shell';

// The system's stack slides and swipes, but shows one screen at a time.
const HAS_NATIVE_STACK = process.env.EXPO_OS !== 'web' && FORM_FACTOR === 'phone';

function navigationTheme(base: Theme, { screen, card, text, hairline, primary }: Colors): Theme {
  return {
    ...base,
    colors: { ...base.colors, background: screen, card, text, border: hairline, primary },
  };
}

const NAVIGATION_THEMES = {
  light: navigationTheme(DefaultTheme, palettes.light),
  dark: navigationTheme(DarkTheme, palettes.dark),
};

export function RootStack(): ReactNode {
  const { user } = useSession();
  const { appearance, scheme, locale } = usePreferences();

  useEffect(
    () => matchSystemControls({ appearance, scheme, locale }),
    [appearance, scheme, locale],
  );
  useEffect(() => obeyKeyboard(), []);
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].screen), [scheme]);

  return (
    <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false }}
        layout={({ state, descriptors, children }) =>
          HAS_NATIVE_STACK ? <>{children}</> : <Shell stack={state.routes} screens={descriptors} />
        }
        screenLayout={({ route, children }) =>
          opensWithoutSignIn(route.name) ? children : <SignInGuard>{children}</SignInGuard>
        }
      />
      {user && <LiveUpdates key={user.id} />}
    </ThemeProvider>
  );
}
