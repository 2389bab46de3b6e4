import { useColorScheme } from 'react-native';

import { usePreferences } from '@/session/preferences';

import { type ColorName, darkColors, lightColors } from './colors';

export function useThemeName(): 'light' | 'dark' {
  const preference = usePreferences((state) => state.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return preference === 'system' ? systemTheme : preference;
}

/** Color values for components outside Tamagui. Tamagui components take the color's name. */
export function useColors(): Record<ColorName, string> {
  return useThemeName() === 'dark' ? darkColors : lightColors;
}
