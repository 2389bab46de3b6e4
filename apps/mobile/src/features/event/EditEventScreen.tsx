import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnPostLoader } from '@/features/post/OwnPostLoader';

import { EventForm } from './EventForm';
import { useEvent } from './useEvent';

export function EditEventScreen(): ReactNode {
  const { t } = useTranslation('event');
  const query = useEvent(useLocalSearchParams<{ id: string }>().id);
  return (
    <OwnPostLoader title={t('form.editTitle')} query={query}>
      {(event) => <EventForm event={event} />}
    </OwnPostLoader>
  );
}
