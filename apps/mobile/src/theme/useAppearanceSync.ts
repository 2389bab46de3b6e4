import { useEffect } from 'react';

import { useServices } from '@/services';
import { usePreferences } from '@/session/preferences';

/** Applies the theme preference to what the platform draws: the keyboard, pickers and dialogs. */
export function useAppearanceSync(): void {
  const { appearance } = useServices();
  const theme = usePreferences((state) => state.theme);
  useEffect(() => {
    appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [appearance, theme]);
}
