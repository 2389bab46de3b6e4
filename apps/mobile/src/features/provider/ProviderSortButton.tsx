import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { vProviderSort } from '@/api/generated/valibot.gen';
import { showOptionSheet } from '@/components/ActionSheet';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { setProviderFilters, useProviderFilters } from './filters';

export function ProviderSortButton(): ReactNode {
  const { t } = useTranslation('provider');
  const { sort, searchText } = useProviderFilters();
  const orders = [...(searchText.trim() ? (['relevance'] as const) : []), ...vProviderSort.options];
  const selectedOrder = sort ?? (searchText.trim() ? 'relevance' : 'rating');

  function chooseOrder(): void {
    showOptionSheet<typeof selectedOrder>({
      title: t('sort.title'),
      options: orders.map((value) => ({ value, label: t(`sort.${value}`) })),
      value: selectedOrder,
      onChange: (order) => setProviderFilters({ sort: order === 'relevance' ? undefined : order }),
    });
  }

  return (
    <Touchable
      label={`${t('sort.title')}: ${t(`sort.${selectedOrder}`)}`}
      onPress={chooseOrder}
      flexDirection="row"
      alignItems="center"
      gap={4}
      hitSlop={15}
    >
      <Icon name="swap-vertical" size={18} color="questionText" />
      <Text variant="caption" weight="bold" color="questionText">
        {t(`sort.${selectedOrder}`)}
      </Text>
    </Touchable>
  );
}
