import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Provider, Review } from '@/api/generated';
import type { PagedQuery } from '@/api/usePagedQuery';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorState, RefreshErrorBanner } from '@/components/ErrorState';
import { Skeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { SectionHeading, Text } from '@/components/Text';
import { requireMember } from '@/session/requireAccount';
import { useIsCurrentUser } from '@/session/store';

import { RatingBreakdown } from './RatingBreakdown';
import { ReviewCard } from './ReviewCard';

interface ReviewSectionProps {
  provider: Provider;
  query: PagedQuery<Review>;
}

function ReviewPrompt({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation('provider');
  if (useIsCurrentUser(provider.author)) {
    return (
      <Text variant="caption" color="textMuted">
        {t('errors.own_provider')}
      </Text>
    );
  }
  return (
    <Button
      isCompact
      variant="secondary"
      icon="pencil-outline"
      label={provider.ownReview ? t('review.edit') : t('review.write')}
      onPress={() => requireMember('review', () => router.push(`/providers/${provider.id}/review`))}
    />
  );
}

/** The reviews of other members, one page at a time. */
function ReviewPages({ provider, query }: ReviewSectionProps): ReactNode {
  const { t } = useTranslation('provider');
  if (!query.data) {
    return (
      provider.ratingCount > 0 &&
      (query.error ? <ErrorState query={query} /> : <Skeleton count={2} />)
    );
  }
  return (
    <>
      {query.data
        .filter((review) => review.id !== provider.ownReview?.id)
        .map((review) => (
          <ReviewCard key={review.id} review={review} providerName={provider.name} />
        ))}
      <RefreshErrorBanner query={query} />
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('review.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

export function ReviewSection({ provider, query }: ReviewSectionProps): ReactNode {
  const { t } = useTranslation('provider');
  return (
    <Column gap={10} paddingTop={4}>
      <SectionHeading>{t('review.heading')}</SectionHeading>
      <Card gap={14} padding={14}>
        <RatingBreakdown provider={provider} />
        {provider.status === 'active' && <ReviewPrompt provider={provider} />}
      </Card>
      {provider.ownReview && (
        <ReviewCard review={provider.ownReview} providerName={provider.name} />
      )}
      <ReviewPages provider={provider} query={query} />
    </Column>
  );
}
