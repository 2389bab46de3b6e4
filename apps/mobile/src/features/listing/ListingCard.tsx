import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { TouchableCard } from '@/components/Card';
import { IconLabel } from '@/components/IconLabel';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDistance } from '@/features/location/distance';
import { Photo } from '@/features/photo/Photo';
import { PhotoCounter } from '@/features/photo/PhotoCounter';
import { SaveButton } from '@/features/saved/SaveButton';
import { useLanguage } from '@/i18n/useLanguage';

import {
  type Fact,
  formatListingPrice,
  formatPriceTerms,
  formatTitle,
  listFacts,
} from './listingText';

interface ListingCardProps {
  listing: Listing;
  /** The map's preview, with a small photo at the left. */
  isCompact?: boolean;
}

function CoverPhoto({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation('listing');
  const { photoKeys, acceptedGuarantees } = listing;
  return (
    <Photo photoKey={photoKeys[0]} size="card" tone="listing" icon="key-outline" aspectRatio={1.9}>
      {(acceptedGuarantees.includes('none') || acceptedGuarantees.includes('deposit')) && (
        <Row position="absolute" top={10} left={10} right={56}>
          <Badge tone="listing" icon="check" label={t('noLocalGuarantor')} />
        </Row>
      )}
      {photoKeys.length > 1 && <PhotoCounter index={0} count={photoKeys.length} />}
    </Photo>
  );
}

export const ListingCard = memo(function ListingCard({
  listing,
  isCompact,
}: ListingCardProps): ReactNode {
  const language = useLanguage();
  const title = formatTitle(listing, language);
  const price = formatListingPrice(listing, language);
  const priceTerms = formatPriceTerms(listing, language);
  const distance: Fact[] =
    listing.distanceKm === undefined
      ? []
      : [{ icon: 'near-me', label: formatDistance(listing.distanceKm, language) }];
  const facts = [...distance, ...listFacts(listing, language)].slice(0, isCompact ? 3 : 4);

  return (
    <Column>
      <TouchableCard
        label={[title, `${price} ${priceTerms}`, ...facts.map((fact) => fact.label)].join(', ')}
        onPress={() => router.push(`/listings/${listing.id}`)}
        flexDirection={isCompact ? 'row' : 'column'}
      >
        {isCompact ? (
          <Photo
            photoKey={listing.photoKeys[0]}
            size="thumbnail"
            tone="listing"
            icon="key-outline"
            width={108}
          />
        ) : (
          <CoverPhoto listing={listing} />
        )}
        <Column
          flex={isCompact ? 1 : undefined}
          gap={4}
          paddingHorizontal={14}
          paddingVertical={12}
        >
          <Row
            columnGap={8}
            flexWrap="wrap"
            alignItems="baseline"
            paddingRight={isCompact ? 28 : 0}
          >
            <Text variant="price">{price}</Text>
            <Text variant="caption" color="textMuted" flexShrink={1}>
              {priceTerms}
            </Text>
          </Row>
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <Row columnGap={12} rowGap={2} flexWrap="wrap">
            {facts.map((fact) => (
              <IconLabel key={fact.icon} {...fact} />
            ))}
          </Row>
        </Column>
      </TouchableCard>
      {/* A screen reader cannot reach a button inside the card's own button. */}
      <Column position="absolute" top={isCompact ? 0 : 6} right={isCompact ? 0 : 6}>
        <SaveButton postId={listing.id} isFloating={!isCompact} />
      </Column>
    </Column>
  );
});
