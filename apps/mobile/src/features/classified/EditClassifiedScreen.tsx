import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnPostLoader } from '@/features/post/OwnPostLoader';

import { ClassifiedForm } from './ClassifiedForm';
import { useCompleteClassified } from './queries';

export function EditClassifiedScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('classified');
  const query = useCompleteClassified(id);
  return (
    <OwnPostLoader title={t('form.editTitle')} query={query}>
      {(ad) => <ClassifiedForm ad={ad} />}
    </OwnPostLoader>
  );
}
