export { RootLayout as default } from '@/screens/root/RootLayout';
export { RootErrorBoundary as ErrorBoundary } from '@/screens/root/ScreenErrorBoundary';

// Puts the tabs under a screen that a link opens, so that Back leads somewhere.
export const unstable_settings = { anchor: '(tabs)' };
