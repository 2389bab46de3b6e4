import { useTranslation } from 'react-i18next';

import {
  type City,
  type Classified,
  type ClassifiedCategory,
  type ClassifiedCondition,
  createClassified,
  type FieldError,
  updateClassified,
} from '@/api/generated';
import { getClassifiedQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { vClassifiedInput } from '@/api/generated/valibot.gen';
import { showToast } from '@/components/Toast';
import {
  buildContactInput,
  type ContactValues,
  createContactValues,
  findContactErrors,
} from '@/features/contact/contactValues';
import { useSendWithPhotos } from '@/features/photo/useSendWithPhotos';
import { showSubmittedPost } from '@/features/post/showSubmittedPost';
import {
  createPriceValue,
  findPriceErrors,
  getPriceAmount,
  type PriceValue,
} from '@/forms/priceValue';
import { type ApiForm, useApiForm } from '@/forms/useApiForm';
import { usePreferences } from '@/session/preferences';

interface ClassifiedValues extends ContactValues {
  photoKeys: string[];
  title: string;
  category: ClassifiedCategory | null;
  condition: ClassifiedCondition;
  isFree: boolean;
  price: PriceValue;
  description: string;
  city: City;
}

function createValues(ad: Classified | undefined, defaultCity: City): ClassifiedValues {
  return {
    photoKeys: ad?.photoKeys ?? [],
    title: ad?.title ?? '',
    category: ad?.category ?? null,
    condition: ad?.condition ?? 'used',
    isFree: ad?.price === null,
    price: createPriceValue(ad?.price, ad?.currency ?? 'UYU'),
    description: ad?.description ?? '',
    city: ad?.city ?? defaultCity,
    ...createContactValues(ad),
  };
}

function buildInput({ isFree, price, ...values }: ClassifiedValues): unknown {
  return {
    ...values,
    ...buildContactInput(values),
    price: isFree ? null : getPriceAmount(price),
    currency: price.currency,
  };
}

/** The API reads a missing price as free, so the form demands an amount or that choice. */
function findErrors(values: ClassifiedValues): FieldError[] {
  const priceErrors =
    values.isFree || getPriceAmount(values.price)
      ? []
      : [...findPriceErrors('price', values.price), { field: 'price', code: 'price_or_free' }];
  return [...priceErrors, ...findContactErrors(values)];
}

/** Edits `ad`, or creates an ad without it. */
export function useClassifiedForm(ad: Classified | undefined): ApiForm<ClassifiedValues> {
  const { t } = useTranslation('classified');
  const city = usePreferences((state) => state.city);
  const sendWithPhotos = useSendWithPhotos();
  return useApiForm({
    draftName: `classified/${ad?.id ?? 'new'}`,
    defaultValues: createValues(ad, city),
    schema: vClassifiedInput,
    buildInput,
    findErrors,
    sendRequest: (input, headers) =>
      sendWithPhotos(input, async (body) => {
        const response = await (ad
          ? updateClassified({ path: { id: ad.id }, body })
          : createClassified({ body, headers }));
        return response.data;
      }),
    onSuccess(record) {
      const queryKey = getClassifiedQueryKey({ path: { id: record.id } });
      showSubmittedPost({ type: 'classified', record, queryKey, isNew: !ad });
      if (!ad) showToast(t('form.published'));
    },
  });
}
