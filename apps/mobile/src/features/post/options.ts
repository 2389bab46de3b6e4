import { useTranslation } from 'react-i18next';

import type { City, Topic } from '@/api/generated';
import { vCity, vTopic } from '@/api/generated/valibot.gen';
import type { Option } from '@/components/Chip';

export function useCityOptions(): Option<City>[] {
  const { t } = useTranslation();
  return vCity.options.map((value) => ({ value, label: t(`cities.${value}`) }));
}

export function useTopicOptions(): Option<Topic>[] {
  const { t } = useTranslation();
  return vTopic.options.map((value) => ({ value, label: t(`topics.${value}`) }));
}
