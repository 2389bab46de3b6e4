import type { ReactNode } from 'react';

import type { Listing } from '@/api/generated';
import { PostActions } from '@/features/post/PostActions';
import { useLanguage } from '@/i18n/useLanguage';

import { formatTitle } from './listingText';
import { useOwnerActions } from './useOwnerActions';

interface ListingActionsProps {
  listing: Listing;
  isFloating: boolean;
}

export function ListingActions({ listing, isFloating }: ListingActionsProps): ReactNode {
  const language = useLanguage();
  const { edit, changeStatus, remove } = useOwnerActions(listing);
  return (
    <PostActions
      post={{ ...listing, type: 'listing', title: formatTitle(listing, language) }}
      ownerActions={changeStatus ? [edit, changeStatus, remove] : [edit, remove]}
      isFloating={isFloating}
    />
  );
}
