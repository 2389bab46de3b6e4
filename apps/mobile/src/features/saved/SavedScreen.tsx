import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listSavedPosts, type PostType } from '@/api/generated';
import { listSavedPostsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/usePagedQuery';
import { PostSummaryCard } from '@/features/post/PostSummaryCard';

import { PersonalList } from './PersonalList';
import { SaveButton } from './SaveButton';

const savableTypes: PostType[] = [
  'listing',
  'classified',
  'question',
  'guide',
  'event',
  'provider',
  'news',
];

export function SavedScreen(): ReactNode {
  const { t } = useTranslation('saved');
  const [type, setType] = useState<PostType>();
  const query = usePagedQuery({
    queryKey: listSavedPostsQueryKey({ query: { type } }),
    fetchPage: (cursor, signal) => listSavedPosts({ query: { type, cursor }, signal }),
  });
  return (
    <PersonalList
      title={t('list.title')}
      query={query}
      types={savableTypes}
      selectedType={type}
      onSelectType={setType}
      renderItem={({ item }) => (
        <PostSummaryCard summary={item} trailing={<SaveButton postId={item.id} />} />
      )}
      emptyState={{
        icon: 'bookmark-outline',
        title: t('list.emptyTitle'),
        message: t('list.emptyMessage'),
        action: { label: t('list.explore'), onPress: () => router.dismissTo('/') },
      }}
    />
  );
}
