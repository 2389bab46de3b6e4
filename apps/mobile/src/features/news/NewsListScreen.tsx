import { router } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type City, listNews, type NewsItem } from '@/api/generated';
import { listNewsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/usePagedQuery';
import { Card, TouchableCard } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Photo } from '@/features/photo/Photo';
import { useCityOptions } from '@/features/post/options';
import { postTypes } from '@/features/post/postTypes';
import { formatAge } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';
import { usePreferences } from '@/session/preferences';
import { useIsModerator } from '@/session/store';

import { localizeNewsItem } from './localization';
import { NewsByline } from './NewsByline';
import { NewsRow } from './NewsRow';

interface NewsCardProps {
  record: NewsItem;
  /** The newest item gets a large image and the start of its text. */
  isFeatured: boolean;
}

const NewsCard = memo(function NewsCard({ record, isFeatured }: NewsCardProps): ReactNode {
  const language = useLanguage();
  const item = localizeNewsItem(record, language);
  const age = formatAge(item.publishedAt, language);
  const openItem = (): void => router.push(`/news/${item.id}`);

  if (!isFeatured) {
    return (
      <Card>
        <NewsRow item={item} onPress={openItem} />
      </Card>
    );
  }
  return (
    <TouchableCard label={`${item.headline}, ${age}`} onPress={openItem}>
      {item.imageKey ? <Photo photoKey={item.imageKey} size="card" aspectRatio={16 / 9} /> : null}
      <Column gap={6} padding={14}>
        <Text variant="price" numberOfLines={4}>
          {item.headline}
        </Text>
        <Text color="textMuted" numberOfLines={3}>
          {item.body.split('\n')[0]}
        </Text>
        <NewsByline item={item} dateText={age} />
      </Column>
    </TouchableCard>
  );
});

export function NewsListScreen(): ReactNode {
  const { t } = useTranslation(['news', 'common']);
  const isModerator = useIsModerator();
  const selectedCity = usePreferences((state) => state.city);
  const [city, setCity] = useState<City | undefined>(selectedCity);
  const cityOptions = [{ value: undefined, label: t('common:filters.all') }, ...useCityOptions()];
  const query = usePagedQuery({
    queryKey: listNewsQueryKey({ query: { city } }),
    fetchPage: (cursor, signal) => listNews({ query: { city, cursor }, signal }),
  });
  return (
    <Screen title={t('title')}>
      <PagedList
        query={query}
        header={
          <ChipRow>
            {cityOptions.map(({ value, label }) => (
              <Chip
                key={label}
                label={label}
                isSelected={value === city}
                onPress={() => setCity(value)}
              />
            ))}
          </ChipRow>
        }
        renderItem={({ item, index }) => <NewsCard record={item} isFeatured={index === 0} />}
        getItemType={(_, index) => (index === 0 ? 'featured' : 'row')}
        skeletonShape="photoTop"
        emptyState={{
          icon: postTypes.news.icon,
          tone: 'news',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
        }}
        createAction={
          isModerator
            ? { label: t('editor.newTitle'), onPress: () => router.push('/news/new') }
            : undefined
        }
      />
    </Screen>
  );
}
