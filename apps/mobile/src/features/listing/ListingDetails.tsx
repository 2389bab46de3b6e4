import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { SectionHeading, Text } from '@/components/Text';
import { ContactCard } from '@/features/contact/ContactCard';
import { GlossaryText } from '@/features/glossary/GlossaryText';
import { MapPreview } from '@/features/map/MapPreview';
import { HiddenBanner } from '@/features/post/HiddenBanner';
import { formatAge } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';
import { useIsCurrentUser } from '@/session/store';

import { CostCard } from './CostCard';
import { formatTitle, listFacts } from './listingText';

function StatusBanner({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation('listing');
  const { status, dealType = 'rent' } = listing;
  if (status === 'draft') {
    return <Banner tone="news" icon="file-edit-outline" message={t('detail.draft')} />;
  }
  if (status === 'rented_sold') {
    return <Banner tone="news" icon="home-lock" message={t(`detail.unavailable.${dealType}`)} />;
  }
  return <HiddenBanner reason={listing.hiddenReason} />;
}

function Heading({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation('listing');
  const language = useLanguage();
  const { dealType, leaseTerm, address } = listing;
  return (
    <Column gap={2}>
      <Row gap={6} flexWrap="wrap" marginBottom={6}>
        {dealType && <Badge tone="listing" label={t(`dealTypes.${dealType}`)} />}
        {leaseTerm && <Badge tone="news" label={t(`leaseTermBadges.${leaseTerm}`)} />}
        {listing.furnished && <Badge tone="news" label={t('facts.furnished')} />}
        <Text variant="caption" color="textMuted" marginLeft="auto">
          {formatAge(listing.publishedAt ?? listing.createdAt, language)}
        </Text>
      </Row>
      <Text variant="detailTitle" role="heading">
        {formatTitle(listing, language)}
      </Text>
      {address ? (
        <Text variant="caption" color="textMuted" userSelect="text">
          {address}
        </Text>
      ) : null}
    </Column>
  );
}

function FactTiles({ listing }: { listing: Listing }): ReactNode {
  const language = useLanguage();
  // The heading has a badge for "furnished".
  const facts = listFacts({ ...listing, furnished: false }, language);
  if (facts.length === 0) {
    return null;
  }
  return (
    <Row gap={6} flexWrap="wrap" alignItems="stretch">
      {facts.map(({ icon, label }) => (
        <Card
          key={icon}
          flexGrow={1}
          minWidth={66}
          gap={2}
          paddingHorizontal={4}
          paddingVertical={10}
          alignItems="center"
          borderRadius="control"
        >
          <Icon name={icon} color="listingText" />
          <Text variant="caption" weight="bold">
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

export function ListingDetails({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation('listing');
  const isOwner = useIsCurrentUser(listing.author);
  const { lat, lng, description } = listing;
  return (
    <>
      <StatusBanner listing={listing} />
      <Heading listing={listing} />
      <FactTiles listing={listing} />
      <CostCard listing={listing} />
      {listing.status === 'active' && !isOwner && (
        <Banner tone="guide" icon="shield-alert-outline" message={t('detail.scamWarning')} />
      )}
      {description ? (
        <Column gap={6} marginTop={4}>
          <SectionHeading>{t('detail.about')}</SectionHeading>
          <GlossaryText text={description} userSelect="text" />
        </Column>
      ) : null}
      {lat !== undefined && lng !== undefined && (
        <Column gap={8} marginTop={4}>
          <SectionHeading>{t('sections.location')}</SectionHeading>
          <MapPreview coordinates={{ lat, lng }} label={listing.address} tone="listing" />
        </Column>
      )}
      <Column gap={8} marginTop={4}>
        <SectionHeading>{t('detail.listedBy')}</SectionHeading>
        <ContactCard post={listing} />
      </Column>
    </>
  );
}
