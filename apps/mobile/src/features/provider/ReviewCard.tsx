import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteReview, type Review } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { AuthorLine } from '@/features/post/AuthorLine';
import { HiddenBanner } from '@/features/post/HiddenBanner';
import { useDeleteAction, useEditAction } from '@/features/post/ownerActions';
import { PostMenuButton } from '@/features/post/PostMenuButton';
import { formatAge } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';
import { useIsCurrentUser } from '@/session/store';

import { Stars } from './Stars';

interface ReviewCardProps {
  review: Review;
  providerName: string;
}

export const ReviewCard = memo(function ReviewCard({
  review,
  providerName,
}: ReviewCardProps): ReactNode {
  const { t } = useTranslation('provider');
  const age = formatAge(review.createdAt, useLanguage());
  const isOwn = useIsCurrentUser(review.author);
  const deletion = useApiMutation({ mutationFn: () => deleteReview({ path: { id: review.id } }) });
  const editAction = useEditAction(() => router.push(`/providers/${review.providerId}/review`));
  const deleteAction = useDeleteAction({
    title: t('review.deleteTitle'),
    message: t('review.deleteMessage'),
    onConfirm: () => deletion.mutate(),
  });
  return (
    <Card gap={8} padding={14} opacity={deletion.isPending ? 0.5 : 1}>
      <HiddenBanner reason={review.hiddenReason} />
      <Row gap={8}>
        <Stars rating={review.stars} />
        {isOwn && <Badge tone="provider" label={t('review.yours')} />}
        <Column margin={-12} marginLeft="auto">
          <PostMenuButton
            post={{ ...review, type: 'review', parentId: review.providerId, title: providerName }}
            ownerActions={[editAction, deleteAction]}
          />
        </Column>
      </Row>
      {review.text ? <Text>{review.text}</Text> : null}
      <AuthorLine
        author={review.author}
        details={review.editedAt ? [age, t('review.edited')] : [age]}
      />
    </Card>
  );
});
