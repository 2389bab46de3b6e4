import { useTranslation } from 'react-i18next';

import type { ClassifiedCategory, ClassifiedCondition } from '@/api/generated';
import { vClassifiedCategory, vClassifiedCondition } from '@/api/generated/valibot.gen';
import type { Option } from '@/components/Chip';
import type { IconName } from '@/components/Icon';

export const categoryIcons: Record<ClassifiedCategory, IconName> = {
  furniture: 'sofa-outline',
  electronics: 'laptop',
  vehicles: 'bike',
  home: 'lamp-outline',
  clothing: 'tshirt-crew-outline',
  other: 'package-variant-closed',
};

export function useCategoryOptions(): Option<ClassifiedCategory>[] {
  const { t } = useTranslation('classified');
  return vClassifiedCategory.options.map((value) => ({
    value,
    label: t(`categories.${value}`),
    icon: categoryIcons[value],
  }));
}

export function useConditionOptions(): Option<ClassifiedCondition>[] {
  const { t } = useTranslation('classified');
  return vClassifiedCondition.options.map((value) => ({ value, label: t(`conditions.${value}`) }));
}
