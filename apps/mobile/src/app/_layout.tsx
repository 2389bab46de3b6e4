export { RootLayout as default } from '@/shell/RootLayout';

/** Puts the tabs under a screen that a link opens, so that Back returns to them. */
export const unstable_settings = { anchor: '(tabs)' };
