import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/DetailLayout';

import { ProviderForm } from './ProviderForm';
import { useProvider } from './useProvider';

export function EditProviderScreen(): ReactNode {
  const { t } = useTranslation('provider');
  const query = useProvider(useLocalSearchParams<{ id: string }>().id);
  return (
    <RecordLoader title={t('form.editTitle')} query={query} skeletonShape="form">
      {(provider) => <ProviderForm provider={provider} />}
    </RecordLoader>
  );
}
