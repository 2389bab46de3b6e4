import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/RecordLoader';

import { useGuide } from '../queries';
import { GuideForm } from './GuideForm';

export function EditGuideScreen(): ReactNode {
  const { t } = useTranslation('guide');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGuide(id);
  return (
    <RecordLoader title={t('editor.editTitle')} query={query} skeletonShape="form">
      {/* The form restarts from the fetched guide, since the stored one can lack another moderator's steps. */}
      {(guide) => <GuideForm key={String(query.isFetchedAfterMount)} guide={guide} />}
    </RecordLoader>
  );
}
