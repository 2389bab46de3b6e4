import type { ReactNode } from 'react';

import type { NewsItem } from '@/api/generated';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { GlossaryText } from '@/features/glossary/GlossaryText';
import { Photo } from '@/features/photo/Photo';
import { formatDate } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';

import { NewsByline } from './NewsByline';

interface NewsArticleProps {
  item: Pick<NewsItem, 'headline' | 'body' | 'language' | 'city' | 'imageKey' | 'publishedAt'>;
}

/** The reader's view of an item, which the editor's preview shows too. */
export function NewsArticle({ item }: NewsArticleProps): ReactNode {
  const language = useLanguage();
  return (
    <Column gap={14}>
      {item.imageKey ? (
        <Photo photoKey={item.imageKey} size="full" aspectRatio={3 / 2} borderRadius="card" />
      ) : null}
      <Column gap={8}>
        <Text variant="detailTitle" role="heading">
          {item.headline}
        </Text>
        <NewsByline item={item} dateText={formatDate(item.publishedAt, language)} />
      </Column>
      <GlossaryText text={item.body} />
    </Column>
  );
}
