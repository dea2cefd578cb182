import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';
import { QueryClientProvider } from '@tanstack/react-query';
import { queryClient } from '@/api/query-client';
import { AccountProvider } from '@/contexts/account';
import { PreferencesProvider } from '@/contexts/preferences';
import { store } from '@/store/store';
import { RootStack } from './RootStack';
import { useStartUp } from './use-start-up';

void SplashScreen.preventAutoHideAsync();

/** The `children` wait until the app has started, and draw nothing. */
export function RootLayout({ children }: { children: ReactNode }): ReactNode {
  const restored = useStartUp();

  useEffect(() => {
    if (restored) void SplashScreen.hideAsync();
  }, [restored]);

  if (!restored) return null;
  return (
    <GestureHandlerRootView>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <PreferencesProvider restored={restored.choices}>
            <AccountProvider restored={restored.user}>
              <RootStack />
              {children}
            </AccountProvider>
          </PreferencesProvider>
        </QueryClientProvider>
      </StoreProvider>
    </GestureHandlerRootView>
  );
}
