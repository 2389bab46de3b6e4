import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/DetailLayout';

import { EventForm } from './EventForm';
import { useEvent } from './useEvent';

export function EditEventScreen(): ReactNode {
  const { t } = useTranslation('event');
  const query = useEvent(useLocalSearchParams<{ id: string }>().id);
  return (
    <RecordLoader title={t('form.editTitle')} query={query} skeletonShape="form">
      {(event) => <EventForm event={event} />}
    </RecordLoader>
  );
}
