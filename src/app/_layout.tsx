import type { ReactNode } from 'react';
import { KeepLaterScreens } from '@/later-screens/KeepLaterScreens';
import { RootLayout } from '@/screens/root/RootLayout';

export { CrashScreen as ErrorBoundary } from '@/screens/root/CrashScreen';

// A screen that a link opens has the Inbox behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function Root(): ReactNode {
  return (
    <RootLayout>
      <KeepLaterScreens />
    </RootLayout>
  );
}
