export { AppShell as default } from '@/components/shell/AppShell';
export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

/** A deep link opens above the tabs, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };
