import type {
  City,
  DealType,
  FieldError,
  Guarantee,
  LeaseTerm,
  Listing,
  ListingInput,
  ListingKind,
  PricePeriod,
} from '@/api/generated';
import {
  buildContactInput,
  type ContactValues,
  createContactValues,
  findContactErrors,
} from '@/features/contact/contactValues';
import {
  type AddressValue,
  buildAddressInput,
  buildAddressValue,
  findAddressErrors,
} from '@/features/geocoding/addressValue';
import { parsePrice } from '@/format/price';
import {
  createPriceValue,
  findPriceErrors,
  getPriceAmount,
  type PriceValue,
} from '@/forms/priceValue';

export interface ListingValues extends ContactValues {
  /** Set by the button that submits the form. Null keeps the stored status. */
  status: 'draft' | 'active' | null;
  photoKeys: string[];
  dealType: DealType;
  kind: ListingKind;
  price: PriceValue;
  pricePeriod: PricePeriod;
  commonExpenses: PriceValue;
  leaseTerm: LeaseTerm | null;
  acceptedGuarantees: Guarantee[];
  address: AddressValue;
  city: City;
  neighborhood: string;
  bedrooms: number | null;
  bathrooms: number | null;
  areaM2: string;
  furnished: boolean;
  petsAllowed: boolean;
  description: string;
}

export function createListingValues(
  listing: Listing | undefined,
  defaultCity: City,
): ListingValues {
  return {
    status: null,
    photoKeys: listing?.photoKeys ?? [],
    dealType: listing?.dealType ?? 'rent',
    kind: listing?.kind ?? 'apartment',
    price: createPriceValue(listing?.price, listing?.currency ?? 'USD'),
    pricePeriod: listing?.pricePeriod ?? 'month',
    commonExpenses: createPriceValue(
      listing?.commonExpenses,
      listing?.commonExpensesCurrency ?? 'UYU',
    ),
    leaseTerm: listing?.leaseTerm ?? null,
    acceptedGuarantees: listing?.acceptedGuarantees ?? [],
    address: buildAddressValue(listing),
    city: listing?.city ?? defaultCity,
    neighborhood: listing?.neighborhood ?? '',
    bedrooms: listing?.bedrooms ?? null,
    bathrooms: listing?.bathrooms ?? null,
    // Three decimals would be read back as a group of thousands.
    areaM2: listing?.areaM2 ? String(Number(listing.areaM2.toFixed(2))) : '',
    furnished: listing?.furnished ?? false,
    petsAllowed: listing?.petsAllowed ?? false,
    description: listing?.description ?? '',
    ...createContactValues(listing),
  };
}

/** Reads "68", "68,5 m2" or "1.200 m²", with the separator rules of a price. */
export function parseArea(text: string): number | undefined {
  const { amount, currency } = parsePrice(text.replace(/m(ts?|etros)?\.?[2²]?\s*$/i, ''));
  return currency ? undefined : amount;
}

export function buildListingInput(values: ListingValues): ListingInput {
  const { status, price, commonExpenses, areaM2 } = values;
  const { address, lat = null, lng = null } = buildAddressInput(values.address);
  return {
    ...values,
    ...buildContactInput(values),
    ...(values.kind === 'land' && { bathrooms: null, furnished: false, petsAllowed: false }),
    bedrooms: hasBedrooms(values.kind) ? values.bedrooms : null,
    status: status ?? undefined,
    price: getPriceAmount(price) ?? null,
    currency: price.currency,
    commonExpenses: getPriceAmount(commonExpenses) ?? null,
    commonExpensesCurrency: commonExpenses.currency,
    areaM2: parseArea(areaM2) ?? null,
    address,
    lat,
    lng,
  };
}

export function hasBedrooms(kind: ListingKind): boolean {
  return kind !== 'land' && kind !== 'commercial';
}

function findPublishErrors(values: ListingValues): FieldError[] {
  const errors = [...findAddressErrors(values.address), ...findContactErrors(values)];
  if (values.photoKeys.length === 0) {
    errors.push({ field: 'photoKeys', code: 'listing_photo_required' });
  }
  if (!values.price.text.trim()) {
    errors.push({ field: 'price', code: 'required' });
  }
  if (!values.address.text.trim()) {
    errors.push({ field: 'address', code: 'required' });
  }
  return errors;
}

export function findListingErrors(values: ListingValues): FieldError[] {
  const isAreaInvalid = values.areaM2.trim() !== '' && parseArea(values.areaM2) === undefined;
  return [
    ...findPriceErrors('price', values.price),
    ...findPriceErrors('commonExpenses', values.commonExpenses),
    ...(isAreaInvalid ? [{ field: 'areaM2', code: 'invalid_area' }] : []),
    ...(values.status === 'draft' ? [] : findPublishErrors(values)),
  ];
}
