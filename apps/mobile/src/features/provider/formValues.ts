import type { City, Provider, ProviderCategory, SpokenLanguage } from '@/api/generated';
import {
  type AddressValue,
  buildAddressInput,
  buildAddressValue,
} from '@/features/geocoding/addressValue';

export interface ProviderFormValues {
  name: string;
  category: ProviderCategory | '';
  description: string;
  languages: SpokenLanguage[];
  phone: string;
  website: string;
  city: City;
  address: AddressValue;
  neighborhood: string;
}

export function buildProviderValues(
  provider: Provider | undefined,
  selectedCity: City,
): ProviderFormValues {
  return {
    name: provider?.name ?? '',
    category: provider?.category ?? '',
    description: provider?.description ?? '',
    languages: provider?.languages ?? ['es'],
    phone: provider?.phone ?? '',
    website: provider?.website ?? '',
    city: provider?.city ?? selectedCity,
    address: buildAddressValue(provider),
    neighborhood: provider?.neighborhood ?? '',
  };
}

export function buildProviderInput({
  address,
  phone,
  website,
  ...values
}: ProviderFormValues): unknown {
  return {
    ...values,
    ...buildAddressInput(address),
    phone: phone.trim() || null,
    website: website.trim() || null,
  };
}
