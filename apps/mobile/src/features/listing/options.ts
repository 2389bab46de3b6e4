import { useTranslation } from 'react-i18next';

import type {
  DealType,
  Guarantee,
  LeaseTerm,
  ListingFilters,
  ListingKind,
  PricePeriod,
} from '@/api/generated';
import {
  vDealType,
  vGuarantee,
  vLeaseTerm,
  vListingKind,
  vPricePeriod,
} from '@/api/generated/valibot.gen';
import type { Option } from '@/components/Chip';

/** The last bedroom option, which means "this many or more". */
const OPEN_ENDED_BEDROOM_COUNT = 4;

type BedroomFilters = Pick<ListingFilters, 'bedrooms' | 'minBedrooms'>;

interface ListingOptions {
  dealTypes: Option<DealType>[];
  kinds: Option<ListingKind>[];
  leaseTerms: Option<LeaseTerm>[];
  pricePeriods: Option<PricePeriod>[];
  guarantees: Option<Guarantee>[];
  bedroomCounts: Option<number>[];
}

export function useListingOptions(): ListingOptions {
  const { t } = useTranslation('listing');
  return {
    dealTypes: vDealType.options.map((value) => ({ value, label: t(`dealTypes.${value}`) })),
    kinds: vListingKind.options.map((value) => ({ value, label: t(`kinds.${value}`) })),
    leaseTerms: vLeaseTerm.options.map((value) => ({ value, label: t(`leaseTerms.${value}`) })),
    pricePeriods: vPricePeriod.options.map((value) => ({ value, label: t(`periods.${value}`) })),
    guarantees: vGuarantee.options.map((value) => ({ value, label: t(`guarantees.${value}`) })),
    bedroomCounts: [
      ...[0, 1, 2, 3].map((count) => ({ value: count, label: t('facts.bedrooms', { count }) })),
      {
        value: OPEN_ENDED_BEDROOM_COUNT,
        label: t('filters.minBedrooms', { value: OPEN_ENDED_BEDROOM_COUNT }),
      },
    ],
  };
}

export function getBedroomOption(filters: BedroomFilters): number | undefined {
  return filters.bedrooms ?? filters.minBedrooms;
}

export function buildBedroomFilters(option: number | undefined): BedroomFilters {
  return option === OPEN_ENDED_BEDROOM_COUNT
    ? { bedrooms: undefined, minBedrooms: option }
    : { bedrooms: option, minBedrooms: undefined };
}

/** A sale has no lease, so the lease filters would leave no results. */
export function buildDealTypeFilters(
  dealType: DealType | undefined,
): Pick<ListingFilters, 'dealType' | 'leaseTerm' | 'noLocalGuarantor'> {
  return dealType === 'sale'
    ? { dealType, leaseTerm: undefined, noLocalGuarantor: undefined }
    : { dealType };
}
