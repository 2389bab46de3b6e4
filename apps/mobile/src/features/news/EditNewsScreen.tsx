import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/RecordLoader';

import { NewsForm } from './NewsForm';
import { useNewsItem } from './useNewsItem';

export function EditNewsScreen(): ReactNode {
  const { t } = useTranslation('news');
  const query = useNewsItem();
  return (
    <RecordLoader title={t('editor.editTitle')} query={query} skeletonShape="form">
      {(item) => <NewsForm item={item} />}
    </RecordLoader>
  );
}
