import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert, ListingFilters } from '@/api/generated';
import { confirmAction } from '@/components/ActionSheet';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { setFilters } from '@/features/listing/filterStore';
import { usePreferences } from '@/session/preferences';

import { useAlertRemoval, useAlerts } from './queries';
import { useFilterLabels } from './useFilterLabels';

function openRentals(): void {
  router.dismissTo('/listings');
}

function showMatches({ city, ...filters }: ListingFilters): void {
  if (city) usePreferences.setState({ city });
  setFilters({ ...filters, isCountryWide: city || filters.bounds ? undefined : true });
  openRentals();
}

function AlertCard({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation('alert');
  const { area, conditions } = useFilterLabels(alert.filters);
  const removal = useAlertRemoval();

  function confirmRemoval(): void {
    confirmAction({
      title: t('removeTitle'),
      message: t('removeMessage'),
      confirmLabel: t('remove'),
      onConfirm: () => removal.mutate(alert.id),
    });
  }

  return (
    <Card flexDirection="row" alignItems="center" paddingVertical={4}>
      <Column flex={1}>
        <ListRow
          icon="bell-ring-outline"
          tone="listing"
          label={area}
          description={conditions.join(' · ')}
          trailing={false}
          onPress={() => showMatches(alert.filters)}
        />
      </Column>
      <IconButton
        icon="trash-can-outline"
        color="textMuted"
        label={t('remove')}
        onPress={confirmRemoval}
      />
    </Card>
  );
}

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation('alert');
  const query = useAlerts();

  function startAlertCreation(): void {
    openRentals();
    showToast(t('instructions'), 'bell-plus-outline');
  }

  return (
    <Screen title={t('title')}>
      <PagedList
        query={query}
        renderItem={({ item }) => <AlertCard alert={item} />}
        header={query.data?.length ? <Text color="textMuted">{t('introduction')}</Text> : null}
        createAction={{ label: t('add'), onPress: startAlertCreation }}
        emptyState={{
          icon: 'bell-plus-outline',
          tone: 'listing',
          title: t('emptyTitle'),
          message: t('instructions'),
          action: { label: t('browse'), onPress: openRentals },
        }}
      />
    </Screen>
  );
}
