import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/generated';
import { Button } from '@/components/Button';
import { SkeletonBlock } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import { ContactButtons } from '@/features/contact/ContactButtons';
import { useLanguage } from '@/i18n/useLanguage';
import { useIsCurrentUser } from '@/session/store';
import { sizes } from '@/theme/tokens';

import { formatTitle } from './listingText';
import { useOwnerActions } from './useOwnerActions';

function OwnerFooter({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation('listing');
  const { edit, changeStatus, isChangingStatus } = useOwnerActions(listing);
  if (!changeStatus) {
    return <Button {...edit} label={t('owner.finishDraft')} />;
  }
  return (
    <Row gap={8} flexWrap="wrap">
      <Button variant="secondary" {...edit} />
      <Button flexGrow={1} isLoading={isChangingStatus} {...changeStatus} />
    </Row>
  );
}

interface ListingFooterProps {
  listing: Listing;
  query: UseQueryResult<Listing>;
}

export function ListingFooter({ listing, query }: ListingFooterProps): ReactNode {
  const { t } = useTranslation('listing');
  const language = useLanguage();
  const isOwner = useIsCurrentUser(listing.author);
  const { contactPhone, contactEmail } = listing;
  if (isOwner) {
    return <OwnerFooter listing={listing} />;
  }
  if (listing.status === 'rented_sold') {
    return <Button label={t('detail.seeOthers')} onPress={() => router.dismissTo('/listings')} />;
  }
  // The list's copy has no contact details.
  if (!contactPhone && !contactEmail) {
    return query.isFetching ? (
      <SkeletonBlock height={sizes.buttonHeight} borderRadius="control" />
    ) : (
      <Button
        variant="secondary"
        icon="refresh"
        label={t('detail.loadContact')}
        onPress={() => void query.refetch()}
      />
    );
  }
  return (
    <ContactButtons
      phone={contactPhone}
      email={contactEmail}
      subject={formatTitle(listing, language)}
    />
  );
}
