import { useTranslation } from 'react-i18next';

import type { ProviderCategory, SpokenLanguage } from '@/api/generated';
import { vProviderCategory, vSpokenLanguage } from '@/api/generated/valibot.gen';
import type { Option } from '@/components/Chip';
import type { IconName } from '@/components/Icon';

export const categoryIcons: Record<ProviderCategory, IconName> = {
  lawyer: 'scale-balance',
  accountant: 'calculator-variant-outline',
  relocation: 'bag-suitcase-outline',
  healthcare: 'stethoscope',
  real_estate_agent: 'home-search-outline',
  tradesperson: 'wrench-outline',
  translator: 'translate',
  other: 'briefcase-outline',
};

export function useCategoryOptions(): Option<ProviderCategory>[] {
  const { t } = useTranslation('provider');
  return vProviderCategory.options.map((value) => ({
    value,
    label: t(`categories.${value}`),
    icon: categoryIcons[value],
  }));
}

export function useSpokenLanguageOptions(): Option<SpokenLanguage>[] {
  const { t } = useTranslation('provider');
  return vSpokenLanguage.options.map((value) => ({ value, label: t(`languages.${value}`) }));
}
