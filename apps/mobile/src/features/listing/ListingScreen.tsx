import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoDetailLayout } from '@/components/PhotoDetailLayout';
import { Photo } from '@/features/photo/Photo';
import { PhotoCarousel } from '@/features/photo/PhotoCarousel';

import { ListingActions } from './ListingActions';
import { ListingDetails } from './ListingDetails';
import { ListingFooter } from './ListingFooter';
import { useListing } from './queries';

export function ListingScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('listing');
  const query = useListing(id);
  return (
    <PhotoDetailLayout
      title={t('detail.title')}
      query={query}
      renderHero={({ photoKeys }) =>
        photoKeys.length > 0 ? (
          <PhotoCarousel photoKeys={photoKeys} />
        ) : (
          <Photo photoKey={null} size="card" tone="listing" icon="key-outline" aspectRatio={1.6} />
        )
      }
      renderActions={(listing, isFloating) => (
        <ListingActions listing={listing} isFloating={isFloating} />
      )}
      renderFooter={(listing) => <ListingFooter listing={listing} query={query} />}
    >
      {(listing) => <ListingDetails listing={listing} />}
    </PhotoDetailLayout>
  );
}
