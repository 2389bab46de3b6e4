import { useTranslation } from 'react-i18next';

import type { Provider } from '@/api/generated';

/** Returns text such as "Lawyer · Ciudad Vieja". */
export function useProviderSubtitle({ category, neighborhood, city }: Provider): string {
  const { t } = useTranslation(['provider', 'common']);
  return `${t(`categories.${category}`)} · ${neighborhood || t(`common:cities.${city}`)}`;
}
