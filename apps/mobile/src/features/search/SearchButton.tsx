import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

export function SearchButton(): ReactNode {
  const { t } = useTranslation('search');
  return (
    <IconButton
      icon="magnify"
      color="onHeader"
      label={t('title')}
      onPress={() => router.push('/search')}
    />
  );
}
