import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { useLanguage } from '@/i18n/useLanguage';

/** Labels content that is not in the reader's language. */
export function LanguageBadge({ language }: { language: Language }): ReactNode {
  const { t } = useTranslation('news', { keyPrefix: 'translation' });
  if (useLanguage() === language) {
    return null;
  }
  return <Badge tone="news" icon="translate" label={t(`onlyIn.${language}`)} />;
}
