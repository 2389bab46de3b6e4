import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/generated';

/** The current language. The component renders again when it changes. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'es' ? 'es' : 'en';
}
