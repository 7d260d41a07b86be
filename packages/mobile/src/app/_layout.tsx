export { RootLayout as default } from '@/components/shell/RootLayout';

// A deep link opens on top of the tabs, so Back always leads somewhere.
export const unstable_settings = { anchor: '(tabs)' };
