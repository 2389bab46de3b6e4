import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getListingOptions } from '@/api/generated/@tanstack/react-query.gen';
import { OwnPostLoader } from '@/features/post/OwnPostLoader';

import { ListingForm } from './ListingForm';

/** Waits for the full record: saving the list's copy would erase the description and the contact. */
export function EditListingScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('listing');
  const query = useQuery(getListingOptions({ path: { id } }));
  return (
    <OwnPostLoader title={t('form.editTitle')} query={query}>
      {(listing) => <ListingForm listing={listing} />}
    </OwnPostLoader>
  );
}
