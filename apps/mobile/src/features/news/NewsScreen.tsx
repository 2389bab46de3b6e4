import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteNewsItem, type NewsItem } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { DetailLayout } from '@/components/DetailLayout';
import { navigateBack } from '@/components/navigation';
import { HiddenBanner } from '@/features/post/HiddenBanner';
import { useDeleteAction, useEditAction } from '@/features/post/ownerActions';
import { PostActions } from '@/features/post/PostActions';
import { useLanguage } from '@/i18n/useLanguage';

import { localizeNewsItem } from './localization';
import { NewsArticle } from './NewsArticle';
import { useNewsItem } from './useNewsItem';

function NewsActions({ item }: { item: NewsItem }): ReactNode {
  const { t } = useTranslation('news', { keyPrefix: 'editor' });
  const deletion = useApiMutation({
    mutationFn: () => deleteNewsItem({ path: { id: item.id } }),
    onSuccess: navigateBack,
  });
  const ownerActions = [
    useEditAction(() => router.push(`/news/${item.id}/edit`)),
    useDeleteAction({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      onConfirm: deletion.mutate,
    }),
  ];
  return (
    <PostActions
      post={{ ...item, type: 'news', title: item.headline }}
      ownerActions={ownerActions}
    />
  );
}

export function NewsScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useNewsItem();
  return (
    <DetailLayout
      title={t('postTypes.news')}
      query={query}
      skeletonShape="photoTop"
      renderActions={(item) => <NewsActions item={localizeNewsItem(item, language)} />}
    >
      {(item) => (
        <>
          <HiddenBanner reason={item.hiddenReason} />
          <NewsArticle item={localizeNewsItem(item, language)} />
        </>
      )}
    </DetailLayout>
  );
}
