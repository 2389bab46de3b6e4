import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listMyPosts, type PostType } from '@/api/generated';
import { listMyPostsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/usePagedQuery';
import { showMenu } from '@/components/ActionSheet';
import { PostSummaryCard } from '@/features/post/PostSummaryCard';
import { postTypes } from '@/features/post/postTypes';
import { requireMember } from '@/session/requireAccount';
import { useIsModerator } from '@/session/store';

import { PersonalList } from './PersonalList';

const creatableTypes = ['question', 'listing', 'classified', 'event', 'provider'] as const;
const memberTypes: PostType[] = [...creatableTypes, 'answer', 'review'];
const moderatorTypes: PostType[] = [...memberTypes, 'news', 'guide'];

export function MyPostsScreen(): ReactNode {
  const { t } = useTranslation('saved');
  const isModerator = useIsModerator();
  const [type, setType] = useState<PostType>();
  const query = usePagedQuery({
    queryKey: listMyPostsQueryKey({ query: { type } }),
    fetchPage: (cursor, signal) => listMyPosts({ query: { type, cursor }, signal }),
  });

  function showCreateMenu(): void {
    showMenu(
      t('myPosts.create'),
      creatableTypes.map((newType) => ({
        label: t(`myPosts.createType.${newType}`),
        icon: postTypes[newType].icon,
        onPress: () => router.push(`${postTypes[newType].path}/new`),
      })),
    );
  }

  return (
    <PersonalList
      title={t('myPosts.title')}
      query={query}
      types={isModerator ? moderatorTypes : memberTypes}
      selectedType={type}
      onSelectType={setType}
      renderItem={({ item }) => <PostSummaryCard summary={item} />}
      emptyState={{
        icon: 'pencil-outline',
        title: t('myPosts.emptyTitle'),
        message: t('myPosts.emptyMessage'),
      }}
      createAction={{
        label: t('myPosts.create'),
        onPress: () => requireMember('post', showCreateMenu),
      }}
    />
  );
}
