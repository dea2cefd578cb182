export { RootLayout as default } from '@/screens/root/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/screens/root/CrashScreen';

// A screen that a link opens has the Inbox behind it.
export const unstable_settings = { anchor: '(tabs)' };
