import type { ReactNode } from 'react';

import type { HomeNewsItem } from '@/api/generated';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Photo } from '@/features/photo/Photo';
import { postTypes } from '@/features/post/postTypes';
import { formatAge } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';

import { NewsByline } from './NewsByline';

/** A headline beside its thumbnail, as a row inside a card. */
export function NewsRow({ item, onPress }: { item: HomeNewsItem; onPress(): void }): ReactNode {
  const age = formatAge(item.publishedAt, useLanguage());
  return (
    <Touchable
      label={`${item.headline}, ${age}`}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap={12}
      paddingHorizontal={14}
      paddingVertical={12}
    >
      <Column flex={1} gap={4}>
        <Text variant="cardTitle" numberOfLines={3}>
          {item.headline}
        </Text>
        <NewsByline item={item} dateText={age} />
      </Column>
      <Photo
        photoKey={item.imageKey}
        size="thumbnail"
        icon={postTypes.news.icon}
        width={84}
        height={64}
        borderRadius="control"
      />
    </Touchable>
  );
}
