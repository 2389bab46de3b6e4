import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnPostLoader } from '@/features/post/OwnPostLoader';

import { ProviderForm } from './ProviderForm';
import { useProvider } from './useProvider';

export function EditProviderScreen(): ReactNode {
  const { t } = useTranslation('provider');
  const query = useProvider(useLocalSearchParams<{ id: string }>().id);
  return (
    <OwnPostLoader title={t('form.editTitle')} query={query}>
      {(provider) => <ProviderForm provider={provider} />}
    </OwnPostLoader>
  );
}
